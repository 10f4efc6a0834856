import { DROP_OFF, PICKUP } from '../timetable/timetable.types.js';
import type { End } from './ends.js';
import { lastLegOf, type Itinerary } from './itinerary.js';
import { arrivalOf, departureOf, stopOf, type Run } from './network/runs.js';

const callsAtChosenStop = (run: Run, end: End, permission: number): number[] =>
  [...run.access.keys()].filter(
    (call) =>
      run.access[call] & permission && end.own.includes(stopOf(run, call)),
  );

/**
 * Walking to the next stop can gain a minute on paper, but a rider who named a
 * stop expects to get on there, as long as that is not before `earliest`.
 */
export const boardAtChosenStop = (
  itinerary: Itinerary,
  origin: End,
  earliest: number,
): Itinerary => {
  const [leg, ...rest] = itinerary.legs;
  if (origin.own.includes(stopOf(leg.run, leg.board))) return itinerary;
  const board = callsAtChosenStop(leg.run, origin, PICKUP).findLast(
    (call) => call < leg.alight && departureOf(leg.run, call) >= earliest,
  );
  return board === undefined
    ? itinerary
    : { ...itinerary, firstWalk: 0, legs: [{ ...leg, board }, ...rest] };
};

/** The same for getting off, as long as that is not after `latest`. */
export const alightAtChosenStop = (
  itinerary: Itinerary,
  destination: End,
  latest: number,
): Itinerary => {
  const leg = lastLegOf(itinerary);
  if (destination.own.includes(stopOf(leg.run, leg.alight))) return itinerary;
  const alight = callsAtChosenStop(leg.run, destination, DROP_OFF).find(
    (call) => call > leg.board && arrivalOf(leg.run, call) <= latest,
  );
  return alight === undefined
    ? itinerary
    : {
        ...itinerary,
        lastWalk: 0,
        legs: itinerary.legs.with(-1, { ...leg, alight }),
      };
};
