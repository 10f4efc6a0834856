import { Tally } from './collections.js';
import type { Pattern, PatternCall, Timetable } from './timetable.types.js';

type Weights = Pick<Timetable, 'serviceDays'>;

/** So that a daily bus counts for more than three on a feast day. */
export const runsPerYear = (
  { serviceDays }: Weights,
  { trips }: Pattern,
): number => trips.reduce((sum, { service }) => sum + serviceDays[service], 0);

/** Where the buses that make these calls are heading, most frequent first. */
export const directionsOf = (
  { serviceDays }: Weights,
  calls: readonly PatternCall[],
): string[] => {
  const tally = new Tally<string>();
  for (const { pattern, position } of calls) {
    for (const { directions, service } of pattern.trips) {
      tally.add(directions[position], serviceDays[service]);
    }
  }
  return tally.heaviestFirst();
};
