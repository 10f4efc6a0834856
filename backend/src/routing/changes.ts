import { metresBetween } from '../common/geo.js';
import type { Stop } from '../timetable/timetable.types.js';
import type { Itinerary, Leg } from './itinerary.js';
import { arrivalOf, departureOf, stopOf } from './network/runs.js';
import { walkSeconds } from './walking.js';

const LONG_WAIT_MINUTES = 90;

/** What lies between two legs: a walk until `waitFrom`, then a wait until `waitTo`. */
export interface Change {
  waitFrom: number;
  waitTo: number;
}

export const changeBetween = (
  stops: readonly Stop[],
  before: Leg,
  after: Leg,
): Change => {
  const metres = after.staysOnBoard
    ? 0
    : metresBetween(
        stops[stopOf(before.run, before.alight)],
        stops[stopOf(after.run, after.board)],
      );
  const waitTo = departureOf(after.run, after.board);
  // transfers.txt may promise a change in less time than we reckon for its walk.
  const waitFrom = Math.min(
    waitTo,
    arrivalOf(before.run, before.alight) + walkSeconds(metres),
  );
  return { waitFrom, waitTo };
};

export const hasLongWait = (
  stops: readonly Stop[],
  { legs }: Itinerary,
): boolean =>
  legs.slice(1).some((leg, index) => {
    const { waitFrom, waitTo } = changeBetween(stops, legs[index], leg);
    return (
      Math.floor(waitTo / 60) - Math.floor(waitFrom / 60) > LONG_WAIT_MINUTES
    );
  });
