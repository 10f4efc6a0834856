import { TRANSFER_WEIGHT_SEC } from './bound-scan.js';
import { MAX_RIDES, endOfMinute, type Direction } from './labels.js';

/** Lowers the latest finish for each number of transfers to what would beat `found`. */
export const raiseTheBar = (
  limits: number[],
  transfers: number,
  found: { finish: number; gainNeeded: number },
  direction: Direction,
): void => {
  for (let more = 0; transfers + more < MAX_RIDES; more++) {
    const gain = more === 0 ? 0 : Math.max(1, more * found.gainNeeded);
    limits[transfers + more] = Math.min(
      limits[transfers + more],
      endOfMinute(found.finish - gain, direction),
    );
  }
};

/** The limit for ride number `ride` of at most `budget`, in the bounds' weighted seconds. */
export const weightedLimit = (
  limits: readonly number[],
  ride: number,
  budget: number,
): number => {
  let limit = limits[ride - 1];
  for (let more = 1; ride + more <= budget; more++) {
    limit = Math.max(
      limit,
      limits[ride + more - 1] + more * TRANSFER_WEIGHT_SEC,
    );
  }
  return limit;
};
