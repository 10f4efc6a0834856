import type { Place } from '@badator/contract';

import { metresBetween } from '../common/geo.js';
import { addTo } from '../timetable/collections.js';
import { directionsOf } from '../timetable/service-level.js';
import { describeStop, findStop } from '../timetable/stop-lookup.js';
import {
  NONE,
  type Region,
  type Timetable,
  type Town,
} from '../timetable/timetable.types.js';
import { fold } from '../timetable/words.js';
import { AddressSearch } from './address-search.js';
import { parseQuery, withOptionalWord, type PlaceQuery } from './query.js';
import { WordIndex } from './word-index.js';

const MAX_PLACES = 20;
const MAX_TOWNS = 5;
/** Places kept for addresses, however many stops match. */
const ADDRESS_ROOM = 4;
const OUTSKIRTS_METRES = 10_000;

const indexTowns = ({ towns, timetable }: Region): Promise<WordIndex<Town>> => {
  const busiestFirst = Array.from(towns.values(), (town) => ({
    town,
    calls: town.stops.reduce(
      (sum, stop) => sum + timetable.callCounts[stop],
      0,
    ),
  }))
    .sort((a, b) => b.calls - a.calls)
    .map(({ town }) => town);
  return WordIndex.of(busiestFirst, ({ names }) => ({ names, setting: [] }));
};

/** The signs of the buses that end at a stop name its district or town. */
const arrivingSigns = (timetable: Timetable, stop: number): string[] =>
  directionsOf(
    timetable,
    timetable.callsAt[stop].filter(
      ({ pattern, position }) => position === pattern.stops.length - 1,
    ),
  );

const indexStops = ({
  towns,
  timetable,
}: Region): Promise<WordIndex<number>> => {
  const { stops, callCounts } = timetable;
  const townNames = stops.map((): readonly string[] => []);
  for (const town of towns.values()) {
    for (const stop of town.stops) townNames[stop] = town.names;
  }
  const busiestFirst = [...stops.keys()].sort(
    (a, b) => callCounts[b] - callCounts[a],
  );
  return WordIndex.of(busiestFirst, (stop) => {
    const { name, otherNames, code, parent } = stops[stop];
    return {
      names: [name, ...otherNames, ...townNames[stop], code ?? ''],
      setting: [
        parent === NONE ? '' : stops[parent].name,
        ...arrivingSigns(timetable, stop),
      ],
    };
  });
};

/** Autocomplete over one Region: towns, then stops, then addresses. */
export class PlaceSearch {
  private readonly townsByName = new Map<string, Town[]>();

  private constructor(
    private readonly region: Region,
    private readonly towns: WordIndex<Town>,
    private readonly stops: WordIndex<number>,
    private readonly addresses: AddressSearch,
  ) {
    for (const town of region.towns.values()) {
      for (const name of town.names) addTo(this.townsByName, fold(name), town);
    }
  }

  static async of(region: Region): Promise<PlaceSearch> {
    return new PlaceSearch(
      region,
      await indexTowns(region),
      await indexStops(region),
      await AddressSearch.of(region.streets),
    );
  }

  search(text: string): Place[] {
    const query = parseQuery(text);
    const places = [...this.exactMatches(text), ...this.matches(query, false)];
    if (places.length === 0) places.push(...this.matches(query, true));
    if (places.length === 0) places.push(...this.nearTown(query));
    const distinct = new Map(places.map((place) => [place.id, place]));
    return [...distinct.values()].slice(0, MAX_PLACES);
  }

  private exactMatches(text: string): Place[] {
    const places = (this.townsByName.get(fold(text)) ?? []).map(
      ({ place }) => place,
    );
    const stop = findStop(this.region, { code: text.trim() });
    // A code without a digit is more likely the start of a name.
    if (stop !== NONE && /\d/.test(text))
      places.push(describeStop(this.region, stop));
    return places;
  }

  /** The "aeropuerto bilbao" is in Loiu. Where no towns are known, any last or first word may be one. */
  private nearTown(query: PlaceQuery): Place[] {
    const { terms } = query;
    if (terms.length < 2) return [];
    return [terms.length - 1, 0].flatMap((at) => {
      const others = (): Place[] =>
        this.matches(withOptionalWord(query, at), false);
      if (this.region.towns.size === 0) return others();
      const [town] = this.towns
        .search([terms[at]], { limit: 1, typos: false })
        .flat();
      return town
        ? others().filter(
            (place) => metresBetween(place, town.place) <= OUTSKIRTS_METRES,
          )
        : [];
    });
  }

  private matches(query: PlaceQuery, typos: boolean): Place[] {
    const best = <T>(index: WordIndex<T>, limit: number): T[] =>
      index.search(query.terms, { limit, typos }).flat().slice(0, limit);
    const towns = best(this.towns, MAX_TOWNS);
    const addresses = this.addresses.search(query, MAX_PLACES, typos);
    const room =
      MAX_PLACES - towns.length - Math.min(addresses.length, ADDRESS_ROOM);
    return [
      ...towns.map(({ place }) => place),
      ...best(this.stops, room).map((stop) => describeStop(this.region, stop)),
      ...addresses,
    ];
  }
}
