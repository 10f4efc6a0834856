import type { LiveRun } from '../../realtime/overlay.types.js';
import type {
  Pattern,
  Timetable,
  Trip,
} from '../../timetable/timetable.types.js';

/** A stretch of time, in epoch seconds. Times within it count from `from`. */
export interface Span {
  from: number;
  to: number;
}

/** One trip on one service day, placed in real time. */
export interface Run {
  trip: Trip;
  day: number;
  /** Seconds from the span's start. */
  start: number;
  /** By call, in seconds from `start`. */
  arrivals: Int32Array;
  departures: Int32Array;
  access: Uint8Array;
  live: LiveRun | null;
}

export const departureOf = (run: Run, call: number): number =>
  run.start + run.departures[call];

export const arrivalOf = (run: Run, call: number): number =>
  run.start + run.arrivals[call];

export const lastCallOf = (run: Run): number => run.arrivals.length - 1;

export const endOf = (run: Run): number => arrivalOf(run, lastCallOf(run));

export const overlaps = (run: Run, { from, to }: Span): boolean =>
  endOf(run) >= 0 && run.start <= to - from;

export const stopOf = (run: Run, call: number): number =>
  run.trip.pattern.stops[call];

interface ServiceDay {
  day: number;
  /** Seconds from the span's start. */
  origin: number;
  /** By service. */
  running: Uint8Array;
}

/** The service days that may have a bus on the road during `span`. */
export const serviceDaysOf = (
  timetable: Timetable,
  span: Span,
): ServiceDay[] => {
  const { zone } = timetable;
  // A clock change moves a service day's origin off midnight, hence the spare days.
  const firstDay = zone.dayOf(span.from - timetable.latestTime) - 1;
  const lastDay = zone.dayOf(span.to) + 1;
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => {
    const day = firstDay + index;
    return {
      day,
      origin: (zone.originOf(day) - span.from) | 0,
      running: timetable.servicesOn(day),
    };
  });
};

export const scheduledRuns = (
  { trips, access }: Pattern,
  days: readonly ServiceDay[],
  span: Span,
): Run[] => {
  const runs: Run[] = [];
  for (const { day, origin, running } of days) {
    for (const trip of trips) {
      if (!running[trip.service]) continue;
      const { arrivals, departures } = trip;
      const start = origin + trip.start;
      const run = {
        trip,
        day,
        start,
        arrivals,
        departures,
        access,
        live: null,
      };
      if (overlaps(run, span)) runs.push(run);
    }
  }
  return runs;
};

export const predictedRun = (live: LiveRun, span: Span): Run => {
  const first = live.departures[0];
  return {
    trip: live.trip,
    day: live.day,
    start: (first - span.from) | 0,
    arrivals: new Int32Array(live.arrivals.map((time) => time - first)),
    departures: new Int32Array(live.departures.map((time) => time - first)),
    access: live.access,
    live,
  };
};
