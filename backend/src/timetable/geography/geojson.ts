import { buffer } from 'node:stream/consumers';

import type { Coordinates } from '@badator/contract';
import type { Feature, GeoJSON, Geometry, Position } from 'geojson';

import type { DataFile } from '../../common/csv.js';
import { InputError, reasonOf } from '../../common/errors.js';
import { decodeText } from '../../common/text.js';

export const pointOf = ([lon, lat]: Position): Coordinates => ({ lat, lon });

export const isPosition = (value: unknown): value is Position =>
  Array.isArray(value) &&
  value.length >= 2 &&
  value.every((part) => typeof part === 'number') &&
  Math.abs(value[0]) <= 180 &&
  Math.abs(value[1]) <= 90;

const NESTING = new Map([
  ['Point', 0],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

const holdsPositions = (value: unknown, depth: number): boolean =>
  depth === 0
    ? isPosition(value)
    : Array.isArray(value) &&
      value.length > 0 &&
      value.every((part) => holdsPositions(part, depth - 1));

/** A geometry's lines and rings; none when it is malformed or not in degrees. */
export const pathsOf = (geometry?: Geometry | null): Position[][] => {
  const depth = NESTING.get(geometry?.type ?? '');
  if (!geometry || depth === undefined || !('coordinates' in geometry))
    return [];
  return holdsPositions(geometry.coordinates, depth)
    ? ([[geometry.coordinates]].flat(depth) as Position[][])
    : [];
};

const parseJson = (text: string, name: string): GeoJSON | null => {
  try {
    return JSON.parse(text) as GeoJSON | null;
  } catch (error) {
    const reason = reasonOf(error);
    const position = /at position (\d+)/.exec(reason)?.[1];
    const line = position && text.slice(0, Number(position)).split('\n').length;
    const where = line ? `${name} line ${line}` : name;
    throw new InputError(`${where}: not valid JSON. ${reason}`);
  }
};

export const readFeatures = async (
  file: DataFile,
): Promise<Partial<Feature>[]> => {
  const json = parseJson(
    decodeText(await buffer(file.open()), file.name),
    file.name,
  );
  if (json?.type === 'Feature') return [json];
  if (json?.type === 'FeatureCollection' && Array.isArray(json.features)) {
    return json.features.map((feature) => ({ ...feature }));
  }
  throw new InputError(`${file.name} is not a GeoJSON FeatureCollection`);
};
