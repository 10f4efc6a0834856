import type { Coordinates } from '@badator/contract';

import { metresBetween } from '../common/geo.js';
import type { Region } from '../timetable/timetable.types.js';

/** Streets are this much longer than the straight line. */
export const DETOUR = 1.3;
const METRES_PER_SECOND = 1.2;

/** How far a rider walks between two stops. */
export const STOP_WALK_METRES = 600;

export const walkSeconds = (metres: number): number =>
  Math.ceil((metres * DETOUR) / METRES_PER_SECOND);

/** Stops this close, as on two sides of a road, are one place to a rider. */
export const SAME_PLACE_METRES = 100;

export interface NearbyStop {
  stop: number;
  metres: number;
}

/** The stops with buses within `metres` of `point`, and not behind a barrier. */
export const stopsOnFoot = (
  { timetable, barriers }: Region,
  point: Coordinates,
  metres: number,
): NearbyStop[] =>
  timetable.stopIndex
    .within(point, metres)
    .filter(
      (stop) =>
        timetable.callsAt[stop].length > 0 &&
        !barriers.separate(point, timetable.stops[stop]),
    )
    .map((stop) => ({
      stop,
      metres: metresBetween(point, timetable.stops[stop]),
    }));
