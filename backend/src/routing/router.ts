import type { Journey, Place } from '@badator/contract';

import type { LiveOverlay } from '../realtime/overlay.types.js';
import type { Region } from '../timetable/timetable.types.js';
import { chooseJourneys, gainNeeded, type Search } from './choose-journeys.js';
import { resolveEnd, type End } from './ends.js';
import {
  buildChangeGraph,
  type ChangeGraph,
  type PacedLoop,
} from './network/change-graph.js';
import { HORIZON_SEC, ScheduleCache } from './network/schedule-cache.js';
import { BACKWARD, FORWARD, inOrder, type Gate } from './search/labels.js';
import { RangeSearch } from './search/range-search.js';
import { walkSeconds } from './walking.js';

/** Times are whole epoch seconds. */
export interface RouteRequest {
  from: Place;
  to: Place;
  /** When to leave or, with `arriveBy`, when to be there. */
  time: number;
  arriveBy: boolean;
  /** An arrive-by journey never leaves before this. */
  now: number;
}

/** Plans journeys in one region. See docs/journeys.md for the rules and the method. */
export class Router {
  private readonly schedules: ScheduleCache;
  private readonly forward: RangeSearch;
  private readonly backward: RangeSearch;

  static async build(region: Region, forEach: PacedLoop): Promise<Router> {
    return new Router(region, await buildChangeGraph(region, forEach));
  }

  private constructor(
    private readonly region: Region,
    private readonly graph: ChangeGraph,
  ) {
    const { timetable } = region;
    this.schedules = new ScheduleCache(timetable, graph.nodes);
    this.forward = new RangeSearch(graph, timetable.stops, FORWARD);
    this.backward = new RangeSearch(graph, timetable.stops, BACKWARD);
  }

  /** The first search of a week has much to lay out. This does that at `forEach`'s pace. */
  prepare(time: number, forEach: PacedLoop): Promise<void> {
    return this.schedules.prepare(time, forEach);
  }

  plan(request: RouteRequest, overlay: LiveOverlay): Journey[] {
    return chooseJourneys(this.search(request, overlay));
  }

  search(
    { from, to, time, arriveBy, now }: RouteRequest,
    overlay: LiveOverlay,
  ): Search {
    const { region } = this;
    const origin = resolveEnd(region, from, to, 'from');
    const destination = resolveEnd(region, to, from, 'to');
    const schedule = this.schedules.around(time, overlay);
    const epoch = schedule.span.from;
    const direction = arriveBy ? BACKWARD : FORWARD;
    const farthest = arriveBy
      ? Math.max(now, time - HORIZON_SEC)
      : time + HORIZON_SEC;
    const [earliest, latest] = inOrder(
      direction,
      time - epoch,
      farthest - epoch,
    );

    const steps: Search['steps'] = (first, last) =>
      (arriveBy ? this.backward : this.forward).steps({
        schedule,
        origin: this.gatesOf(first),
        destination: this.gatesOf(last),
        start: Math.imul(direction, time - epoch),
        limit: Math.imul(direction, farthest - epoch),
        gainNeeded: (itinerary) => gainNeeded(region, itinerary),
      });
    return {
      region,
      epoch,
      origin,
      destination,
      direction,
      earliest,
      latest,
      steps,
    };
  }

  private gatesOf({ stops }: End): Gate[] {
    return stops.flatMap(({ stop, metres }) =>
      this.graph.nodes.at[stop].map((node) => ({
        node,
        walk: walkSeconds(metres) | 0,
      })),
    );
  }
}
