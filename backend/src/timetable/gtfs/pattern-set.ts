import { mapPaced } from '../../common/pacer.js';
import { entryOf } from '../collections.js';
import {
  DROP_OFF,
  PICKUP,
  type Pattern,
  type Trip,
} from '../timetable.types.js';
import type { Call } from './call-table.js';
import type { TripRecord } from './read-trips.js';

/** Gathers trips into patterns, keeping one copy of each array that trips have in common. */
export class PatternSet {
  readonly tripsById = new Map<string, Trip[]>();
  latestTime = 0;
  private readonly patterns = new Map<string, Pattern & { trips: Trip[] }>();
  private readonly numberLists = new Map<string, Int32Array>();
  private readonly nameLists = new Map<string, string[]>();

  /** Each call has a stop, its times, and its direction as `headsign`. */
  add(record: TripRecord, calls: readonly Call[], starts: number[]): void {
    const pattern = this.patternOf(record, calls);
    const origin = calls[0].departure;
    const arrivals = this.share(calls.map((call) => call.arrival - origin));
    const departures = calls.every((call) => call.arrival === call.departure)
      ? arrivals
      : this.share(calls.map((call) => call.departure - origin));
    const sequences = this.share(calls.map(({ sequence }) => sequence));
    const names = calls.map(({ headsign }) => headsign);
    const directions = entryOf(this.nameLists, names.join('\n'), () => names);

    const { id, service, blockId } = record;
    const trips = starts.map((start) => ({
      id,
      pattern,
      service,
      start,
      arrivals,
      departures,
      sequences,
      directions,
      blockId,
    }));
    this.tripsById.set(id, trips);
    for (const trip of trips) {
      pattern.trips.push(trip);
      const end = trip.start + departures[calls.length - 1];
      this.latestTime = Math.max(this.latestTime, end);
    }
  }

  finish(): Promise<Pattern[]> {
    return mapPaced(this.patterns.values(), (pattern) => {
      pattern.trips.sort((a, b) => a.start - b.start);
      return pattern;
    });
  }

  private patternOf(
    { line, directionId }: TripRecord,
    calls: readonly Call[],
  ): Pattern & { trips: Trip[] } {
    const stops = calls.map(({ stop }) => stop);
    const access = calls.map((call) => call.access);
    access[0] &= ~DROP_OFF;
    access[calls.length - 1] &= ~PICKUP;
    const key = `${line} ${directionId} ${stops.join()} ${access.join('')}`;
    return entryOf(this.patterns, key, () => ({
      line,
      directionId,
      stops: Int32Array.from(stops),
      access: Uint8Array.from(access),
      trips: [],
    }));
  }

  private share(values: number[]): Int32Array {
    return entryOf(
      this.numberLists,
      values.join(),
      () => new Int32Array(values),
    );
  }
}
