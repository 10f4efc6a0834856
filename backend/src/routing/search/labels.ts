/** Four transfers. */
export const MAX_RIDES = 5;

/** Two of these can be added without leaving the small integers. */
export const NEVER = 2 ** 28;

/**
 * A search runs forward from the origin or backward from the destination. It
 * multiplies each time by its direction, so that in both less is better and one
 * piece of code serves. Names and comments here speak of going forward.
 */
export type Direction = 1 | -1;
export const FORWARD: Direction = 1;
export const BACKWARD: Direction = -1;

/** A node where a journey may start or end, and the seconds on foot from that end. */
export interface Gate {
  node: number;
  walk: number;
}

/** By number of rides, then by node: the best time with at most that many. */
export class Labels {
  /** On getting off a bus. */
  readonly arrived: Int32Array[];
  /** After walking and the margin for changing, able to board. */
  readonly ready: Int32Array[];

  constructor(nodeCount: number) {
    const rows = (): Int32Array[] =>
      Array.from({ length: MAX_RIDES + 1 }, () => new Int32Array(nodeCount));
    this.arrived = rows();
    this.ready = rows();
  }

  /** The best time at the end that `gates` lead to. */
  finish(rides: number, gates: readonly Gate[]): number {
    const arrived = this.arrived[rides];
    let best = NEVER;
    for (const { node, walk } of gates) {
      best = Math.min(best, arrived[node] + walk);
    }
    return best;
  }
}

/** The clock minute that a directed time falls in, itself directed. */
export const minuteOf = (time: number, direction: Direction): number =>
  direction === FORWARD ? Math.floor(time / 60) : Math.ceil(time / 60);

/** The worst directed time within a directed minute. */
export const endOfMinute = (minute: number, direction: Direction): number =>
  (minute * 60 + (direction === FORWARD ? 59 : 0)) | 0;

/** Swaps a pair when the search runs backward. */
export const inOrder = <T>(
  direction: Direction,
  first: T,
  second: T,
): [T, T] => (direction === FORWARD ? [first, second] : [second, first]);
