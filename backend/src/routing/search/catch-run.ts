import type { Lane } from '../network/lanes.js';
import { FORWARD, NEVER, type Direction } from './labels.js';

/** When a rider going in `direction` gets on a run, as a directed time. There may be no such run. */
const boardingTime = (
  lane: Lane,
  rank: number,
  call: number,
  direction: Direction,
): number =>
  rank >= 0 && rank < lane.starts.length
    ? Math.imul(
        direction,
        lane.starts[rank] +
          lane.times[
            lane.rows[rank] + 2 * call + (direction === FORWARD ? 1 : 0)
          ],
      )
    : -NEVER;

/** How many of the ascending `times` are before `time`. */
const countBefore = (times: Int32Array, time: number): number => {
  let low = 0;
  for (let size = times.length; size > 1; size -= size >> 1) {
    // The sign bit picks the half, since a branch here is guessed wrong half the time.
    low += ((times[low + (size >> 1)] - time) >> 31) & (size >> 1);
  }
  return times[low] < time ? low + 1 : low;
};

/** Steps from `rank` to the first run that can be caught at `call` at `time`. */
export const catchEarlier = (
  lane: Lane,
  rank: number,
  call: number,
  time: number,
  direction: Direction,
): number => {
  let first = rank;
  while (boardingTime(lane, first - direction, call, direction) >= time)
    first -= direction;
  return first;
};

/** The rank of the first run that can be caught at `call` at `time`; just outside the lane if none. */
export const catchRun = (
  lane: Lane,
  call: number,
  time: number,
  direction: Direction,
): number => {
  const { starts, ends, pace } = lane;
  // Start from a run that can surely be caught, even at the lane's best pace.
  const rank =
    direction === FORWARD
      ? countBefore(starts, time - pace[call])
      : countBefore(ends, 1 - time + pace[pace.length - 1] - pace[call]) - 1;
  return catchEarlier(lane, rank, call, time, direction);
};

/** Whether the run ahead of `rank` is over before `from`, and `rank` sets out after `to`. */
export const isIdle = (
  { starts, ends }: Lane,
  rank: number,
  from: number,
  to: number,
  direction: Direction,
): boolean => {
  const later = direction === FORWARD ? rank : rank + 1;
  return (
    (later === starts.length ||
      starts[later] > (direction === FORWARD ? to : 0 - from)) &&
    (later === 0 || ends[later - 1] < (direction === FORWARD ? from : 0 - to))
  );
};
