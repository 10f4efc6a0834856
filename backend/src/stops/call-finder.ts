import type { LiveOverlay, LiveRun } from '../realtime/overlay.types.js';
import { addTo, entryOf } from '../timetable/collections.js';
import {
  PICKUP,
  type Pattern,
  type PatternCall,
  type Timetable,
  type Trip,
} from '../timetable/timetable.types.js';

/** A bus leaving a stop. Times are epoch seconds. */
export interface BusCall {
  trip: Trip;
  position: number;
  time: number;
  scheduledTime: number;
  live?: LiveRun;
}

/** Both ends are included. */
export interface TimeWindow {
  from: number;
  to: number;
}

/** What live data holds for one pattern. */
interface LivePattern {
  runs: LiveRun[];
  /** The days on which each of its trips has a live run in its place. */
  replacedDays: Map<Trip, number[]>;
}

const HOUR_SEC = 3600;

const longestRides = new WeakMap<Pattern, number>();

const longestRideOf = (pattern: Pattern): number =>
  entryOf(longestRides, pattern, () =>
    pattern.trips.reduce(
      (most, trip) => Math.max(most, trip.departures[pattern.stops.length - 1]),
      0,
    ),
  );

const firstStartingFrom = (trips: readonly Trip[], start: number): number => {
  let [low, high] = [0, trips.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (trips[middle].start < start) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Of two calls in a row at one place, the bus leaves at the second, or ends there. */
const leaves = (
  { pattern, position }: PatternCall,
  platforms: readonly number[],
): boolean => {
  const next = position + 1;
  const picksUp = (call: number): boolean =>
    (pattern.access[call] & PICKUP) !== 0;
  const stays =
    platforms.includes(pattern.stops[next]) &&
    (picksUp(next) || next === pattern.stops.length - 1);
  return picksUp(position) && !stays;
};

/** Finds the buses that leave a stop, in a timetable with live data laid over it. */
export class CallFinder {
  private readonly livePatterns = new Map<Pattern, LivePattern>();
  /** By stop, the calls of the patterns that only live data has. */
  private readonly extraCalls = new Map<number, PatternCall[]>();
  private readonly pickups = new Map<number, PatternCall[]>();

  constructor(
    private readonly timetable: Timetable,
    overlay: LiveOverlay,
  ) {
    for (const run of overlay.runs) {
      if (run.status !== 'deleted')
        this.liveOn(run.trip.pattern).runs.push(run);
      if (!run.replaces) continue;
      const { replacedDays } = this.liveOn(run.replaces.pattern);
      addTo(replacedDays, run.replaces, run.day);
    }
  }

  /** Where riders can board at a stop, or at any platform of a station. */
  pickupsAt(stop: number): readonly PatternCall[] {
    const { stops, callsAt } = this.timetable;
    const { platforms } = stops[stop];
    return entryOf(this.pickups, stop, () =>
      platforms
        .flatMap((platform) => [
          ...callsAt[platform],
          ...(this.extraCalls.get(platform) ?? []),
        ])
        .filter((call) => leaves(call, platforms)),
    );
  }

  /** In order of predicted time. Overlapping service days are merged. */
  within(pickups: readonly PatternCall[], window: TimeWindow): BusCall[] {
    const { zone, latestTime } = this.timetable;
    const calls = pickups.flatMap((pickup) => this.liveCalls(pickup, window));
    // On the day the clocks change, a service day starts an hour off midnight.
    const firstDay = zone.dayOf(window.from - latestTime - HOUR_SEC);
    const lastDay = zone.dayOf(window.to + HOUR_SEC);
    for (let day = firstDay; day <= lastDay; day++) {
      this.addScheduledCalls(calls, pickups, day, window);
    }
    return calls.sort(
      (a, b) => a.time - b.time || a.trip.pattern.line - b.trip.pattern.line,
    );
  }

  private liveOn(pattern: Pattern): LivePattern {
    return entryOf(this.livePatterns, pattern, () => {
      if (pattern.trips.length === 0) {
        pattern.stops.forEach((stop, position) =>
          addTo(this.extraCalls, stop, { pattern, position }),
        );
      }
      return { runs: [], replacedDays: new Map() };
    });
  }

  private liveCalls(
    { pattern, position }: PatternCall,
    { from, to }: TimeWindow,
  ): BusCall[] {
    return (this.livePatterns.get(pattern)?.runs ?? [])
      .filter(
        ({ departures }) =>
          departures[position] >= from && departures[position] <= to,
      )
      .map((live) => ({
        trip: live.trip,
        position,
        time: live.departures[position],
        scheduledTime:
          this.timetable.zone.originOf(live.day) +
          live.trip.start +
          live.trip.departures[position],
        live,
      }));
  }

  private addScheduledCalls(
    calls: BusCall[],
    pickups: readonly PatternCall[],
    day: number,
    { from, to }: TimeWindow,
  ): void {
    const origin = this.timetable.zone.originOf(day);
    const services = this.timetable.servicesOn(day);
    for (const { pattern, position } of pickups) {
      const { trips } = pattern;
      const replacedDays = this.livePatterns.get(pattern)?.replacedDays;
      let index = firstStartingFrom(
        trips,
        from - origin - longestRideOf(pattern),
      );
      for (
        ;
        index < trips.length && origin + trips[index].start <= to;
        index++
      ) {
        const trip = trips[index];
        if (!services[trip.service]) continue;
        const time = origin + trip.start + trip.departures[position];
        if (
          time >= from &&
          time <= to &&
          !replacedDays?.get(trip)?.includes(day)
        ) {
          calls.push({ trip, position, time, scheduledTime: time });
        }
      }
    }
  }
}
