import type { Row } from './files.js';
import { moved, type TownPlan } from './layout.js';

export const HOUSES_PER_STREET = 20;

const HOUSE_METRES = 20;
const BLOCK_METRES = 90;

const featureCollection = (
  features: { properties: object; geometry: object }[],
): string =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  });

export const townsGeoJson = (towns: readonly TownPlan[]): string =>
  featureCollection(
    towns.map(({ name, otherNames, lat, lon }) => ({
      properties: {
        name,
        'name:es': otherNames?.es,
        'name:eu': otherNames?.eu,
      },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );

export const barrierGeoJson = (coordinates: number[][]): string =>
  featureCollection([
    { properties: {}, geometry: { type: 'LineString', coordinates } },
  ]);

/** Gives every town the same streets, side by side around its centre. */
export function* addressRows(
  towns: readonly TownPlan[],
  streets: readonly string[],
): Generator<Row> {
  for (const town of towns) {
    for (const [row, street] of streets.entries()) {
      for (let number = 1; number <= HOUSES_PER_STREET; number++) {
        const { lat, lon } = moved(town, [
          (number - HOUSES_PER_STREET / 2) * HOUSE_METRES,
          (row - streets.length / 2 - 0.5) * BLOCK_METRES,
        ]);
        yield {
          LON: lon,
          LAT: lat,
          NUMBER: number,
          STREET: street,
          CITY: town.name,
        };
      }
    }
  }
}
