import {
  DEFAULT_BOARD_COUNT,
  DEPARTURE_GRACE_SEC,
  NEXT_BUS_DAYS,
  type Boards,
  type BoardsQuery,
  type Departure,
  type DirectionBoard,
  type LineBoard,
  type StopBoard,
} from '@badator/contract';

import { lineDirections, type Direction } from '../lines/line-directions.js';
import type { LiveOverlay } from '../realtime/overlay.types.js';
import { describeStop, linesAt } from '../timetable/stop-lookup.js';
import {
  NONE,
  type Pattern,
  type PatternCall,
  type Region,
} from '../timetable/timetable.types.js';
import { CallFinder, type BusCall } from './call-finder.js';

/** Most stops have a bus soon, so the search for the next ones widens in steps. */
const HORIZON_HOURS = [2, 12, 48, NEXT_BUS_DAYS * 24];

const isSkipped = ({ live, position }: BusCall): boolean =>
  live?.status === 'running' && live.skipped[position] === 1;

const isCancelled = (call: BusCall): boolean =>
  call.live?.status === 'cancelled' || isSkipped(call);

/** An extra bus goes the way of its `direction_id`, or else of the order of its stops. */
const goesWay = (pattern: Pattern, { patterns, stops }: Direction): boolean => {
  const [usual] = patterns;
  if (pattern.line !== usual.line) return false;
  if (pattern.trips.length > 0) return patterns.includes(pattern);
  if (pattern.directionId !== NONE && usual.directionId !== NONE) {
    return pattern.directionId === usual.directionId;
  }
  const shared = pattern.stops.filter((stop) => stops.includes(stop));
  return (
    stops.indexOf(shared[0]) < stops.lastIndexOf(shared[shared.length - 1])
  );
};

/** The waiting times of one Region under one overlay. `now` is in epoch seconds. */
export class DepartureBoards {
  private readonly finder: CallFinder;

  constructor(
    private readonly region: Region,
    overlay: LiveOverlay,
  ) {
    this.finder = new CallFinder(region.timetable, overlay);
  }

  departures(stop: number, minutes: number, now: number): Departure[] {
    const window = { from: now - DEPARTURE_GRACE_SEC, to: now + minutes * 60 };
    return this.finder
      .within(this.finder.pickupsAt(stop), window)
      .map((call) => this.describe(call));
  }

  boards(query: BoardsQuery, now: number): Boards {
    const stopIds = query.stopIds ?? [];
    const count = query.count ?? DEFAULT_BOARD_COUNT;
    const { stopById } = this.region.timetable;
    const chosen = stopIds.flatMap((id) => stopById.get(id) ?? []);
    return {
      stops: stopIds.map((id) => this.stopBoard(id, count, now)),
      lines: (query.lineIds ?? []).map((id) => this.lineBoard(id, chosen, now)),
    };
  }

  private stopBoard(stopId: string, count: number, now: number): StopBoard {
    const stop = this.region.timetable.stopById.get(stopId);
    if (stop === undefined)
      return { stopId, stop: null, lineIds: [], departures: [] };
    return {
      stopId,
      stop: describeStop(this.region, stop),
      lineIds: linesAt(this.region, stop).map(({ id }) => id),
      departures: this.next(this.finder.pickupsAt(stop), count, now),
    };
  }

  private lineBoard(lineId: string, chosen: number[], now: number): LineBoard {
    const { lineById, lines } = this.region.timetable;
    const line = lineById.get(lineId);
    if (line === undefined) return { lineId, line: null, directions: [] };
    const directions = lineDirections(this.region, line).flatMap(
      (direction) => this.directionBoard(direction, chosen, now) ?? [],
    );
    return { lineId, line: lines[line], directions };
  }

  /** From the first of the rider's stops that it leaves, else from where it starts. */
  private directionBoard(
    direction: Direction,
    chosen: number[],
    now: number,
  ): DirectionBoard | undefined {
    for (const stop of [...chosen, ...direction.patterns[0].stops]) {
      const pickups = this.finder
        .pickupsAt(stop)
        .filter(({ pattern }) => goesWay(pattern, direction));
      if (pickups.length === 0) continue;
      return {
        direction: direction.name,
        stop: describeStop(this.region, stop),
        departures: this.next(pickups, 1, now),
      };
    }
    return undefined;
  }

  /** The next `count` running buses, with the cancelled ones that were due before them. */
  private next(
    pickups: readonly PatternCall[],
    count: number,
    now: number,
  ): Departure[] {
    const found: Departure[] = [];
    let running = 0;
    let from = now - DEPARTURE_GRACE_SEC;
    for (const hours of HORIZON_HOURS) {
      const to = now + hours * 3600;
      for (const call of this.finder.within(pickups, { from, to })) {
        found.push(this.describe(call));
        if (!isCancelled(call) && ++running === count) return found;
      }
      from = to + 1;
    }
    return found;
  }

  private describe(call: BusCall): Departure {
    const { zone, lines } = this.region.timetable;
    const { trip, position, live } = call;
    const line = lines[trip.pattern.line];
    const cancelled = isCancelled(call);
    return {
      lineId: line.id,
      lineCode: line.code,
      direction: trip.directions[position],
      time: zone.format(call.time),
      realtime: !cancelled && live?.realtime[position] === 1,
      tripId: trip.id,
      scheduledTime: zone.format(call.scheduledTime),
      cancelled,
      skipped: isSkipped(call) || undefined,
      colour: line.colour,
      textColour: line.textColour,
    };
  }
}
