import { NONE } from '../../timetable/timetable.types.js';
import type { Schedule } from '../network/schedule.js';
import { NEVER } from './labels.js';
import type { Rounds } from './rounds.js';
import { refill } from './scratch.js';

/** The lanes that are worth boarding in one round. */
export class LaneQueue {
  /** The members are the first `size` of these. */
  lanes: Int32Array = new Int32Array(0);
  size = 0;
  /** By lane: the first and last slot worth boarding at, times the direction. */
  first: Int32Array = new Int32Array(0);
  last: Int32Array = new Int32Array(0);

  /**
   * By slot, `boardBy` holds the time by which boarding there gains anything, and
   * `aboard` the least time still to go from there.
   */
  fill(
    schedule: Schedule,
    rounds: Rounds,
    boardBy: Int32Array,
    aboard: Int32Array | null,
  ): void {
    const { improved, ready, limit, direction, boarding } = rounds;
    const { first: entries, targets, values } = schedule.calls;
    const laneCount = schedule.lanes.length;
    const lanes = (this.lanes = refill(this.lanes, laneCount, NONE));
    const first = (this.first = refill(this.first, laneCount, NEVER));
    const last = (this.last = refill(this.last, laneCount, -NEVER));
    let size = 0;

    for (let index = 0; index < improved.size; index++) {
      const node = improved.nodes[index];
      const time = ready[node];
      for (
        let entry = entries[node], end = entries[node + 1];
        entry < end;
        entry++
      ) {
        const slot = values[entry];
        if (
          time > boardBy[slot] ||
          (aboard !== null && time + aboard[slot] > limit)
        )
          continue;
        if (!(schedule.access[slot] & boarding)) continue;
        const lane = targets[entry];
        if (first[lane] === NEVER) lanes[size++] = lane;
        first[lane] = Math.min(first[lane], Math.imul(direction, slot));
        last[lane] = Math.max(last[lane], Math.imul(direction, slot));
      }
    }
    this.size = size;
  }
}
