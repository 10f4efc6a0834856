import { DEPARTURE_GRACE_SEC, type Departure } from '@badator/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';

/** Rounded up, and 0 from the bus's time on. */
export const minutesUntil = ({ time }: Departure, now: number): number =>
  Math.max(0, differenceInMinutes(time, now, { roundingMethod: 'ceil' }));

export const hasGone = ({ time }: Departure, now: number): boolean =>
  isAfter(now, addSeconds(time, DEPARTURE_GRACE_SEC));

/** The first `count` buses that run, with the cancelled ones among them. */
export const firstRunning = (
  departures: readonly Departure[],
  count: number,
): Departure[] => {
  const last = departures.filter(({ cancelled }) => !cancelled)[count - 1];
  return departures.slice(0, last && departures.indexOf(last) + 1);
};
