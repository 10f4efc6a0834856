import type { Stop } from '../../timetable/timetable.types.js';
import type { Itinerary } from '../itinerary.js';
import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import { BoundScan } from './bound-scan.js';
import {
  BACKWARD,
  FORWARD,
  MAX_RIDES,
  endOfMinute,
  inOrder,
  minuteOf,
  type Direction,
  type Gate,
} from './labels.js';
import { TimedScan, type Window } from './timed-scan.js';
import { Tracer } from './tracer.js';

export interface Range extends Window {
  schedule: Schedule;
  origin: readonly Gate[];
  destination: readonly Gate[];
}

export interface Step {
  found: Itinerary[];
  /** Journeys not yet found set out after this directed minute. */
  setOutAfter: number;
  /** By number of transfers: journeys not yet found finish after this directed minute. */
  finishAfter: number[];
}

/**
 * Lists, in order of setting out, every journey that no other beats on departure
 * minute, arrival minute and transfers. Each step scans out for the first arrival
 * with each number of rides, then back from each arrival for its last departure.
 */
export class RangeSearch {
  private readonly bounds: BoundScan;
  private readonly out: TimedScan;
  private readonly back: TimedScan;

  constructor(
    private readonly graph: ChangeGraph,
    private readonly stops: readonly Stop[],
    private readonly direction: Direction,
  ) {
    const opposite = direction === FORWARD ? BACKWARD : FORWARD;
    this.bounds = new BoundScan(graph, opposite);
    this.out = new TimedScan(graph, direction);
    this.back = new TimedScan(graph, opposite);
  }

  /** The scans' memory is shared, so finish with one range before starting another. */
  *steps(range: Range): Generator<Step> {
    const { direction, out, back } = this;
    const { schedule, limit } = range;
    const [near, far] = inOrder(direction, range.origin, range.destination);
    const bounds = this.bounds.from(schedule, far);

    // By number of rides: a journey is found again until the search passes its departure.
    const latest: { setOut: number; finish: number }[] = [];

    for (let start = range.start; ;) {
      const minutes = out.earliest(
        schedule,
        near,
        far,
        { start, limit },
        bounds,
      );
      const found: Itinerary[] = [];
      let firstSetOut = Infinity;

      for (let rides = 1; rides <= MAX_RIDES; rides++) {
        if (minutes[rides] === minutes[rides - 1]) continue;
        if (latest[rides]?.finish !== minutes[rides]) {
          const finish = Math.min(
            limit,
            endOfMinute(minutes[rides], direction),
          );
          back.retrace(
            schedule,
            far,
            { start: 0 - finish, limit: 0 - start },
            rides,
            out.labels,
          );
          const setOut = minuteOf(
            0 - back.labels.finish(rides, near),
            direction,
          );
          const opening = Math.max(
            start,
            endOfMinute(setOut - 1, direction) + 1,
          );
          found.push(this.trace(range, rides, opening, finish));
          latest[rides] = { setOut, finish: minutes[rides] };
        }
        firstSetOut = Math.min(firstSetOut, latest[rides].setOut);
      }
      if (firstSetOut === Infinity) return;
      yield { found, setOutAfter: firstSetOut, finishAfter: minutes.slice(1) };
      start = endOfMinute(firstSetOut, direction) + 1;
    }
  }

  private trace(
    range: Range,
    rides: number,
    opening: number,
    finish: number,
  ): Itinerary {
    const { graph, stops, direction } = this;
    const { schedule, origin, destination } = range;
    const [forward, backward] = inOrder(
      direction,
      this.out.labels,
      this.back.labels,
    );
    const [start, end] = inOrder(
      direction,
      Math.imul(direction, opening),
      Math.imul(direction, finish),
    );
    return new Tracer({
      schedule,
      graph,
      stops,
      origin,
      destination,
      start,
      end,
      rides,
      forward,
      backward,
    }).trace();
  }
}
