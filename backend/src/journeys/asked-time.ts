import { planningHorizon, type JourneyQuery } from '@badator/contract';
import { isISO8601 } from 'class-validator';

import { ApiError } from '../common/api-error.js';
import type { RouteRequest } from '../routing/router.js';
import type { Zone } from '../timetable/zone.js';

const DATE_TIME =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?<offset>Z|[+-]\d\d:?\d\d)?$/;
/** Beyond this, a time is past or too far ahead in every zone. */
const CLEARLY_OUT_OF_RANGE_MS = 40 * 24 * 3600_000;

export const isDateTime = (text: string): boolean =>
  DATE_TIME.test(text) &&
  isISO8601(text, { strict: true }) &&
  !Number.isNaN(Date.parse(text));

const secondsOf = (text: string, zone: Zone, now: number): number => {
  if (DATE_TIME.exec(text)?.groups?.offset) return Date.parse(text) / 1000;
  const wallTime = Date.parse(`${text}Z`);
  // The zone keeps a table for each stretch of years that it is asked about.
  return Math.abs(wallTime - now * 1000) > CLEARLY_OUT_OF_RANGE_MS
    ? wallTime / 1000
    : zone.secondsAt(wallTime);
};

/** A time in the past means "leave now". */
export const askedTime = (
  { mode, dateTime }: JourneyQuery,
  zone: Zone,
  now: number,
): Pick<RouteRequest, 'time' | 'arriveBy'> => {
  const time =
    mode === 'now' || !dateTime
      ? now
      : Math.floor(secondsOf(dateTime, zone, now));
  if (time <= now) return { time: now, arriveBy: false };
  if (time * 1000 >= planningHorizon(zone.offsetsAround(now), now * 1000)) {
    throw new ApiError('date_too_far', 'dateTime is more than 30 days ahead.');
  }
  return { time, arriveBy: mode === 'arriveBy' };
};
