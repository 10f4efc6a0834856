import { DEPARTURE_GRACE_SEC } from '@badator/contract';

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

/** The prediction as a fact, if it or `leftBy` was over at `measuredAt`. */
const passedBy = (
  prediction: Prediction | undefined,
  leftBy: number,
  measuredAt: number,
): Prediction | undefined =>
  prediction &&
  [prediction, { ...noLaterThan(prediction, leftBy), measuredAt }].find(
    hasPassed,
  );

/**
 * When a bus left the calls before `first`, going by its delay there. That can
 * be told only if it is about on its last hop to `first`: over a longer way it
 * may gain or lose any time. No bus is taken to have started early.
 */
const impliedBefore = (run: KnownRun, first: number): Forecast => {
  const next = run.forecast[first];
  if (!next || first === 0) return [];
  const delay = next.arrival - scheduledArrival(run, first);
  const lastLeft = scheduledDeparture(run, first - 1) + delay;
  if (lastLeft > next.measuredAt + IMMINENT_SEC) return [];
  return Array.from({ length: first }, (_, position) =>
    delayedBy(
      run,
      position,
      position ? delay : Math.max(delay, 0),
      next.measuredAt,
    ),
  );
};

/**
 * Publishers drop the calls that a bus has made, but some also leave out calls
 * that it has yet to reach. So a call before the first one predicted has passed
 * only if its time is over; otherwise it keeps what was known of it, unless
 * the feed now says NO_DATA from `noDataFrom` on.
 */
export const withEarlierCalls = (
  latest: KnownRun,
  before: KnownRun,
  noDataFrom: number,
  now: number,
): KnownRun => {
  const forecast = [...latest.forecast];
  const skipped = [...latest.skipped];
  const first = forecast.findIndex(Boolean);
  const next = forecast[first];
  const implied = impliedBefore(latest, first);
  for (let at = 0; at < (next ? first : forecast.length); at++) {
    if (!before.forecast[at] && !before.skipped[at]) continue;
    const known = believedAt(before, at, now);
    const leftBy = implied[at]?.departure ?? next?.arrival ?? Infinity;
    const passed = passedBy(
      known ?? implied[at],
      leftBy,
      next?.measuredAt ?? 0,
    );
    const kept = at < noDataFrom ? known : undefined;
    forecast[at] =
      passed ?? (kept && noLaterThan(kept, next?.arrival ?? Infinity));
    if (passed) skipped[at] ||= before.skipped[at];
  }
  return { ...latest, forecast, skipped };
};

/** The run as it stands once a feed published at `time` has no word of it. */
export const untracked = (run: KnownRun, time: number): KnownRun => ({
  ...run,
  tracked: false,
  forecast: run.forecast.map((_, position) => {
    const known = believedAt(run, position, time);
    return passedBy(known, Infinity, time) ?? known;
  }),
});

/** Until then the latest feed is the whole truth about it, and nothing is remembered. */
export const isUnderWay = (run: KnownRun, now: number): boolean =>
  run.startsAt <= now ||
  run.forecast.some((prediction) => prediction && prediction.departure <= now);

/** Neither the bus nor its place in the timetable can be on a board any more. */
export const isOver = (run: KnownRun, now: number): boolean =>
  run.forecast.every(
    (prediction, position) =>
      Math.max(prediction?.departure ?? 0, scheduledDeparture(run, position)) <
      now - DEPARTURE_GRACE_SEC,
  );
