import { DEPARTURE_GRACE_SEC } from '@badator/contract';

import { NONE } from '../timetable/timetable.types.js';
import {
  delayedBy,
  hasPassed,
  isFresh,
  noLaterThan,
  type Forecast,
  type Prediction,
} from './forecast.js';
import type { RunStatus } from './overlay.types.js';
import {
  scheduledArrival,
  scheduledDeparture,
  type ScheduledRun,
} from './scheduled-run.js';

/** A bus last seen this close to a stop has made the call, with or without more news. */
const IMMINENT_SEC = 120;

/** All that the polls so far have told of one run. */
export interface KnownRun extends ScheduledRun {
  status: RunStatus;
  forecast: Forecast;
  /** By position in the trip. */
  skipped: readonly boolean[];
  /** The latest feed has a prediction for it. */
  tracked: boolean;
}

export const isLive = (
  run: KnownRun,
  position: number,
  now: number,
): boolean => {
  const prediction = run.forecast[position];
  return run.tracked && !!prediction && isFresh(prediction.measuredAt, now);
};

/**
 * A call's prediction, if it is still believed. Once it is not live, a late bus
 * stays late, but an early one may have waited and goes back to the timetable.
 */
export const believedAt = (
  run: KnownRun,
  position: number,
  now: number,
): Prediction | undefined => {
  const prediction = run.forecast[position];
  const holds =
    prediction &&
    (isLive(run, position, now) ||
      prediction.departure >= scheduledDeparture(run, position) ||
      prediction.departure <= prediction.measuredAt + IMMINENT_SEC);
  return holds ? prediction : undefined;
};

/** The prediction as a fact, if the bus has left by `time` at the latest. */
const passedBy = (
  prediction: Prediction,
  time: number,
  measuredAt: number,
): Prediction | undefined =>
  [prediction, { ...noLaterThan(prediction, time), measuredAt }].find(
    hasPassed,
  );

/**
 * Publishers drop the calls that a bus has made, but some also leave out calls
 * that it has yet to reach. So a call before the first one predicted has passed
 * only if its time is over; otherwise it keeps what was known of it.
 */
export const withEarlierCalls = (
  latest: KnownRun,
  before: KnownRun,
  now: number,
): KnownRun => {
  const forecast = [...latest.forecast];
  const skipped = [...latest.skipped];
  const first = forecast.findIndex(Boolean);
  const next = forecast[first];
  const end = first === NONE ? forecast.length : first;
  for (let position = 0; position < end; position++) {
    const known = believedAt(before, position, now);
    let passed = hasPassed(known) ? known : undefined;
    if (next && (before.forecast[position] || before.skipped[position])) {
      const delay = next.arrival - scheduledArrival(latest, first);
      const implied = delayedBy(latest, position, delay, next.measuredAt);
      passed = passedBy(known ?? implied, implied.departure, next.measuredAt);
    }
    forecast[position] =
      passed ?? (known && noLaterThan(known, next?.arrival ?? Infinity));
    if (passed) skipped[position] ||= before.skipped[position];
  }
  return { ...latest, forecast, skipped };
};

/** The run as it stands once a feed published at `time` has no word of it. */
export const untracked = (run: KnownRun, time: number): KnownRun => ({
  ...run,
  tracked: false,
  forecast: run.forecast.map((_, position) => {
    const known = believedAt(run, position, time);
    return known && (passedBy(known, Infinity, time) ?? known);
  }),
});

/** Neither the bus nor its place in the timetable can be on a board any more. */
export const isOver = (run: KnownRun, now: number): boolean =>
  run.forecast.every(
    (prediction, position) =>
      Math.max(prediction?.departure ?? 0, scheduledDeparture(run, position)) <
      now - DEPARTURE_GRACE_SEC,
  );
