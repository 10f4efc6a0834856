import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import {
  Labels,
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

  constructor(graph: ChangeGraph, direction: Direction) {
    this.rounds = new Rounds(graph, direction);
    this.unguided = new Int32Array(graph.nodes.all.length);
  }

  from(schedule: Schedule, gates: readonly Gate[]): Labels {
    const { rounds, unguided } = this;
    rounds.begin(gates, 0, NEVER);
    for (let round = 1; round < MAX_RIDES; round++) {
      rounds.rideLanes(schedule, round, unguided, this);
      rounds.change(round, unguided);
    }
    return rounds.labels;
  }

  ride(schedule: Schedule, lane: number, entry: number): void {
    const { rounds } = this;
    const { direction, boardable, boarding, alighting } = rounds;
    const { nodes, access, pace } = schedule.lanes[lane];
    let lead = NEVER;
    for (
      let call = entry;
      call >= 0 && call < nodes.length;
      call += direction
    ) {
      const node = nodes[call];
      const progress = Math.imul(direction, pace[call]);
      if (lead !== NEVER && access[call] & alighting) {
        rounds.arrive(node, lead + progress);
      }
      if (boardable[node] !== NEVER && access[call] & boarding) {
        lead = Math.min(lead, boardable[node] - progress);
      }
    }
  }
}
