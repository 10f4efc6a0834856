import { withoutLeadingZeros } from '../timetable/stop-codes.js';
import { findStop } from '../timetable/stop-lookup.js';
import { NONE, type Region } from '../timetable/timetable.types.js';

/** The ids that a name typed by the owner stands for; none if it is unknown. */
export type Lookup = (region: Region, name: string) => string[];

const loosely = (name: string): string =>
  withoutLeadingZeros(name.toLowerCase().replace(/\s/g, ''));

/** An id comes before a code, and either before a loose match. Lines may share a code. */
export const linesNamed: Lookup = ({ timetable: { lines } }, name) =>
  [
    lines.filter(({ id }) => id === name),
    lines.filter(({ code }) => code === name),
    lines.filter(({ code }) => loosely(code) === loosely(name)),
    lines.filter(({ id }) => loosely(id) === loosely(name)),
  ]
    .find((found) => found.length > 0)
    ?.map(({ id }) => id) ?? [];

export const stopsNamed: Lookup = (region, name) => {
  const { stops } = region.timetable;
  const stop = [{ id: name }, { code: name }]
    .map((ref) => findStop(region, ref))
    .find((found) => found !== NONE);
  if (stop !== undefined) return [stops[stop].id];
  const wanted = loosely(name);
  const alike = stops.filter(({ id, code }) =>
    [id, code ?? id].map(loosely).includes(wanted),
  );
  return alike.length === 1 ? [alike[0].id] : [];
};
