import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import {
  FORWARD,
  type Labels,
  MAX_RIDES,
  NEVER,
  type Direction,
  type Gate,
} from './labels.js';
import { Rounds, type Rider } from './rounds.js';

/**
 * The least time from every node to one end, as if the fastest bus of each lane
 * were always waiting. It guides the timed scans away from hopeless nodes.
 */
export class BoundScan implements Rider {
  private readonly rounds: Rounds;
  private readonly unguided: Int32Array;
  /** By lane: the least time with which a rider has stayed on board into it. */
  private readonly seated = new Map<number, number>();

  constructor(graph: ChangeGraph, direction: Direction) {
    this.rounds = new Rounds(graph, direction);
    this.unguided = new Int32Array(graph.nodes.all.length);
  }

  from(schedule: Schedule, gates: readonly Gate[]): Labels {
    const { rounds, unguided } = this;
    this.seated.clear();
    rounds.begin(gates, 0, NEVER);
    for (let round = 1; round < MAX_RIDES; round++) {
      rounds.rideLanes(schedule, round, unguided, this);
      rounds.change(round, unguided);
    }
    return rounds.labels;
  }

  /** `aboard` is the time at `entry` of a rider who is already on the bus. */
  ride(schedule: Schedule, lane: number, entry: number, aboard = NEVER): void {
    const { rounds } = this;
    const { direction, boardable, boarding, alighting } = rounds;
    const { nodes, access, pace } = schedule.lanes[lane];
    let time = aboard;
    let progress = pace[entry];
    for (
      let call = entry;
      call >= 0 && call < nodes.length;
      call += direction
    ) {
      const node = nodes[call];
      time += Math.abs(pace[call] - progress);
      progress = pace[call];
      if (access[call] & alighting) rounds.arrive(node, time);
      if (access[call] & boarding) time = Math.min(time, boardable[node]);
    }

    const forward = direction === FORWARD;
    for (const onward of (forward
      ? schedule.nextLanes
      : schedule.previousLanes)[lane]) {
      if (time >= (this.seated.get(onward) ?? NEVER)) continue;
      this.seated.set(onward, time);
      this.ride(
        schedule,
        onward,
        forward ? 0 : schedule.lanes[onward].nodes.length - 1,
        time,
      );
    }
  }
}
