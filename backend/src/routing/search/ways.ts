import type { Leg } from '../itinerary.js';
import { arrivalOf, departureOf, type Run } from '../network/runs.js';
import { SAME_PLACE_METRES, walkSeconds } from '../walking.js';

/** A way to finish the journey for a rider who is on `run`: leave it at `alight`. */
export interface Way {
  run: Run;
  alight: number;
  /** Seconds on foot straight after alighting, and from there to the end. */
  walk: number;
  totalWalk: number;
  /** Spare seconds at the tightest change still to make. */
  slack: number;
  /** Null when this is the last leg. */
  next: Way | null;
  nextBoard: number;
  staysOnBoard: boolean;
}

type Cost = Pick<Way, 'totalWalk' | 'slack'>;

/** Least walking, then most time to change. */
export const byComfort = (a: Cost, b: Cost): number =>
  a.totalWalk - b.totalWalk || b.slack - a.slack;

export const legsOf = (first: Way, board: number): Leg[] => {
  const legs = [
    { run: first.run, board, alight: first.alight, staysOnBoard: false },
  ];
  for (let way = first; way.next; way = way.next) {
    const { run, alight } = way.next;
    legs.push({
      run,
      board: way.nextBoard,
      alight,
      staysOnBoard: way.staysOnBoard,
    });
  }
  return legs;
};

export const finalWalkOf = (way: Way): number =>
  way.next ? finalWalkOf(way.next) : way.walk;

/** The step at which the rider really gets off this bus. */
const exitOf = (way: Way): Way =>
  way.staysOnBoard && way.next ? exitOf(way.next) : way;

const CROSS_THE_ROAD_SEC = walkSeconds(SAME_PLACE_METRES);
const NOTICEABLE_RIDE_SEC = 3 * 60;

/**
 * Whether `way` rides past a stop only for the next bus to bring the rider back
 * through it, where `other` waits for that same bus there.
 */
const overshoots = (way: Way, other: Way): boolean => {
  const far = exitOf(way);
  const near = exitOf(other);
  if (!far.next || !near.next || near.walk > CROSS_THE_ROAD_SEC) return false;
  if (exitOf(far.next).run !== exitOf(near.next).run) return false;
  const out = arrivalOf(far.run, far.alight) - arrivalOf(near.run, near.alight);
  const back =
    departureOf(near.next.run, near.nextBoard) -
    departureOf(far.next.run, far.nextBoard);
  return out >= 0 && back >= 0 && out + back >= NOTICEABLE_RIDE_SEC;
};

/** The best of `ways`, which are in order of comfort, for a rider who got on at `board`. */
export const bestAfter = (
  ways: readonly Way[],
  board: number,
): Way | undefined =>
  ways.find(
    (way) =>
      way.alight > board &&
      !(
        way.next &&
        ways.some((other) => other.alight > board && overshoots(way, other))
      ),
  );
