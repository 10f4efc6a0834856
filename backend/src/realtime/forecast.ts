import { PREDICTION_LIFETIME_SEC } from '@badator/contract';

import {
  MAX_DEVIATION_SEC,
  scheduledArrival,
  scheduledDeparture,
  type ScheduledRun,
} from './scheduled-run.js';
import type { CallReport, EventReport } from './trip-report.js';

/** When a bus makes one call, as known at `measuredAt`. All are epoch seconds. */
export interface Prediction {
  arrival: number;
  departure: number;
  measuredAt: number;
}

/** By position in the trip. A call with no prediction is as scheduled. */
export type Forecast = (Prediction | undefined)[];

export const isFresh = (measuredAt: number, now: number): boolean =>
  now - measuredAt <= PREDICTION_LIFETIME_SEC;

/** The bus had already left when this was measured, so it is a fact. */
export const hasPassed = (prediction?: Prediction): boolean =>
  prediction !== undefined && prediction.departure < prediction.measuredAt;

export const delayedBy = (
  run: ScheduledRun,
  position: number,
  delay: number,
  measuredAt: number,
): Prediction => ({
  arrival: scheduledArrival(run, position) + delay,
  departure: scheduledDeparture(run, position) + delay,
  measuredAt,
});

export const noLaterThan = (
  prediction: Prediction,
  time: number,
): Prediction => ({
  arrival: Math.min(prediction.arrival, time),
  departure: Math.min(prediction.departure, time),
  measuredAt: prediction.measuredAt,
});

const plausible = (delay?: number): number | undefined =>
  delay !== undefined && Math.abs(delay) <= MAX_DEVIATION_SEC
    ? delay
    : undefined;

const delayOf = (
  event: EventReport | undefined,
  scheduled: number,
): number | undefined =>
  plausible(event?.time && event.time - scheduled) ?? plausible(event?.delay);

const statedPrediction = (
  run: ScheduledRun,
  position: number,
  call: CallReport | undefined,
  measuredAt: number,
): Prediction | undefined => {
  if (!call || call.skipped || call.noData) return undefined;
  const arrival = scheduledArrival(run, position);
  const departure = scheduledDeparture(run, position);
  const leaving = delayOf(call.departure, departure);
  const arriving = delayOf(call.arrival, arrival) ?? leaving;
  if (arriving === undefined) return undefined;
  // A bus that reaches its first stop early waits there.
  const implied = position === 0 ? Math.max(arriving, 0) : arriving;
  return {
    arrival: arrival + arriving,
    departure: departure + (leaving ?? implied),
    measuredAt,
  };
};

/**
 * What one report predicts. A delay carries forward, through skipped calls, up
 * to the next call that has its own or has NO_DATA. The trip's own delay does
 * not bring back the first `callsMade` calls, where the report starts after them.
 */
export const forecastOf = (
  run: ScheduledRun,
  calls: readonly (CallReport | undefined)[],
  tripDelay: number | undefined,
  measuredAt: number,
  callsMade: number,
): Forecast => {
  const stated = calls.map((call, position) =>
    statedPrediction(run, position, call, measuredAt),
  );
  let delay = plausible(tripDelay);
  const forecast = stated.map((own, position) => {
    if (own) delay = own.departure - scheduledDeparture(run, position);
    else if (calls[position]?.noData) delay = undefined;
    if (own || delay === undefined) return own;
    return delayedBy(run, position, delay, measuredAt);
  });

  // A bus that makes up time: what is stated for a later call caps what is carried.
  let limit = Infinity;
  for (let position = calls.length - 1; position >= 0; position--) {
    const prediction = forecast[position];
    if (!prediction) continue;
    if (stated[position]) limit = prediction.arrival;
    else forecast[position] = noLaterThan(prediction, limit);
  }
  const firstStated = Math.max(stated.findIndex(Boolean), 0);
  return forecast.fill(undefined, 0, Math.min(callsMade, firstStated));
};
