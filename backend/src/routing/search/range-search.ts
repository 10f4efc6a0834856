import type { Stop } from '../../timetable/timetable.types.js';
import type { Itinerary } from '../itinerary.js';
import type { ChangeGraph } from '../network/change-graph.js';
import type { Schedule } from '../network/schedule.js';
import { BoundScan, TRANSFER_WEIGHT_SEC, type Bounds } from './bound-scan.js';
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
import { TimedScan } from './timed-scan.js';
import { Tracer } from './tracer.js';

const NO_SLOT_BOUNDS = Array<null>(MAX_RIDES + 1).fill(null);

export interface Range {
  schedule: Schedule;
  origin: readonly Gate[];
  destination: readonly Gate[];
  /** Directed times: set out no earlier than `start`, and finish by `limit`. */
  start: number;
  limit: number;
  /** The minutes that each further transfer must gain on a journey to be worth finding. */
  gainNeeded(itinerary: Itinerary): number;
}

export interface Step {
  found: Itinerary[];
  /** Journeys not yet found set out after this directed minute. */
  setOutAfter: number;
  /** By number of transfers: journeys not yet found finish after this directed minute. */
  finishAfter: number[];
}

/** A journey with its directed minutes. */
interface Found {
  setOut: number;
  finish: number;
  gainNeeded: number;
  itinerary: Itinerary;
}

/** Lowers the limits, which go by number of transfers, to what would beat `found`. */
const raiseTheBar = (
  limits: number[],
  transfers: number,
  found: Found,
  direction: Direction,
): void => {
  for (let more = 0; transfers + more < MAX_RIDES; more++) {
    const gain = more === 0 ? 0 : Math.max(1, more * found.gainNeeded);
    limits[transfers + more] = Math.min(
      limits[transfers + more],
      endOfMinute(found.finish - gain, direction),
    );
  }
};

/** The limit for ride number `ride` of at most `budget`, in the bounds' weighted seconds. */
const weightedLimit = (
  limits: readonly number[],
  ride: number,
  budget: number,
): number => {
  let limit = limits[ride - 1];
  for (let more = 1; ride + more <= budget; more++) {
    limit = Math.max(
      limit,
      limits[ride + more - 1] + more * TRANSFER_WEIGHT_SEC,
    );
  }
  return limit;
};

/**
 * Lists, in order of setting out, the journeys that no other beats on departure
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
    const [, far] = inOrder(this.direction, range.origin, range.destination);
    const bounds = this.bounds.from(range.schedule, far);
    // By number of transfers. A journey stays the best until the search passes its departure.
    let best = Array<Found | null>(MAX_RIDES).fill(null);

    for (let { start } = range; ;) {
      const step = this.step({ ...range, start }, bounds, best);
      if (step.setOutAfter === Infinity) return;
      yield step;
      best = best.map((found) =>
        found?.setOut === step.setOutAfter ? null : found,
      );
      start = endOfMinute(step.setOutAfter, this.direction) + 1;
    }
  }

  /** Fills the gaps in `best`. */
  private step(range: Range, bounds: Bounds, best: (Found | null)[]): Step {
    const { direction, out } = this;
    const { schedule, start } = range;
    const [near] = inOrder(direction, range.origin, range.destination);
    const limits = Array<number>(MAX_RIDES).fill(range.limit);
    const found: Itinerary[] = [];
    let setOutAfter = Infinity;
    let budget = 0;

    for (let rides = 1; rides <= MAX_RIDES; rides++) {
      const transfers = rides - 1;
      const fastest = rides < MAX_RIDES ? bounds.labels.finish(rides, near) : 0;
      if (
        !best[transfers] &&
        start + fastest <= limits[transfers] + transfers * TRANSFER_WEIGHT_SEC
      ) {
        if (budget < rides) {
          // Until a journey sets a limit, only a small budget of rides keeps a scan narrow.
          budget = setOutAfter === Infinity ? rides : MAX_RIDES;
          out.begin(schedule, near, start, limits[transfers]);
        }
        while (out.rides < rides) {
          const limit =
            weightedLimit(limits, rides, budget) +
            (transfers - out.rides) * TRANSFER_WEIGHT_SEC;
          out.nextRound(schedule, bounds, budget - out.rides - 1, limit);
        }
        best[transfers] = this.retrace(range, rides, limits[transfers]);
        if (best[transfers]) found.push(best[transfers].itinerary);
      }
      if (best[transfers]) {
        setOutAfter = Math.min(setOutAfter, best[transfers].setOut);
        raiseTheBar(limits, transfers, best[transfers], direction);
      }
    }
    return {
      found,
      setOutAfter,
      finishAfter: limits.map((limit) => minuteOf(limit, direction)),
    };
  }

  /** The outward scan's first journey of `rides` buses, setting out as late as it can. */
  private retrace(range: Range, rides: number, limit: number): Found | null {
    const { graph, stops, direction, out, back } = this;
    const { schedule, origin, destination } = range;
    const [near, far] = inOrder(direction, origin, destination);
    const earliest = out.labels.finish(rides, far);
    if (earliest > limit) return null;
    const finish = minuteOf(earliest, direction);
    const closing = Math.min(limit, endOfMinute(finish, direction));

    // The labels of the two scans are times of day, so they meet when they add up to 0.
    const guide = { labels: out.labels, aboard: NO_SLOT_BOUNDS };
    back.begin(schedule, far, 0 - closing, 0 - range.start);
    while (back.rides < rides)
      back.nextRound(schedule, guide, rides - back.rides - 1, 0);
    const setOut = minuteOf(0 - back.labels.finish(rides, near), direction);
    const opening = Math.max(
      range.start,
      endOfMinute(setOut - 1, direction) + 1,
    );

    const [forward, backward] = inOrder(direction, out.labels, back.labels);
    const [start, end] = inOrder(
      direction,
      Math.abs(opening),
      Math.abs(closing),
    );
    const corridor = {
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
    };
    const itinerary = new Tracer(corridor).trace();
    return {
      setOut,
      finish,
      gainNeeded: range.gainNeeded(itinerary),
      itinerary,
    };
  }
}
