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
import { raiseTheBar, weightedLimit } from './limits.js';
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
  /** True only if all have been found that finish by the minute given for their number of transfers. */
  hasAllUpTo(minutes: readonly number[]): boolean;
}

/** A journey with its directed minutes. */
interface Found {
  setOut: number;
  finish: number;
  gainNeeded: number;
  itinerary: Itinerary;
}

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
    const { direction } = this;
    const [, far] = inOrder(direction, range.origin, range.destination);
    const bounds = this.bounds.from(range.schedule, far);
    // By number of transfers. A journey stays the best until the search passes its departure.
    let best = Array<Found | null>(MAX_RIDES).fill(null);

    for (let rest = range; ;) {
      const limits = Array<number>(MAX_RIDES).fill(range.limit);
      const found = this.fillGaps(best, limits, rest, bounds);
      const setOutAfter = Math.min(
        ...best.map((entry) => entry?.setOut ?? Infinity),
      );
      if (setOutAfter === Infinity) return;
      best = best.map((entry) =>
        entry?.setOut === setOutAfter ? null : entry,
      );
      rest = { ...range, start: endOfMinute(setOutAfter, direction) + 1 };

      const hasAllUpTo = (minutes: readonly number[]): boolean => {
        const asked = minutes.map((minute) =>
          Math.min(range.limit, endOfMinute(minute, direction)),
        );
        return (
          asked.every((limit, transfers) => limit <= limits[transfers]) ||
          this.fillGaps([], asked, rest, bounds).length === 0
        );
      };
      yield { found, setOutAfter, hasAllUpTo };
    }
  }

  /** Returns the journeys that it adds to `best`, and lowers `limits` to what it has searched. */
  private fillGaps(
    best: (Found | null)[],
    limits: number[],
    range: Range,
    bounds: Bounds,
  ): Itinerary[] {
    const { direction, out } = this;
    const { schedule, start } = range;
    const [near] = inOrder(direction, range.origin, range.destination);
    const found: Itinerary[] = [];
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
          budget = limits[transfers] === range.limit ? rides : MAX_RIDES;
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
        raiseTheBar(limits, transfers, best[transfers], direction);
      }
    }
    return found;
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
      boarded: back.boarded,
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
