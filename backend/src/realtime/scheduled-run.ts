import type { Trip } from '../timetable/timetable.types.js';

/** One bus's way along a trip on one service day, before any prediction. */
export interface ScheduledRun {
  trip: Trip;
  day: number;
  replaces: Trip | null;
  /** The scheduled first departure, in epoch seconds. */
  startsAt: number;
}

/** A time further than this from the timetable's belongs to another run, or is a mistake. */
export const MAX_DEVIATION_SEC = 12 * 3600;

export const scheduledArrival = (run: ScheduledRun, position: number): number =>
  run.startsAt + run.trip.arrivals[position];

export const scheduledDeparture = (
  run: ScheduledRun,
  position: number,
): number => run.startsAt + run.trip.departures[position];

/** Names a run from one poll to the next. */
export const runKey = ({ trip, day, replaces }: ScheduledRun): string =>
  `${day} ${trip.start} ${replaces ? '=' : '+'}${trip.id}`;
