import { NONE } from '../../timetable/timetable.types.js';
import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import type { Bounds } from './bound-scan.js';
import { catchEarlier, catchRun, isIdle } from './catch-run.js';
import {
  FORWARD,
  NEVER,
  type Direction,
  type Gate,
  type Labels,
} from './labels.js';
import { LaneQueue } from './lane-queue.js';
import { Rounds } from './rounds.js';
import { refill } from './scratch.js';
import { ThroughBuses } from './through-buses.js';

/** RAPTOR on the real times of the buses. It allocates nothing once it has grown to size. */
export class TimedScan {
  readonly labels: Labels;
  /** How many rounds have been run since `begin`. */
  rides = 0;
  /** By lane: 1 if it has been boarded since `begin`. */
  boarded: Int32Array = new Int32Array(0);
  private readonly rounds: Rounds;
  private readonly queue = new LaneQueue();
  private readonly throughBuses: ThroughBuses;
  /** By slot: when the run ahead of the best one ridden so far leaves. */
  private boardBy: Int32Array = new Int32Array(0);
  /** By slot, in place of a guide's `aboard`. */
  private unbounded: Int32Array = new Int32Array(0);
  private start = 0;
  private deadline = NEVER;

  constructor(graph: ChangeGraph, direction: Direction) {
    this.rounds = new Rounds(graph, direction);
    this.labels = this.rounds.labels;
    this.throughBuses = new ThroughBuses(this.rounds);
  }

  /** Between the directed times `start` and `deadline`. */
  begin(
    schedule: Schedule,
    sources: readonly Gate[],
    start: number,
    deadline: number,
  ): void {
    this.rides = 0;
    this.start = start;
    this.deadline = deadline;
    if (this.unbounded.length < schedule.nodes.length)
      this.unbounded = refill(this.unbounded, schedule.nodes.length, -NEVER);
    this.rounds.begin(sources, start);
    this.boarded = refill(this.boarded, schedule.lanes.length, 0);
    this.boardBy = refill(this.boardBy, schedule.nodes.length, deadline);
    if (schedule.linkedCount > 0) this.throughBuses.begin(schedule, deadline);
  }

  /** One more ride, after which `ridesLeft` remain. See `Rounds` for `guide` and `limit`. */
  nextRound(
    schedule: Schedule,
    guide: Bounds,
    ridesLeft: number,
    limit: number,
  ): void {
    const { rounds, queue } = this;
    rounds.limit = limit;
    if (this.rides > 0)
      rounds.change(this.rides, guide.labels.arrived[ridesLeft + 1]);
    rounds.open(++this.rides, guide.labels.ready[ridesLeft]);

    const aboard = guide.aboard[ridesLeft + 1] ?? this.unbounded;
    queue.fill(schedule, rounds, this.boardBy, aboard);
    for (let index = 0; index < queue.size; index++)
      this.ride(schedule, queue.lanes[index], aboard);
  }

  /** Boards the lane wherever that catches an earlier run than the one being ridden. */
  private ride(
    schedule: Schedule,
    laneIndex: number,
    aboard: Int32Array,
  ): void {
    const { direction, ready } = this.rounds;
    const lane = schedule.lanes[laneIndex];
    const firstSlot = schedule.firstSlot[laneIndex];
    let slot = Math.abs(this.queue.first[laneIndex]);
    let rank = catchRun(
      lane,
      slot - firstSlot,
      ready[schedule.nodes[slot]],
      direction,
    );
    if (isIdle(lane, rank, this.start, this.deadline, direction)) {
      this.boardBy.fill(-NEVER, firstSlot, schedule.firstSlot[laneIndex + 1]);
      return;
    }
    this.boarded[laneIndex] = 1;
    for (;;) {
      slot = this.follow(schedule, laneIndex, rank, slot, aboard);
      if (slot === NONE) return;
      rank = catchEarlier(
        lane,
        rank,
        slot - firstSlot,
        ready[schedule.nodes[slot]],
        direction,
      );
    }
  }

  /** Rides one run from `entry`. Returns the slot where an earlier one can be caught, or NONE. */
  private follow(
    schedule: Schedule,
    laneIndex: number,
    rank: number,
    entry: number,
    aboard: Int32Array,
  ): number {
    const { rounds, boardBy } = this;
    const { direction, ready, boarding, alighting, limit } = rounds;
    const { nodes, access, firstSlot } = schedule;
    const { times, starts, rows } = schedule.lanes[laneIndex];
    const beyond =
      direction === FORWARD
        ? firstSlot[laneIndex + 1]
        : firstSlot[laneIndex] - 1;
    const last = this.queue.last[laneIndex];
    const onCell = direction === FORWARD ? 1 : 0;
    // Either run may lie outside the lane: one that never comes, or one that cannot be caught.
    const ahead = rank - direction;
    const isReal = rank >= 0 && rank < starts.length;
    const hasAhead = ahead >= 0 && ahead < starts.length;
    const start = isReal ? Math.imul(direction, starts[rank]) : NEVER;
    const aheadStart = hasAhead ? Math.imul(direction, starts[ahead]) : -NEVER;
    const row =
      (isReal ? rows[rank] : 0) - 2 * firstSlot[laneIndex] + 1 - onCell;
    const aheadRow =
      (hasAhead ? rows[ahead] : 0) - 2 * firstSlot[laneIndex] + onCell;
    boardBy[entry] =
      aheadStart + Math.imul(direction, times[aheadRow + 2 * entry]);

    for (let slot = entry + direction; slot !== beyond; slot += direction) {
      const node = nodes[slot];
      const time = start + Math.imul(direction, times[row + 2 * slot]);
      if (access[slot] & alighting) rounds.arrive(node, time);

      const deadline = Math.min(boardBy[slot], limit - aboard[slot]);
      // From here on this run is too late, or no better than one already ridden.
      if (Math.imul(direction, slot) > last && time > deadline) return NONE;
      const aheadLeaves =
        aheadStart + Math.imul(direction, times[aheadRow + 2 * slot]);
      boardBy[slot] = Math.min(deadline, aheadLeaves);
      if (ready[node] <= boardBy[slot] && access[slot] & boarding) return slot;
    }
    if (schedule.linkedCount > 0)
      this.throughBuses.follow(schedule, laneIndex, rank);
    return NONE;
  }
}
