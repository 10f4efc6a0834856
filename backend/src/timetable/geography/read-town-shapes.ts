import type { Coordinates } from '@badator/contract';
import type { Feature, Geometry, Polygon } from 'geojson';

import type { DataFile } from '../../common/csv.js';
import { metresBetween } from '../../common/geo.js';
import { forEachPaced } from '../../common/pacer.js';
import { addTo } from '../collections.js';
import type { LoadReport } from '../load-report.js';
import { tidy } from '../values.js';
import { fold } from '../words.js';
import { boxOf, metresOutside, type Box } from './box.js';
import { isPosition, pathsOf, pointOf, readFeatures } from './geojson.js';

const NAME_KEYS = ['name', 'name:es', 'name:eu', 'name:en'];
/** A town's centre, and its exclaves, are no further than this from the rest of it. */
const TOWN_REACH_METRES = 20_000;

export interface Area extends Polygon {
  bbox: Box;
}

/** A town as its file draws it. */
export interface TownShape {
  /** The first is the one shown. */
  names: string[];
  /** None for a town that is only a point. */
  areas: Area[];
  /** The point, or a corner of the border. */
  anchor: Coordinates;
  centre?: Coordinates;
}

const areasOf = (geometry: Geometry): Area[] => {
  const polygons =
    geometry.type === 'Polygon'
      ? [geometry.coordinates]
      : geometry.type === 'MultiPolygon'
        ? geometry.coordinates
        : [];
  return polygons.map((rings) => ({
    type: 'Polygon',
    // Closes a ring that was left open; closing one twice does no harm.
    coordinates: rings.map((ring) => [...ring, ring[0]]),
    bbox: boxOf(rings[0].map(pointOf)),
  }));
};

const isWithinReach = (town: TownShape, point: Coordinates): boolean =>
  [boxOf([town.anchor]), ...town.areas.map(({ bbox }) => bbox)].some(
    (box) => metresOutside(box, point) <= TOWN_REACH_METRES,
  );

const shapeOf = (
  { geometry, properties }: Partial<Feature>,
  note: (cause: string, name?: string) => undefined,
): TownShape | undefined => {
  const values = new Map<string, unknown>(
    Object.entries(properties ?? {}).map(([key, value]) => [
      key.toLowerCase(),
      value,
    ]),
  );
  const names = NAME_KEYS.map((key) => values.get(key))
    .map((name) => (typeof name === 'string' ? tidy(name) : ''))
    .filter(Boolean);
  if (names.length === 0) return note('town skipped: it has no name');

  const [path] = pathsOf(geometry);
  if (!geometry || !path || geometry.type.endsWith('LineString')) {
    return note(
      'town skipped: it is no polygon or point in longitude and latitude',
      names[0],
    );
  }
  const town = { names, areas: areasOf(geometry), anchor: pointOf(path[0]) };
  const centre = values.get('centre') ?? values.get('center');
  if (isPosition(centre) && isWithinReach(town, pointOf(centre))) {
    return { ...town, centre: pointOf(centre) };
  }
  if (centre != null) {
    note(
      'centre ignored: it is no [longitude, latitude] near the town',
      names[0],
    );
  }
  return town;
};

/** A border in several pieces, or a border and a point, are one town. Two points are two. */
const isPartOf = (part: TownShape, town: TownShape): boolean =>
  part.areas.length + town.areas.length > 0 &&
  !(
    part.centre &&
    town.centre &&
    metresBetween(part.centre, town.centre) > 0
  ) &&
  (isWithinReach(town, part.anchor) || isWithinReach(part, town.anchor));

export const readTownShapes = async (
  file: DataFile | undefined,
  report: LoadReport,
): Promise<TownShape[]> => {
  if (!file) return [];
  const byName = new Map<string, TownShape[]>();
  await forEachPaced(await readFeatures(file), (feature, index) => {
    const part = shapeOf(feature, (cause, name = `feature ${index + 1}`) => {
      report.add({ file: file.name }, cause, name);
    });
    if (!part) return;
    const key = fold(part.names[0]);
    const town = byName.get(key)?.find((other) => isPartOf(part, other));
    if (!town) return addTo(byName, key, part);
    town.names.push(...part.names);
    town.areas.push(...part.areas);
    town.centre ??= part.centre;
  });
  report.checkKept(file.name, byName.size);
  return [...byName.values()].flat();
};
