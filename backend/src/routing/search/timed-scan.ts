import type { ChangeGraph } from '../network/change-graph.js';
import type { LinkedRun } from '../network/lane-links.js';
import type { Run } from '../network/runs.js';
import type { Schedule } from '../network/schedule.js';
import { catchEarlier, firstToSetOut } from './catch-run.js';
import {
  FORWARD,
  MAX_RIDES,
  NEVER,
  endOfMinute,
  minuteOf,
  type Direction,
  type Gate,
  type Labels,
} from './labels.js';
import { Rounds, type Rider } from './rounds.js';

/** Directed times: set out no earlier than `start`, and finish by `limit`. */
export interface Window {
  start: number;
  limit: number;
}

/** RAPTOR on the real times of the buses. */
export class TimedScan implements Rider {
  readonly labels: Labels;
  private readonly rounds: Rounds;
  private deadline = NEVER;
  /** By linked run: whether this scan has followed it into the runs that it becomes. */
  private followed = new Uint8Array(0);
  /** By lane: the directed rank of the first run that this scan has stayed on board into. */
  private bestSeated = new Int32Array(0);

  constructor(graph: ChangeGraph, direction: Direction) {
    this.rounds = new Rounds(graph, direction);
    this.labels = this.rounds.labels;
  }

  /**
   * By number of rides: the first minute in which `targets` can be reached with at
   * most that many, or Infinity. `bounds` holds the least time still to go.
   */
  earliest(
    schedule: Schedule,
    sources: readonly Gate[],
    targets: readonly Gate[],
    { start, limit }: Window,
    bounds: Labels,
  ): number[] {
    const { rounds } = this;
    const { direction } = rounds;
    const minutes = [Infinity];
    this.begin(schedule, sources, start, limit);
    for (let round = 1; round <= MAX_RIDES; round++) {
      this.deadline = rounds.limit;
      rounds.rideLanes(schedule, round, bounds.ready[MAX_RIDES - round], this);
      const finish = this.labels.finish(round, targets);
      const better = finish <= rounds.limit;
      minutes.push(better ? minuteOf(finish, direction) : minutes[round - 1]);
      // A further ride has to gain a minute.
      if (better) rounds.limit = endOfMinute(minutes[round] - 1, direction);
      rounds.change(round, bounds.arrived[MAX_RIDES - round]);
    }
    return minutes;
  }

  /** Goes back over the ground of the `opposite` scan, with `rides` buses from `start`. */
  retrace(
    schedule: Schedule,
    sources: readonly Gate[],
    { start, limit }: Window,
    rides: number,
    opposite: Labels,
  ): void {
    // The opposite labels are times of day, so the two meet when they add up to 0.
    this.begin(schedule, sources, start, 0);
    this.deadline = limit;
    for (let round = 1; round <= rides; round++) {
      this.rounds.rideLanes(
        schedule,
        round,
        opposite.ready[rides - round],
        this,
      );
      this.rounds.change(round, opposite.arrived[rides - round]);
    }
  }

  ride(schedule: Schedule, laneIndex: number, entry: number): void {
    const { rounds } = this;
    const { direction, boardable, boarding, alighting } = rounds;
    const lane = schedule.lanes[laneIndex];
    const { nodes, access, runs } = lane;
    let rank = NEVER;
    let start = 0;
    let times: Int32Array | null = null;

    for (
      let call = entry;
      call >= 0 && call < nodes.length;
      call += direction
    ) {
      const node = nodes[call];
      if (times && access[call] & alighting) {
        rounds.arrive(node, Math.imul(direction, start + times[call]));
      }
      const ready = boardable[node];
      if (ready === NEVER || !(access[call] & boarding)) continue;
      if (rank === NEVER) rank = firstToSetOut(lane, ready, direction);
      rank = catchEarlier(lane, rank, call, ready, direction);
      if (rank < 0 || rank >= runs.length) continue;
      start = runs[rank].start;
      times = this.alightingTimes(runs[rank]);
    }
    if (times && schedule.linked[laneIndex].length > 0) {
      this.followLinks(schedule, laneIndex, rank);
    }
  }

  private begin(
    schedule: Schedule,
    sources: readonly Gate[],
    start: number,
    limit: number,
  ): void {
    if (this.followed.length < schedule.linkedCount) {
      this.followed = new Uint8Array(schedule.linkedCount);
    }
    if (this.bestSeated.length < schedule.lanes.length) {
      this.bestSeated = new Int32Array(schedule.lanes.length);
    }
    this.followed.fill(0);
    this.bestSeated.fill(NEVER);
    this.rounds.begin(sources, start, limit);
  }

  private alightingTimes(run: Run): Int32Array {
    return this.rounds.direction === FORWARD ? run.arrivals : run.departures;
  }

  /** A later bus of a lane may go on to where the first does not, so all are followed. */
  private followLinks(schedule: Schedule, lane: number, first: number): void {
    const linked = schedule.linked[lane];
    const { direction } = this.rounds;
    for (
      let rank = first;
      rank >= 0 && rank < linked.length;
      rank += direction
    ) {
      if (!this.endsInTime(schedule, lane, rank)) break;
      const run = linked[rank];
      if (run) this.stayOnBoard(schedule, run);
    }
  }

  private endsInTime(schedule: Schedule, lane: number, rank: number): boolean {
    const { starts, ends } = schedule.lanes[lane];
    const forward = this.rounds.direction === FORWARD;
    return (forward ? ends[rank] : 0 - starts[rank]) <= this.deadline;
  }

  private stayOnBoard(schedule: Schedule, from: LinkedRun): void {
    if (this.followed[from.id]) return;
    this.followed[from.id] = 1;
    const forward = this.rounds.direction === FORWARD;
    for (const onward of forward ? from.next : from.previous) {
      this.rideWhole(schedule, onward);
      if (this.endsInTime(schedule, onward.lane, onward.rank)) {
        this.stayOnBoard(schedule, onward);
      }
    }
  }

  private rideWhole(schedule: Schedule, { lane, rank }: LinkedRun): void {
    const { rounds } = this;
    const { direction, alighting } = rounds;
    if (Math.imul(direction, rank) >= this.bestSeated[lane]) return;
    this.bestSeated[lane] = Math.imul(direction, rank);

    const { nodes, access, runs } = schedule.lanes[lane];
    const { start } = runs[rank];
    const times = this.alightingTimes(runs[rank]);
    for (let call = 0; call < nodes.length; call++) {
      if (access[call] & alighting) {
        rounds.arrive(nodes[call], Math.imul(direction, start + times[call]));
      }
    }
  }
}
