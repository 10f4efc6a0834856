import { NONE } from '../../timetable/timetable.types.js';
import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import type { Bounds } from './bound-scan.js';
import { boardingTime, catchRun } from './catch-run.js';
import { FORWARD, type Direction, type Gate, type Labels } from './labels.js';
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

    const aboard = guide.aboard[ridesLeft + 1];
    queue.fill(schedule, rounds, this.boardBy, aboard);
    for (let index = 0; index < queue.size; index++)
      this.ride(schedule, queue.lanes[index], aboard);
  }

  private ride(
    schedule: Schedule,
    laneIndex: number,
    aboard: Int32Array | null,
  ): void {
    const { rounds, boardBy } = this;
    const { direction, ready, boarding, alighting, limit } = rounds;
    const lane = schedule.lanes[laneIndex];
    const { nodes, access } = schedule;
    const { times, starts, rows } = lane;
    const firstSlot = schedule.firstSlot[laneIndex];
    const beyond =
      direction === FORWARD ? schedule.firstSlot[laneIndex + 1] : firstSlot - 1;
    const last = this.queue.last[laneIndex];
    const offCell = direction === FORWARD ? 0 : 1;
    let rank = NONE;
    this.boarded[laneIndex] = 1;

    for (
      let slot = Math.abs(this.queue.first[laneIndex]);
      slot !== beyond;
      slot += direction
    ) {
      const node = nodes[slot];
      const call = slot - firstSlot;
      let deadline = boardBy[slot];
      if (aboard !== null) deadline = Math.min(deadline, limit - aboard[slot]);

      if (rank !== NONE) {
        const time = Math.imul(
          direction,
          starts[rank] + times[rows[rank] + 2 * call + offCell],
        );
        if (access[slot] & alighting) rounds.arrive(node, time);
        // From here on this run is too late, or no better than one already ridden.
        if (time > deadline && Math.imul(direction, slot) > last) return;
        deadline = boardBy[slot] = Math.min(
          deadline,
          boardingTime(lane, rank - direction, call, direction),
        );
      }
      if (ready[node] <= deadline && access[slot] & boarding) {
        rank = catchRun(lane, call, ready[node], direction);
        boardBy[slot] = boardingTime(lane, rank - direction, call, direction);
        if (rank === starts.length) rank = NONE;
      }
      if (rank === NONE && Math.imul(direction, slot) >= last) return;
    }
    if (schedule.linkedCount > 0)
      this.throughBuses.follow(schedule, laneIndex, rank);
  }
}
