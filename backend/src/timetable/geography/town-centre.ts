import type { Coordinates } from '@badator/contract';

import { metresBetween } from '../../common/geo.js';
import { mapPaced } from '../../common/pacer.js';
import { leastBy } from '../collections.js';
import type { Timetable } from '../timetable.types.js';
import { gridOver, sizeOf } from './box.js';
import type { TownShape } from './read-town-shapes.js';
import { holds } from './town-map.js';

const NEIGHBOURHOOD_METRES = 500;
const GRID_SIDE = 16;

/** The town's stop with the most of the town's calls around it; among equals, the busier. */
const busiestStop = async (
  { stops, stopIndex, callsAt, callCounts }: Timetable,
  townStops: readonly number[],
): Promise<Coordinates | undefined> => {
  const served = new Set(
    townStops
      .filter((stop) => callsAt[stop].length > 0)
      .sort((a, b) => callCounts[b] - callCounts[a]),
  );
  const candidates = await mapPaced(served, (stop) => ({
    stop: stops[stop],
    calls: stopIndex
      .within(stops[stop], NEIGHBOURHOOD_METRES)
      .reduce(
        (sum, near) => sum + (served.has(near) ? callCounts[near] : 0),
        0,
      ),
  }));
  return leastBy(candidates, ({ calls }) => -calls)?.stop;
};

/** For a town with no bus: the part of it nearest to one, since its middle may be a mountain. */
const nearestToBus = (
  { stops, callsAt }: Timetable,
  { areas }: TownShape,
): Coordinates | undefined => {
  const area = leastBy(areas, ({ bbox }) => -sizeOf(bbox));
  if (!area) return undefined;
  const served = stops.filter((_, stop) => callsAt[stop].length > 0);
  const [middle] = gridOver(area.bbox, 1);
  const stop = leastBy(served, (each) => metresBetween(each, middle)) ?? middle;
  return leastBy(
    gridOver(area.bbox, GRID_SIDE).filter((point) => holds(area, point)),
    (point) => metresBetween(point, stop),
  );
};

export const centreOf = async (
  timetable: Timetable,
  town: TownShape,
  townStops: readonly number[],
): Promise<Coordinates> =>
  town.centre ??
  (await busiestStop(timetable, townStops)) ??
  nearestToBus(timetable, town) ??
  town.anchor;
