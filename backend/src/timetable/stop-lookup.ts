import type { Line, Place, StopRef } from '@badator/contract';

import { entryOf } from './collections.js';
import { directionsOf } from './service-level.js';
import { withoutLeadingZeros } from './stop-codes.js';
import {
  NONE,
  PICKUP,
  type PatternCall,
  type Region,
} from './timetable.types.js';

const described = new WeakMap<Place, Place>();

/**
 * A stop's position, or NONE. A code matches exactly, then as the id of a stop
 * that has no code of its own, then without its leading zeros.
 */
export const findStop = ({ timetable }: Region, ref: StopRef): number => {
  const { stops, stopById, stopByCode } = timetable;
  if ('id' in ref) return stopById.get(ref.id) ?? NONE;

  const byId = stopById.get(ref.code);
  return (
    stopByCode.get(ref.code) ??
    (byId !== undefined && stops[byId].code === null ? byId : undefined) ??
    stopByCode.get(withoutLeadingZeros(ref.code)) ??
    NONE
  );
};

const callsOf = ({ timetable }: Region, stop: number): PatternCall[] =>
  timetable.stops[stop].platforms.flatMap(
    (platform) => timetable.callsAt[platform],
  );

/** The stop's Place, with where its buses head. */
export const describeStop = (region: Region, stop: number): Place =>
  entryOf(described, region.stopPlaces[stop], () => {
    const departures = callsOf(region, stop).filter(
      ({ pattern, position }) => pattern.access[position] & PICKUP,
    );
    const directions = directionsOf(region.timetable, departures);
    return { ...region.stopPlaces[stop], directions };
  });

/** The lines that pick up or set down at a stop, in the network's order. */
export const linesAt = (region: Region, stop: number): Line[] => {
  const lines = callsOf(region, stop)
    .filter(({ pattern, position }) => pattern.access[position] !== 0)
    .map(({ pattern }) => pattern.line);
  return [...new Set(lines)]
    .sort((a, b) => a - b)
    .map((line) => region.timetable.lines[line]);
};
