import type { LinkedRun } from '../network/lane-links.js';
import type { Schedule } from '../network/schedule.js';
import { FORWARD, NEVER } from './labels.js';
import type { Rounds } from './rounds.js';
import { refill } from './scratch.js';

/** Within one timed scan, carries riders on into the runs that their bus becomes. */
export class ThroughBuses {
  /** By linked run: whether it has been followed. */
  private followed: Int32Array = new Int32Array(0);
  /** By lane: the directed rank of the first run that a rider has stayed on board into. */
  private firstSeated: Int32Array = new Int32Array(0);
  private deadline = NEVER;

  constructor(private readonly rounds: Rounds) {}

  begin(schedule: Schedule, deadline: number): void {
    this.followed = refill(this.followed, schedule.linkedCount, 0);
    this.firstSeated = refill(this.firstSeated, schedule.lanes.length, NEVER);
    this.deadline = deadline;
  }

  /** A later bus of a lane may go on to where the `first` does not, so all are followed. */
  follow(schedule: Schedule, lane: number, first: number): void {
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
      if (this.endsInTime(schedule, onward.lane, onward.rank))
        this.stayOnBoard(schedule, onward);
    }
  }

  private rideWhole(schedule: Schedule, { lane, rank }: LinkedRun): void {
    const { rounds } = this;
    const { direction, alighting } = rounds;
    if (Math.imul(direction, rank) >= this.firstSeated[lane]) return;
    this.firstSeated[lane] = Math.imul(direction, rank);

    const { nodes, access, runs } = schedule.lanes[lane];
    const { start, arrivals, departures } = runs[rank];
    const times = direction === FORWARD ? arrivals : departures;
    for (let call = 0; call < nodes.length; call++) {
      if (access[call] & alighting)
        rounds.arrive(nodes[call], Math.imul(direction, start + times[call]));
    }
  }
}
