import type { CsvRow } from '../../common/csv-row.js';
import type { DataFile } from '../../common/csv.js';
import { mapPaced } from '../../common/pacer.js';
import { entryOf, leastBy } from '../collections.js';
import type { LoadReport } from '../load-report.js';
import { readRows } from '../read-rows.js';
import type { Street } from '../timetable.types.js';
import { coordinatesIn, tidy } from '../values.js';
import { fold } from '../words.js';
import { metresOutside, type Box } from './box.js';
import type { Towns } from './towns.js';

const MAX_METRES_AWAY = 100_000;
/** What a spreadsheet adds to a whole number. */
const NO_FRACTION = /(?<=\d)[.,]00?$/;

interface StreetRows {
  name: string;
  city: string;
  numbers: string[];
  lats: number[];
  lons: number[];
}

const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

const locate = (
  { name, city, numbers, lats, lons }: StreetRows,
  towns: Towns,
): Street => {
  const [midLat, midLon] = [mean(lats), mean(lons)];
  const middle =
    leastBy(lats.keys(), (at) =>
      Math.hypot(lats[at] - midLat, lons[at] - midLon),
    ) ?? 0;
  const [lat, lon] = [lats[middle], lons[middle]];
  const town = towns.at({ lat, lon });
  return { name, city, town, lat, lon, numbers, lats, lons };
};

export const readStreets = async (
  file: DataFile | undefined,
  network: Box,
  towns: Towns,
  report: LoadReport,
): Promise<Street[]> => {
  if (!file) return [];
  const streets = new Map<string, StreetRows>();
  // Names and numbers repeat many times: each is tidied, folded and kept once.
  const texts = new Map<string, { shown: string; key: string }>();
  const textIn = (
    row: CsvRow,
    column: string,
  ): { shown: string; key: string } => {
    const text = row.get(column);
    return entryOf(texts, text, () => ({ shown: tidy(text), key: fold(text) }));
  };

  await readRows(file, ['lon', 'lat', 'street'], report, (row) => {
    const name = textIn(row, 'street');
    const city = textIn(row, 'city');
    const point = coordinatesIn(row, 'lat', 'lon');
    if (!point) {
      const cause =
        'row skipped: LON and LAT are not degrees like -2.935 and 43.263';
      return report.add(
        row,
        cause,
        `${row.get('lon')} ${row.get('lat')}`.trim(),
      );
    }
    if (metresOutside(network, point) > MAX_METRES_AWAY) {
      const cause =
        'row skipped: it is far from every stop (are LON and LAT swapped?)';
      return report.add(row, cause, name.shown);
    }
    if (!name.key) return report.add(row, 'row skipped: STREET is empty');

    const where = city.key || towns.at(point)?.place.id;
    const street = entryOf(streets, `${name.key},${where}`, () => ({
      name: name.shown,
      city: city.shown,
      numbers: [],
      lats: [],
      lons: [],
    }));
    street.numbers.push(textIn(row, 'number').shown.replace(NO_FRACTION, ''));
    street.lats.push(point.lat);
    street.lons.push(point.lon);
  });
  report.checkKept(file.name, streets.size);
  return mapPaced(streets.values(), (street) => locate(street, towns));
};
