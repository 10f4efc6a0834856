import { PREDICTION_LIFETIME_SEC } from '@badator/contract';

import { hasPassed, type Forecast } from './forecast.js';
import { believedAt, isLive, type KnownRun } from './known-run.js';
import type { LiveRun } from './overlay.types.js';
import { scheduledArrival, scheduledDeparture } from './scheduled-run.js';

type Times = Pick<LiveRun, 'arrivals' | 'departures'>;

/**
 * A call with no prediction is as scheduled, unless the bus is due at a later
 * stop before then: it is then as early here as it is there.
 */
const fillTimes = (run: KnownRun, forecast: Forecast): Times => {
  const arrivals = new Float64Array(forecast.length);
  const departures = new Float64Array(forecast.length);
  let ahead = { arrival: Infinity, delay: 0 };
  for (let position = forecast.length - 1; position >= 0; position--) {
    const prediction = forecast[position];
    const arrival = scheduledArrival(run, position);
    const departure = scheduledDeparture(run, position);
    const shift = departure > ahead.arrival ? ahead.delay : 0;
    arrivals[position] = prediction?.arrival ?? arrival + shift;
    departures[position] = prediction?.departure ?? departure + shift;
    if (prediction) {
      ahead = {
        arrival: prediction.arrival,
        delay: prediction.arrival - arrival,
      };
    }
  }
  return { arrivals, departures };
};

const neverGoingBack = ({ arrivals, departures }: Times): Times => {
  let latest = 0;
  for (let position = 0; position < arrivals.length; position++) {
    latest = arrivals[position] = Math.max(arrivals[position], latest);
    latest = departures[position] = Math.max(departures[position], latest);
  }
  return { arrivals, departures };
};

/** What boards and journeys are told of a run at `now`. */
export const liveRunAt = (run: KnownRun, now: number): LiveRun => {
  const { trip, day, replaces, status } = run;
  const { access } = trip.pattern;
  const forecast = run.forecast.map((_, at) => believedAt(run, at, now));
  const lastPassed = forecast.findLastIndex(hasPassed);
  const isOpen = (at: number): boolean =>
    status === 'running' && at > lastPassed && !run.skipped[at];
  return {
    trip,
    day,
    replaces,
    status,
    ...neverGoingBack(fillTimes(run, forecast)),
    access: access.map((bits, at) => (isOpen(at) ? bits : 0)),
    realtime: access.map((_, at) => Number(isLive(run, at, now))),
    skipped: access.map((_, at) => Number(run.skipped[at])),
  };
};

/** The last second for which `liveRunAt` gives what it gives at `now`. */
export const unchangedUntil = (run: KnownRun, now: number): number =>
  run.forecast.reduce(
    (until, prediction, at) =>
      prediction && isLive(run, at, now)
        ? Math.min(until, prediction.measuredAt + PREDICTION_LIFETIME_SEC)
        : until,
    Infinity,
  );
