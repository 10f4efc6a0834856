import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import { MINUTES_PER_TRANSFER } from '../shortlist.js';
import {
  FORWARD,
  MAX_RIDES,
  NEVER,
  type Direction,
  type Gate,
  type Labels,
} from './labels.js';
import { LaneQueue } from './lane-queue.js';
import { Rounds } from './rounds.js';
import { refill } from './scratch.js';

/** Bounds count each transfer as the time that it must gain to be offered. */
export const TRANSFER_WEIGHT_SEC = MINUTES_PER_TRANSFER * 60;

/** The least weighted time still to go, by the number of rides left. */
export interface Bounds {
  labels: Labels;
  /** Then by slot, for a rider who boards there. Null where it was not worked out. */
  aboard: readonly (Int32Array | null)[];
}

/**
 * The least time from every node to one end, as if the fastest bus of each lane
 * were always waiting. It guides the timed scans away from hopeless nodes.
 */
export class BoundScan {
  private readonly rounds: Rounds;
  private readonly queue = new LaneQueue();
  private readonly unguided: Int32Array;
  private readonly aboard = Array<Int32Array | null>(MAX_RIDES + 1).fill(null);
  /** This round's row of `aboard`. */
  private best: Int32Array = new Int32Array(0);

  constructor(graph: ChangeGraph, direction: Direction) {
    this.rounds = new Rounds(graph, direction);
    this.unguided = new Int32Array(graph.nodes.all.length);
  }

  from(schedule: Schedule, gates: readonly Gate[]): Bounds {
    const { rounds, queue, unguided, aboard } = this;
    rounds.begin(gates, 0);
    for (let round = 1; round < MAX_RIDES; round++) {
      this.best = refill(
        aboard[round] ?? new Int32Array(0),
        schedule.nodes.length,
        NEVER,
      );
      this.best.set(aboard[round - 1] ?? []);
      aboard[round] = this.best;

      rounds.open(round, unguided);
      queue.fill(schedule, rounds, this.best, null);
      for (let index = 0; index < queue.size; index++) {
        const lane = queue.lanes[index];
        this.ride(schedule, lane, Math.abs(queue.first[lane]), NEVER);
      }
      rounds.change(round, unguided, TRANSFER_WEIGHT_SEC);
    }
    return { labels: rounds.labels, aboard };
  }

  /** `seatedAt` is the time at the slot `entry` of a rider who is already on the bus. */
  private ride(
    schedule: Schedule,
    lane: number,
    entry: number,
    seatedAt: number,
  ): void {
    const { rounds, best } = this;
    const { direction, ready, boarding, alighting } = rounds;
    const { nodes, access, pace, firstSlot } = schedule;
    const beyond =
      direction === FORWARD ? firstSlot[lane + 1] : firstSlot[lane] - 1;
    const last = this.queue.last[lane];
    let time = seatedAt;
    let progress = pace[entry];

    for (let slot = entry; slot !== beyond; slot += direction) {
      time += Math.imul(direction, pace[slot] - progress);
      progress = pace[slot];
      if (time < best[slot]) {
        best[slot] = time;
        if (access[slot] & alighting) rounds.arrive(nodes[slot], time);
      } else if (Math.imul(direction, slot) > last) {
        return;
      }
      if (access[slot] & boarding) time = Math.min(time, ready[nodes[slot]]);
    }
    if (schedule.linkedCount > 0) this.stayOnBoard(schedule, lane, time);
  }

  private stayOnBoard(schedule: Schedule, lane: number, time: number): void {
    const { firstSlot, nextLanes, previousLanes } = schedule;
    const forward = this.rounds.direction === FORWARD;
    for (const onward of (forward ? nextLanes : previousLanes)[lane]) {
      const entry = forward ? firstSlot[onward] : firstSlot[onward + 1] - 1;
      if (time < this.best[entry]) this.ride(schedule, onward, entry, time);
    }
  }
}
