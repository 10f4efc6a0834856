import type { Lane } from '../network/lanes.js';
import type { Run } from '../network/runs.js';
import { FORWARD, type Direction } from './labels.js';

/** When a rider going in `direction` gets on `run` at `call`, as a directed time. */
export const boardingTime = (
  run: Run,
  call: number,
  direction: Direction,
): number =>
  direction === FORWARD
    ? run.start + run.departures[call]
    : 0 - run.start - run.arrivals[call];

/** How many of the ascending `times` are before `time`. */
const countBefore = (times: Int32Array, time: number): number => {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** The rank of the first run that has not set out by `time`; just outside the lane if all have. */
export const firstToSetOut = (
  lane: Lane,
  time: number,
  direction: Direction,
): number =>
  direction === FORWARD
    ? countBefore(lane.starts, time)
    : countBefore(lane.ends, 1 - time) - 1;

/** Steps from `rank` to the earliest run that can still be caught at `call`. */
export const catchEarlier = (
  { runs }: Lane,
  rank: number,
  call: number,
  time: number,
  direction: Direction,
): number => {
  let earlier = rank - direction;
  while (
    earlier >= 0 &&
    earlier < runs.length &&
    boardingTime(runs[earlier], call, direction) >= time
  ) {
    earlier -= direction;
  }
  return earlier + direction;
};
