import { MAX_JOURNEYS, MINUTE_MS } from '@badator/contract';
import type { Journey, JourneyMode } from '@badator/contract';

import { busesOf, hasBus, minutesToLeave } from '@/utils/journeyFacts';

export type Way = 'earlier' | 'later';

export type Search = (mode: JourneyMode, instant: number) => Promise<Journey[]>;

const SECOND_MS = 1000;

const leaves = (journey: Journey): number => Date.parse(journey.departure);
const arrives = (journey: Journey): number => Date.parse(journey.arrival);

/** Earlier is Later with time running backwards, so its times are negated. */
const WAYS = {
  later: {
    mode: 'departAt',
    start: leaves,
    finish: arrives,
    justPast: (journey: Journey) => leaves(journey) + MINUTE_MS,
  },
  earlier: {
    mode: 'arriveBy',
    start: (journey: Journey) => -arrives(journey),
    finish: (journey: Journey) => -leaves(journey),
    justPast: (journey: Journey) => arrives(journey) - SECOND_MS,
  },
} as const;

const sortedBy = (
  journeys: readonly Journey[],
  measure: (journey: Journey) => number,
): Journey[] => [...journeys].sort((a, b) => measure(a) - measure(b));

const tripsOf = (journey: Journey): string =>
  JSON.stringify(busesOf(journey).map(({ tripId }) => tripId));

/**
 * Two searches can word one journey differently: the same buses caught a stop
 * further on, or the same times by another change. Equal trips alone prove
 * nothing, since a trip runs every day, or every few minutes.
 */
const isSameJourney = (a: Journey, b: Journey): boolean =>
  [tripsOf, leaves, arrives].filter((fact) => fact(a) === fact(b)).length >= 2;

/**
 * The journeys just past `page`, which holds a bus; earliest departure first.
 *
 * One search from the page's last journey would skip a slower one with fewer
 * transfers that the last one overtakes. Only a direct bus leaves nothing worth
 * showing behind it, so this searches from the last direct one, from each
 * journey seen after that, and from each overtaken one that turns up.
 */
export const findNextPage = async (
  way: Way,
  page: readonly Journey[],
  {
    seen,
    now,
    search,
  }: { seen: readonly Journey[]; now: number; search: Search },
): Promise<Journey[]> => {
  const { mode, start, finish, justPast } = WAYS[way];
  const rides = sortedBy(page.filter(hasBus), start);
  const first = rides.findLast(({ transfers }) => transfers === 0) ?? rides[0];
  const origins = seen.filter(
    (ride) => hasBus(ride) && start(ride) >= start(first),
  );
  const fresh: Journey[] = [];

  const isNew = (journey: Journey): boolean =>
    hasBus(journey) &&
    minutesToLeave(journey, now) >= 0 &&
    ![...seen, ...fresh].some((other) => isSameJourney(other, journey));

  const searchPast = async (ride: Journey): Promise<void> => {
    for (const journey of await search(mode, justPast(ride))) {
      // The server answers a time that has passed with the journeys from now on.
      if (start(journey) <= start(ride) || !isNew(journey)) continue;
      fresh.push(journey);
      const isOvertaken = origins.some(
        (other) => start(other) > start(journey),
      );
      if (isOvertaken) await searchPast(journey);
    }
  };

  await Promise.all(origins.map(searchPast));
  const nearest = sortedBy(sortedBy(fresh, start), finish).slice(
    0,
    MAX_JOURNEYS,
  );
  return sortedBy(nearest, leaves);
};
