import {
  DROP_OFF,
  NONE,
  PICKUP,
  type Pattern,
  type Timetable,
  type Trip,
} from '../timetable/timetable.types.js';
import { MAX_DEVIATION_SEC, type ScheduledRun } from './scheduled-run.js';
import type { CallReport, EventReport, TripReport } from './trip-report.js';

/** A call may be this far into its service day, or into the two after it. */
const LATEST_CALL_SEC = 3 * 24 * 3600;

const plannedTime = (event?: EventReport): number | undefined =>
  event?.scheduledTime ?? (event?.time && event.time - (event.delay ?? 0));

/** The calls at known stops that have a time. */
const plannedCalls = ({ stopById }: Timetable, calls: readonly CallReport[]) =>
  calls.flatMap((call) => {
    const stop = stopById.get(call.stopId ?? '');
    const arrival = plannedTime(call.arrival) ?? plannedTime(call.departure);
    if (stop === undefined || arrival === undefined) return [];
    const departure = plannedTime(call.departure) ?? arrival;
    return { stop, arrival, departure, sequence: call.sequence ?? NONE };
  });

/** Nobody gets off at the first call, or on at the last. */
const closeEnds = (access: Uint8Array): Uint8Array => {
  access[0] &= PICKUP;
  access[access.length - 1] &= DROP_OFF;
  return access;
};

/** A NEW trip, or the REPLACEMENT of `original`: its report lists all of its calls. */
export const describedRun = (
  timetable: Timetable,
  report: TripReport,
  original?: ScheduledRun,
): ScheduledRun | undefined => {
  const { zone, lineById, stops, firstDay, lastDay } = timetable;
  const line = original?.trip.pattern.line ?? lineById.get(report.lineId ?? '');
  const statedDay = original?.day ?? report.day;
  const from = zone.originOf(statedDay ?? firstDay) - MAX_DEVIATION_SEC;
  const to = zone.originOf(statedDay ?? lastDay) + LATEST_CALL_SEC;
  const calls = plannedCalls(timetable, report.calls).filter((call) =>
    [call.arrival, call.departure].every((time) => time >= from && time <= to),
  );
  if (line === undefined || calls.length < 2) return undefined;

  let latest = 0;
  for (const call of calls) {
    call.arrival = Math.max(call.arrival, latest);
    latest = call.departure = Math.max(call.departure, call.arrival);
  }
  const startsAt = calls[0].departure;
  const day = statedDay ?? zone.dayOf(startsAt);
  const terminus = calls[calls.length - 1].stop;
  const direction =
    original?.trip.pattern.stops.at(-1) === terminus
      ? original.trip.directions[0]
      : stops[terminus].name;
  const trip: Trip = {
    id: original?.trip.id ?? report.tripId ?? `${report.lineId}@${startsAt}`,
    pattern: {
      line,
      directionId:
        original?.trip.pattern.directionId ?? report.directionId ?? NONE,
      stops: Int32Array.from(calls, (call) => call.stop),
      access: closeEnds(Uint8Array.from(calls, () => PICKUP | DROP_OFF)),
      trips: [],
    },
    service: NONE,
    start: startsAt - zone.originOf(day),
    arrivals: Int32Array.from(calls, (call) => call.arrival - startsAt),
    departures: Int32Array.from(calls, (call) => call.departure - startsAt),
    sequences: Int32Array.from(calls, (call) => call.sequence),
    directions: calls.map(() => direction),
    blockId: '',
  };
  return { trip, day, startsAt, replaces: original?.replaces ?? null };
};

const withBit = (bits: number, bit: number, on?: boolean): number => {
  if (on === undefined) return bits;
  return on ? bits | bit : bits & ~bit;
};

const amendedPattern = (
  { stopById }: Timetable,
  pattern: Pattern,
  calls: readonly (CallReport | undefined)[],
): Pattern => {
  const stops = pattern.stops.map(
    (stop, at) => stopById.get(calls[at]?.changes?.stopId ?? '') ?? stop,
  );
  const access = closeEnds(
    pattern.access.map((bits, at) => {
      const { pickup, dropOff } = calls[at]?.changes ?? {};
      return withBit(withBit(bits, PICKUP, pickup), DROP_OFF, dropOff);
    }),
  );
  const unchanged = stops.every(
    (stop, at) =>
      stop === pattern.stops[at] && access[at] === pattern.access[at],
  );
  return unchanged ? pattern : { ...pattern, stops, access, trips: [] };
};

/** The trip with the platforms, headsigns and pickup limits that are reported for it. */
export const amendedTrip = (
  timetable: Timetable,
  trip: Trip,
  calls: readonly (CallReport | undefined)[],
  headsign?: string,
): Trip =>
  headsign || calls.some((call) => call?.changes)
    ? {
        ...trip,
        pattern: amendedPattern(timetable, trip.pattern, calls),
        directions: trip.directions.map(
          (usual, at) => calls[at]?.changes?.headsign ?? headsign ?? usual,
        ),
      }
    : trip;
