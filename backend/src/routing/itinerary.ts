import { arrivalOf, departureOf, type Run } from './network/runs.js';

/** The part of one run that the rider is on, between two of its calls. */
export interface Leg {
  run: Run;
  board: number;
  alight: number;
  /** The bus of the leg before carries on as this one. */
  staysOnBoard: boolean;
}

/** A journey by bus, to the second, in its schedule's time. */
export interface Itinerary {
  /** Seconds on foot to the first bus, and from the last. */
  firstWalk: number;
  lastWalk: number;
  legs: readonly Leg[];
}

export const lastLegOf = ({ legs }: Itinerary): Leg => legs[legs.length - 1];

export const leavesAt = ({ legs, firstWalk }: Itinerary): number =>
  departureOf(legs[0].run, legs[0].board) - firstWalk;

export const arrivesAt = (itinerary: Itinerary): number => {
  const { run, alight } = lastLegOf(itinerary);
  return arrivalOf(run, alight) + itinerary.lastWalk;
};

export const transfersOf = ({ legs }: Itinerary): number =>
  legs.filter((leg) => !leg.staysOnBoard).length - 1;
