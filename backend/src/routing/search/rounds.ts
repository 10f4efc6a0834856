import { DROP_OFF, PICKUP } from '../../timetable/timetable.types.js';
import type { Adjacency } from '../network/adjacency.js';
import type { ChangeGraph } from '../network/change-graph.js';
import { FORWARD, Labels, NEVER, type Direction, type Gate } from './labels.js';
import { NodeSet } from './node-set.js';

/**
 * RAPTOR's labels, round by round: round k rides the lanes that the round before
 * made easier to board, then changes from every node that it reached.
 *
 * A search from the other end guides it. A time is kept only if it and the time
 * `remaining` from its node add up to no more than `limit`.
 */
export class Rounds {
  readonly labels: Labels;
  /** The bits of `access` for getting on and off, in this direction. */
  readonly boarding: number;
  readonly alighting: number;
  limit = NEVER;
  /** The nodes that the last round made easier to board. */
  readonly improved: NodeSet;
  /** By node: when it can be boarded in this round. */
  ready: Int32Array;

  private readonly changes: Adjacency;
  private readonly reached: NodeSet;
  private arrived: Int32Array;
  private remaining: Int32Array;

  constructor(
    graph: ChangeGraph,
    readonly direction: Direction,
  ) {
    const nodeCount = graph.nodes.all.length;
    const forward = direction === FORWARD;
    this.labels = new Labels(nodeCount);
    this.boarding = forward ? PICKUP : DROP_OFF;
    this.alighting = forward ? DROP_OFF : PICKUP;
    this.changes = forward ? graph.leaving : graph.entering;
    this.reached = new NodeSet(nodeCount);
    this.improved = new NodeSet(nodeCount);
    this.ready = this.labels.ready[0];
    this.arrived = this.remaining = this.labels.arrived[0].fill(NEVER);
  }

  begin(gates: readonly Gate[], start: number): void {
    this.ready = this.labels.ready[0].fill(NEVER);
    this.improved.clear();
    for (const { node, walk } of gates) {
      this.ready[node] = start + walk;
      this.improved.add(node);
    }
  }

  open(round: number, remaining: Int32Array): void {
    this.arrived = this.labels.arrived[round];
    this.arrived.set(this.labels.arrived[round - 1]);
    this.remaining = remaining;
    this.reached.clear();
  }

  arrive(node: number, time: number): void {
    if (
      time + this.remaining[node] <= this.limit &&
      time < this.arrived[node]
    ) {
      this.arrived[node] = time;
      this.reached.add(node);
    }
  }

  change(round: number, remaining: Int32Array, extraSeconds = 0): void {
    const { arrived, improved, reached, limit } = this;
    const { first, targets, values } = this.changes;
    const ready = this.labels.ready[round];
    ready.set(this.ready);
    this.ready = ready;
    improved.clear();

    for (let index = 0; index < reached.size; index++) {
      const from = reached.nodes[index];
      const arrival = arrived[from];
      for (let edge = first[from], end = first[from + 1]; edge < end; edge++) {
        const node = targets[edge];
        const time = arrival + values[edge] + extraSeconds;
        if (time < ready[node] && time + remaining[node] <= limit) {
          ready[node] = time;
          improved.add(node);
        }
      }
    }
  }
}
