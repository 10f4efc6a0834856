import type { Place } from '@badator/contract';

import { InputError } from '../../common/errors.js';
import { NameIndex } from '../../notices/name-index.js';
import {
  describeStop,
  findStop,
  linesAt,
} from '../../timetable/stop-lookup.js';
import { NONE, type Region } from '../../timetable/timetable.types.js';
import { fold } from '../../timetable/words.js';

export interface StopChoice {
  codes: string[];
  towns: string[];
  lines: string[];
}

const collator = new Intl.Collator('es', { numeric: true });

const stopWithCode = (region: Region, code: string): number => {
  const stop = findStop(region, { code });
  if (stop === NONE) throw new InputError(`No stop has the code "${code}".`);
  return stop;
};

const stopsOfTown = (region: Region, name: string): number[] => {
  const towns = [...region.towns.values()].filter(({ names }) =>
    names.some((known) => fold(known) === fold(name)),
  );
  if (towns.length === 0)
    throw new InputError(`TOWNS_FILE has no town "${name}".`);
  return towns.flatMap(({ stops }) => stops);
};

const stopsOfLine = (region: Region, name: string): number[] => {
  const { patterns, lines } = region.timetable;
  const ids = new NameIndex(lines).find(name, 'code');
  if (ids.length === 0)
    throw new InputError(`The timetable has no line "${name}".`);
  return patterns
    .filter(({ line }) => ids.includes(lines[line].id))
    .flatMap(({ stops }) => [...stops]);
};

/** The stops chosen, or all that a bus calls at, by town and name as a crew would visit them. */
export const chooseStops = (
  region: Region,
  { codes, towns, lines }: StopChoice,
): Place[] => {
  const stops =
    codes.length + towns.length + lines.length > 0
      ? [
          ...codes.map((code) => stopWithCode(region, code)),
          ...towns.flatMap((name) => stopsOfTown(region, name)),
          ...lines.flatMap((name) => stopsOfLine(region, name)),
        ]
      : [...region.timetable.stops.keys()].filter(
          (stop) => linesAt(region, stop).length > 0,
        );
  return [...new Set(stops)]
    .map((stop) => describeStop(region, stop))
    .sort(
      (a, b) =>
        collator.compare(a.town ?? '', b.town ?? '') ||
        collator.compare(a.label, b.label),
    );
};
