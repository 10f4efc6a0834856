import { isoDate, type Place } from '@badator/contract';

import type { Region, Timetable } from '../timetable/timetable.types.js';

/** Lists of things to look at, by their headings. */
type Findings = Record<string, string[]>;

const describeDates = (
  { firstDay, lastDay }: Timetable,
  today: number,
): string => {
  const dates = `${isoDate(firstDay)} to ${isoDate(lastDay)}`;
  if (lastDay < today) return `${dates} (it has run out)`;
  if (firstDay > today) return `${dates} (it has not begun)`;
  return `${dates} (days left: ${lastDay - today})`;
};

const total = (lists: (readonly unknown[])[]): number =>
  lists.reduce((sum, { length }) => sum + length, 0);

export const summaryOf = (
  { timetable, towns, streets }: Region,
  today: number,
): string[] =>
  Object.entries({
    Timetable: describeDates(timetable, today),
    'Time zone': timetable.zone.name,
    Lines: timetable.lines.length,
    Stops: timetable.stops.length,
    'Stop codes': `from ${timetable.stopCodeField}`,
    Trips: timetable.tripsById.size,
    'Stop times': total(
      Array.from(timetable.tripsById.values(), ([trip]) => trip.directions),
    ),
    Towns: towns.size,
    Streets: streets.length,
    Addresses: total(streets.map(({ numbers }) => numbers)),
  }).map(([name, value]) => `${`${name}:`.padEnd(12)}${value}`);

const nameStop = ({ id, label }: Place): string => `${id} ${label}`;

export const findingsIn = ({
  timetable,
  towns,
  stopPlaces,
  report,
}: Region): Findings => ({
  'Problems in the data': report.describe(),
  'Stops with no town': stopPlaces.filter(({ town }) => !town).map(nameStop),
  'Stops with no code of their own': stopPlaces
    .filter(({ code }) => !code)
    .map(nameStop),
  'Lines with no trip': timetable.lines
    .filter((_, line) => timetable.patternsOf[line].length === 0)
    .map(({ code, name }) => `${code} ${name}`),
  'Towns with no stop': [...towns.values()]
    .filter(({ stops }) => stops.length === 0)
    .map(({ place }) => place.label),
});

export const listFindings = (findings: Findings, limit: number): string[] =>
  Object.entries(findings).flatMap(([heading, items]) => {
    const listed = items.slice(0, limit);
    if (items.length > limit) {
      listed.push(`… and ${items.length - limit} more (--all lists them)`);
    }
    return [
      '',
      `${heading}: ${items.length}`,
      ...listed.map((item) => `  ${item}`),
    ];
  });
