import { NONE, type Timetable } from '../timetable/timetable.types.js';
import type { KnownRun } from './known-run.js';
import {
  scheduledArrival,
  scheduledDeparture,
  type ScheduledRun,
} from './scheduled-run.js';
import { Relation, type TripReport } from './trip-report.js';

/** A report that finds the run on another timetable: by id, else by line and start. */
export const reportNaming = (
  run: ScheduledRun,
  { lines, stops }: Timetable,
): TripReport => {
  const { id, start, pattern, service, sequences } = run.trip;
  const naming = {
    tripId: id,
    day: run.day,
    lineId: lines[pattern.line].id,
    directionId: pattern.directionId === NONE ? undefined : pattern.directionId,
    copy: {},
  };
  if (run.replaces && service !== NONE) {
    return { ...naming, start, relation: Relation.SCHEDULED, calls: [] };
  }
  return {
    ...naming,
    start: run.replaces?.start,
    relation: run.replaces ? Relation.REPLACEMENT : Relation.NEW,
    calls: Array.from(pattern.stops, (stop, position) => ({
      stopId: stops[stop].id,
      sequence: sequences[position],
      arrival: { scheduledTime: scheduledArrival(run, position) },
      departure: { scheduledTime: scheduledDeparture(run, position) },
      skipped: false,
      noData: true,
    })),
  };
};

/** What is known of a run, call by call, on a version of it whose stops may differ. */
export const carriedOver = (
  known: KnownRun,
  { trip, day, replaces, startsAt }: ScheduledRun,
  from: Timetable,
  to: Timetable = from,
): KnownRun => {
  if (known.trip === trip) return known;
  let searchFrom = 0;
  const sources = Array.from(trip.pattern.stops, (stop) => {
    const same = from.stopById.get(to.stops[stop].id) ?? NONE;
    const source = known.trip.pattern.stops.indexOf(same, searchFrom);
    searchFrom = Math.max(searchFrom, source + 1);
    return source;
  });
  return {
    ...known,
    trip,
    day,
    replaces,
    startsAt,
    forecast: sources.map((source) => known.forecast[source]),
    skipped: sources.map((source) => known.skipped[source] ?? false),
  };
};
