import type { Place } from '@badator/contract';

import { ApiError } from '../common/api-error.js';
import { metresBetween } from '../common/geo.js';
import {
  DROP_OFF,
  PICKUP,
  type Pattern,
  type PatternCall,
  type Region,
  type Town,
} from '../timetable/timetable.types.js';
import { STOP_WALK_METRES, stopsOnFoot, type NearbyStop } from './walking.js';

/** From an address: the first of these distances that has a stop. */
const POINT_WALK_METRES = [1000, 3000];
const MAIN_STOP_METRES = 1500;

export type Side = 'from' | 'to';

/** One end of a journey, as the stops that stand for it. */
export interface End {
  place: Place;
  stops: readonly NearbyStop[];
  /** Those that are the end itself: the stop that the rider chose, or a town's main stops. */
  own: readonly number[];
}

const unknown = (side: Side): ApiError =>
  new ApiError(
    'place_not_found',
    'The timetable has no such stop or town.',
    side,
  );

const stopEnd = (region: Region, { id }: Place, side: Side): End => {
  const stop = region.timetable.stopById.get(id);
  if (stop === undefined) throw unknown(side);
  const place = region.stopPlaces[stop];
  const own = region.timetable.stops[stop].platforms;
  const others = stopsOnFoot(region, place, STOP_WALK_METRES).filter(
    (near) => !own.includes(near.stop),
  );
  return { place, own, stops: [...withoutWalk(own), ...others] };
};

const withoutWalk = (stops: readonly number[]): NearbyStop[] =>
  stops.map((stop) => ({ stop, metres: 0 }));

const pointEnd = (region: Region, place: Place, side: Side): End => {
  for (const metres of POINT_WALK_METRES) {
    const stops = stopsOnFoot(region, place, metres);
    if (stops.length > 0) return { place, stops, own: [] };
  }
  throw new ApiError('no_stop_nearby', 'There is no stop within 3 km.', side);
};

/**
 * A call where the feed bars riders does not count, so that the line's next best
 * does. A terminus always counts: the stop before it is no better a way out of town.
 */
const serves = ({ pattern, position }: PatternCall, side: Side): boolean =>
  side === 'from'
    ? (pattern.access[position] & PICKUP) !== 0 ||
      position === pattern.stops.length - 1
    : (pattern.access[position] & DROP_OFF) !== 0 || position === 0;

/** For each pattern, its call in the town that is nearest the centre. */
const mainStops = ({ timetable }: Region, town: Town, side: Side): number[] => {
  const nearest = new Map<Pattern, NearbyStop>();
  for (const stop of town.stops) {
    const metres = metresBetween(town.place, timetable.stops[stop]);
    if (metres > MAIN_STOP_METRES) continue;
    for (const call of timetable.callsAt[stop]) {
      const best = nearest.get(call.pattern)?.metres ?? Infinity;
      if (metres < best && serves(call, side))
        nearest.set(call.pattern, { stop, metres });
    }
  }
  return [...new Set([...nearest.values()].map(({ stop }) => stop))];
};

const holds = (region: Region, town: Town, other: Place): boolean => {
  if (other.kind === 'town') return false;
  if (other.kind !== 'stop') return region.townAt(other) === town;
  const stop = region.timetable.stopById.get(other.id);
  return stop !== undefined && town.stops.includes(stop);
};

const townEnd = (
  region: Region,
  { id }: Place,
  other: Place,
  side: Side,
): End => {
  const town = region.towns.get(id);
  if (!town) throw unknown(side);
  const own = holds(region, town, other) ? [] : mainStops(region, town, side);
  return own.length > 0
    ? { place: town.place, own, stops: withoutWalk(own) }
    : pointEnd(region, town.place, side);
};

/** Stops and towns are looked up by id, so that a saved place with an old position still works. */
export const resolveEnd = (
  region: Region,
  place: Place,
  other: Place,
  side: Side,
): End => {
  if (place.kind === 'stop') return stopEnd(region, place, side);
  if (place.kind === 'town') return townEnd(region, place, other, side);
  return pointEnd(region, place, side);
};

export const withoutNeighbours = (end: End): End => ({
  ...end,
  stops: withoutWalk(end.own),
});
