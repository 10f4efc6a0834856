import type { Journey } from '@badator/contract';

import { metresBetween } from '../common/geo.js';
import type { Region } from '../timetable/timetable.types.js';
import { withoutNeighbours, type End } from './ends.js';
import { hasLongWait } from './changes.js';
import { alightAtChosenStop, boardAtChosenStop } from './chosen-stops.js';
import {
  arrivesAt,
  lastLegOf,
  leavesAt,
  transfersOf,
  type Itinerary,
} from './itinerary.js';
import { writeItinerary, writeWalk, type Setting } from './journey-writer.js';
import { stopOf } from './network/runs.js';
import { Offers, type Offer } from './offers.js';
import { FORWARD, inOrder, minuteOf, type Direction } from './search/labels.js';
import type { Step } from './search/range-search.js';
import { MINUTES_PER_TRANSFER } from './shortlist.js';
import { SAME_PLACE_METRES, walkSeconds } from './walking.js';

const MAX_WALK_SEC = 20 * 60;
const LONG_DETOUR_SEC = 10 * 60;

/** Times are in the schedule's seconds. One of `earliest` and `latest` is the time asked for. */
export interface Search extends Setting {
  direction: Direction;
  earliest: number;
  latest: number;
  /** They are worked out as they are read, and must be read before the next call. */
  steps(origin: End, destination: End): Iterable<Step>;
}

const askedTime = ({ direction, earliest, latest }: Search): number =>
  inOrder(direction, earliest, latest)[0];

const inMinutes = (
  direction: Direction,
  leaves: number,
  arrives: number,
): Pick<Offer, 'setOut' | 'finish'> => {
  const [setOut, finish] = inOrder(direction, leaves, arrives).map((time) =>
    minuteOf(direction * time, direction),
  );
  return { setOut, finish };
};

/** When a walk the whole way would leave and arrive, if it is short enough. */
const walkTimes = (search: Search): [number, number] | null => {
  const { region, origin, destination, direction, earliest } = search;
  const seconds = walkSeconds(metresBetween(origin.place, destination.place));
  if (
    seconds > MAX_WALK_SEC ||
    region.barriers.separate(origin.place, destination.place)
  ) {
    return null;
  }
  const asked = askedTime(search);
  const times = inOrder(direction, asked, asked + direction * seconds);
  return times[0] >= earliest ? times : null;
};

/** Where one stop is in reach of both ends, the scans count a ride out and back as a journey. */
const endsWhereItBegan = (region: Region, itinerary: Itinerary): boolean => {
  const { stops } = region.timetable;
  const [first] = itinerary.legs;
  const last = lastLegOf(itinerary);
  const boarded = stops[stopOf(first.run, first.board)];
  const alighted = stops[stopOf(last.run, last.alight)];
  return (
    metresBetween(boarded, alighted) <= SAME_PLACE_METRES &&
    !region.barriers.separate(boarded, alighted)
  );
};

/** A journey that may not be offered must not keep a search from finding its rivals. */
export const gainNeeded = (region: Region, itinerary: Itinerary): number =>
  hasLongWait(region.timetable.stops, itinerary) ||
  endsWhereItBegan(region, itinerary)
    ? 0
    : MINUTES_PER_TRANSFER;

const offerOf = (
  { region, direction }: Search,
  itinerary: Itinerary,
): Offer => ({
  ...inMinutes(direction, leavesAt(itinerary), arrivesAt(itinerary)),
  transfers: transfersOf(itinerary),
  longWait: hasLongWait(region.timetable.stops, itinerary),
  itinerary,
});

/** Takes as many of the steps between two ends as `offers` needs. */
const collect = (
  search: Search,
  offers: Offers,
  origin: End,
  destination: End,
): void => {
  let [from, to] = [origin, destination];
  for (const step of search.steps(origin, destination)) {
    for (const found of step.found) {
      if (endsWhereItBegan(search.region, found)) continue;
      const boarded = boardAtChosenStop(found, origin, search.earliest);
      const itinerary = alightAtChosenStop(boarded, destination, search.latest);
      offers.add(offerOf(search, itinerary));
      if (leavesAt(found) - leavesAt(itinerary) >= LONG_DETOUR_SEC)
        from = withoutNeighbours(origin);
      if (arrivesAt(itinerary) - arrivesAt(found) >= LONG_DETOUR_SEC)
        to = withoutNeighbours(destination);
    }
    if (offers.areFinal(step)) break;
  }
  // A bus that passes near the chosen stop long before it calls there has hidden its rivals.
  if (from !== origin || to !== destination) collect(search, offers, from, to);
};

export const chooseJourneys = (search: Search): Journey[] => {
  const { direction } = search;
  const walk = walkTimes(search);
  const offers = new Offers(
    minuteOf(direction * askedTime(search), direction),
    walk && {
      ...inMinutes(direction, ...walk),
      transfers: 0,
      longWait: false,
      itinerary: null,
    },
  );
  collect(search, offers, search.origin, search.destination);
  const picked = offers.pick();
  // Going backward, they are already in order of departure, the latest first.
  if (direction === FORWARD) picked.sort((a, b) => a.setOut - b.setOut);
  return picked.map(({ itinerary, longWait, setOut, finish }) =>
    itinerary
      ? writeItinerary(search, itinerary, longWait)
      : writeWalk(
          search,
          ...inOrder(
            direction,
            direction * setOut * 60,
            direction * finish * 60,
          ),
        ),
  );
};
