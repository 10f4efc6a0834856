import { MAX_ID_LENGTH, type Place } from '@badator/contract';

import { mapPaced } from '../common/pacer.js';
import { leastBy } from '../timetable/collections.js';
import type { Street } from '../timetable/timetable.types.js';
import { searchWordsOf, type PlaceQuery } from './query.js';
import { WordIndex } from './word-index.js';

/** How many equally named streets are looked through for a house number. */
const MAX_STREETS_TRIED = 200;
const NO_NUMBER = -1;

interface NumberedStreet {
  street: Street;
  /** By address, the digits of its number. */
  values: number[];
  /** Those in the street's own name, as in "2 de Mayo". */
  nameValues: number[];
}

const valueOf = (number: string): number =>
  Number(/^\d{1,9}/.exec(number)?.[0] ?? NO_NUMBER);

const numberStreet = (street: Street): NumberedStreet => ({
  street,
  values: street.numbers.map(valueOf),
  nameValues: street.name.match(/\d+/g)?.map(valueOf) ?? [],
});

const placeOn = (street: Street, address?: number, number = ''): Place => {
  const lat = address === undefined ? street.lat : street.lats[address];
  const lon = address === undefined ? street.lon : street.lons[address];
  const label = `${street.name} ${number}`.trim();
  return {
    id: `address:${lat},${lon}:${label}`.slice(0, MAX_ID_LENGTH),
    label,
    kind: 'address',
    lat,
    lon,
    town: street.town?.place.label ?? (street.city || undefined),
  };
};

/** The first of the query's numbers that the street's name does not account for. */
const houseNumberFor = (
  { nameValues }: NumberedStreet,
  numbers: readonly string[],
): string | undefined => {
  const unused = [...nameValues];
  return numbers.find((number) => {
    const at = unused.indexOf(valueOf(number));
    if (at >= 0) unused.splice(at, 1);
    return at < 0;
  });
};

/** A number that the file lacks is not made up: it gives the street, at its nearest number. */
const placeFor = (
  { street, values }: NumberedStreet,
  number?: string,
): Place => {
  if (number === undefined) return placeOn(street);
  const wanted = valueOf(number);
  const nearest =
    leastBy(values.keys(), (at) => {
      if (values[at] === NO_NUMBER) return Infinity;
      if (values[at] !== wanted) return Math.abs(values[at] - wanted);
      return searchWordsOf(street.numbers[at]).join('') === number ? -1 : 0;
    }) ?? 0;
  return placeOn(
    street,
    nearest,
    values[nearest] === wanted ? street.numbers[nearest] : '',
  );
};

/** Finds the street by its words, and only then the number along it. */
export class AddressSearch {
  private constructor(private readonly index: WordIndex<NumberedStreet>) {}

  static async of(streets: readonly Street[]): Promise<AddressSearch> {
    const numbered = await mapPaced(streets, numberStreet);
    numbered.sort((a, b) => b.values.length - a.values.length);
    const index = await WordIndex.of(numbered, ({ street }) => ({
      names: [street.name],
      setting: [street.city, ...(street.town?.names ?? [])],
    }));
    return new AddressSearch(index);
  }

  search(
    { streetTerms, numbers }: PlaceQuery,
    limit: number,
    typos: boolean,
  ): Place[] {
    const lacksNumber = (street: NumberedStreet): boolean => {
      const number = houseNumberFor(street, numbers);
      return number !== undefined && !street.values.includes(valueOf(number));
    };
    const tried = numbers.length > 0 ? MAX_STREETS_TRIED : limit;
    const found: NumberedStreet[] = [];
    for (const equals of this.index.search(streetTerms, {
      limit: tried,
      typos,
      byName: true,
    })) {
      if (found.length >= limit) break;
      const lacking = new Set(equals.filter(lacksNumber));
      found.push(
        ...equals.filter((street) => !lacking.has(street)),
        ...lacking,
      );
    }
    return found
      .slice(0, limit)
      .map((street) => placeFor(street, houseNumberFor(street, numbers)));
  }
}
