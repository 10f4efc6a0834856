import { leastBy } from '../timetable/collections.js';
import { NONE, type Timetable } from '../timetable/timetable.types.js';
import { scheduledDeparture, type ScheduledRun } from './scheduled-run.js';
import { reportedTime, type CallReport } from './trip-report.js';

/** Buses run much further behind the timetable than ahead of it. */
const EARLY_WEIGHT = 4;

const visitsTo = (stops: Int32Array, stop: number): number[] => {
  const positions: number[] = [];
  for (let at = stops.indexOf(stop); at >= 0; at = stops.indexOf(stop, at + 1))
    positions.push(at);
  return positions;
};

/** Of a loop's calls at one stop, the one that fits the reported time. */
const likeliestVisit = (
  run: ScheduledRun,
  visits: number[],
  call: CallReport,
): number | undefined => {
  const time = reportedTime(call);
  if (time === undefined) return visits[0];
  return leastBy(visits, (position) => {
    const delay = time - scheduledDeparture(run, position);
    return Math.max(delay, -delay * EARLY_WEIGHT);
  });
};

/**
 * The reports by position in the trip. A `stop_sequence` decides, unless the
 * report's stop is elsewhere on the trip: then the numbering is another
 * timetable's.
 */
export const locateCalls = (
  { stopById }: Timetable,
  run: ScheduledRun,
  calls: readonly CallReport[],
): (CallReport | undefined)[] => {
  const { stops } = run.trip.pattern;
  const located = new Array<CallReport | undefined>(stops.length).fill(
    undefined,
  );
  const stopOf = (call?: CallReport): number =>
    stopById.get(call?.stopId ?? '') ?? NONE;
  let previous = NONE;

  const positionOf = (call: CallReport, next?: CallReport): number => {
    const numbered = run.trip.sequences.indexOf(call.sequence ?? NaN);
    const visits = visitsTo(stops, stopOf(call));
    if (visits.length === 0 || visits.includes(numbered)) return numbered;
    const following = stops.lastIndexOf(stopOf(next));
    const inOrder = visits.filter(
      (visit) => visit > previous && (following === NONE || visit < following),
    );
    return likeliestVisit(run, inOrder.length ? inOrder : visits, call) ?? NONE;
  };

  calls.forEach((call, index) => {
    const position = positionOf(call, calls[index + 1]);
    if (position === NONE) return;
    located[position] = call;
    previous = position;
  });
  return located;
};
