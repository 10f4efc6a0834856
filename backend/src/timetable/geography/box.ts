import type { Coordinates } from '@badator/contract';

import { metresBetween } from '../../common/geo.js';

export type Box = [west: number, south: number, east: number, north: number];

export const boxOf = (points: readonly Coordinates[]): Box => {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
};

export const sizeOf = ([west, south, east, north]: Box): number =>
  (east - west) * (north - south);

export const metresOutside = (
  [west, south, east, north]: Box,
  point: Coordinates,
): number =>
  metresBetween(point, {
    lat: Math.min(Math.max(point.lat, south), north),
    lon: Math.min(Math.max(point.lon, west), east),
  });

/** The middles of the cells of a square grid laid over the box. */
export const gridOver = (
  [west, south, east, north]: Box,
  side: number,
): Coordinates[] =>
  Array.from({ length: side * side }, (_, cell) => ({
    lat: south + ((Math.floor(cell / side) + 0.5) / side) * (north - south),
    lon: west + (((cell % side) + 0.5) / side) * (east - west),
  }));
