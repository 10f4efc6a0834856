import { DROP_OFF, NONE, PICKUP } from '../../timetable/timetable.types.js';
import type { Adjacency } from '../network/adjacency.js';
import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import { FORWARD, Labels, NEVER, type Direction, type Gate } from './labels.js';
import { NodeSet } from './node-set.js';

/** Follows a lane from `call` on, and reports each arrival to `Rounds.arrive`. */
export interface Rider {
  ride(schedule: Schedule, lane: number, call: number): void;
}

/**
 * RAPTOR's frame: round k rides every lane that the round before made easier to
 * board, then changes from every node that it reached. All its memory is reused.
 *
 * A *guide* holds the labels of a search from the other end. A time is kept only
 * if it and the guide's for the rides left add up to no more than `limit`.
 */
export class Rounds {
  readonly labels: Labels;
  /** The bits of `access` for getting on and off, in this direction. */
  readonly boarding: number;
  readonly alighting: number;
  limit = NEVER;
  /** When each node can be boarded in this round; NEVER unless the last round improved it. */
  readonly boardable: Int32Array;

  private readonly changes: Adjacency;
  private readonly reached: NodeSet;
  private readonly improved: NodeSet;
  private arrived: Int32Array;
  private remaining: Int32Array;
  private entryCalls = new Int32Array(0);

  constructor(
    graph: ChangeGraph,
    readonly direction: Direction,
  ) {
    const nodeCount = graph.nodes.all.length;
    const forward = direction === FORWARD;
    this.labels = new Labels(nodeCount);
    this.boarding = forward ? PICKUP : DROP_OFF;
    this.alighting = forward ? DROP_OFF : PICKUP;
    this.boardable = new Int32Array(nodeCount);
    this.changes = forward ? graph.leaving : graph.entering;
    this.reached = new NodeSet(nodeCount);
    this.improved = new NodeSet(nodeCount);
    this.arrived = this.remaining = this.labels.arrived[0];
  }

  begin(gates: readonly Gate[], start: number, limit: number): void {
    this.limit = limit;
    this.labels.arrived[0].fill(NEVER);
    this.boardable.fill(NEVER);
    this.improved.clear();
    for (const { node, walk } of gates) {
      this.boardable[node] = start + walk;
      this.improved.add(node);
    }
    this.labels.ready[0].set(this.boardable);
  }

  rideLanes(
    schedule: Schedule,
    round: number,
    remaining: Int32Array,
    rider: Rider,
  ): void {
    this.arrived = this.labels.arrived[round];
    this.arrived.set(this.labels.arrived[round - 1]);
    this.remaining = remaining;
    this.reached.clear();

    const entryCalls = this.findEntryCalls(schedule);
    for (let lane = 0; lane < schedule.lanes.length; lane++) {
      if (entryCalls[lane] !== NONE)
        rider.ride(schedule, lane, entryCalls[lane]);
    }
  }

  arrive(node: number, time: number): void {
    if (
      time < this.arrived[node] &&
      time + this.remaining[node] <= this.limit
    ) {
      this.arrived[node] = time;
      this.reached.add(node);
    }
  }

  change(round: number, remaining: Int32Array): void {
    const { arrived, boardable, improved, reached, limit } = this;
    const { first, targets, values } = this.changes;
    const ready = this.labels.ready[round];
    ready.set(this.labels.ready[round - 1]);
    boardable.fill(NEVER);
    improved.clear();

    for (let index = 0; index < reached.size; index++) {
      const from = reached.nodes[index];
      const arrival = arrived[from];
      if (arrival + this.remaining[from] > limit) continue;
      for (let edge = first[from], end = first[from + 1]; edge < end; edge++) {
        const node = targets[edge];
        const time = arrival + values[edge];
        if (time < ready[node] && time + remaining[node] <= limit) {
          ready[node] = boardable[node] = time;
          improved.add(node);
        }
      }
    }
  }

  /** By lane: the first of its calls that became easier to board, or NONE. */
  private findEntryCalls({ calls, lanes }: Schedule): Int32Array {
    if (this.entryCalls.length < lanes.length) {
      this.entryCalls = new Int32Array(lanes.length);
    }
    const { entryCalls, improved, direction } = this;
    const { first, targets, values } = calls;
    entryCalls.fill(NONE);
    for (let index = 0; index < improved.size; index++) {
      const node = improved.nodes[index];
      for (let slot = first[node], end = first[node + 1]; slot < end; slot++) {
        const known = entryCalls[targets[slot]];
        if (known === NONE || Math.imul(direction, values[slot] - known) < 0) {
          entryCalls[targets[slot]] = values[slot];
        }
      }
    }
    return entryCalls;
  }
}
