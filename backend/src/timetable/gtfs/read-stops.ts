import type { Coordinates } from '@badator/contract';

import { mapPaced } from '../../common/pacer.js';
import { positionsOf } from '../collections.js';
import { chooseCodeField, indexCodes, withoutOwnCode } from '../stop-codes.js';
import {
  NONE,
  type StopCodeField,
  type Timetable,
} from '../timetable.types.js';
import { UNREADABLE, coordinatesIn, parseCount, tidy } from '../values.js';
import type { Feed } from './feed.js';
import { readStopTranslations } from './read-translations.js';

/** Higher values of `location_type` are entrances, nodes and boarding areas. */
const STATION = 1;

type StopTable = Pick<
  Timetable,
  'stops' | 'stopById' | 'stopByCode' | 'stopCodeField'
>;

interface StopRow extends Coordinates {
  id: string;
  code: string;
  name: string;
  parentId: string;
  isStation: boolean;
}

const readStopRows = async (feed: Feed): Promise<StopRow[]> => {
  const rows = new Map<string, StopRow>();
  await feed.read('stops.txt', ['stop_id', 'stop_lat', 'stop_lon'], (row) => {
    const type = parseCount(row.get('location_type'));
    if (type > STATION) return;
    if (type === UNREADABLE) {
      return feed.skip(row, 'location_type', 'is not a number');
    }
    const id = feed.newId(row, 'stop_id', rows);
    if (!id) return;
    const point = coordinatesIn(row, 'stop_lat', 'stop_lon');
    if (!point) {
      const cause = 'row skipped: stop_lat and stop_lon are no place on Earth';
      return feed.report.add(row, cause, id);
    }
    rows.set(id, {
      id,
      code: row.get('stop_code'),
      name: tidy(row.get('stop_name')),
      lat: point.lat,
      lon: point.lon,
      parentId: type === STATION ? '' : row.get('parent_station'),
      isStation: type === STATION,
    });
  });
  return [...rows.values()];
};

export const readStops = async (
  feed: Feed,
  codeField?: StopCodeField,
): Promise<StopTable> => {
  const rows = await readStopRows(feed);
  const translationsOf = await readStopTranslations(feed);
  const stopById = positionsOf(rows.map(({ id }) => id));
  const stopCodeField =
    codeField ?? chooseCodeField(rows.map(({ code }) => code));
  const codes = rows.map((row) =>
    stopCodeField === 'stop_id' ? row.id : row.code,
  );
  const stopByCode = indexCodes(codes);

  const stationOf = ({ parentId }: StopRow): number => {
    const parent = stopById.get(parentId);
    if (parent !== undefined && rows[parent].isStation) return parent;
    if (parentId) {
      const cause = 'parent_station ignored: it is no station';
      feed.report.add({ file: 'stops.txt' }, cause, parentId);
    }
    return NONE;
  };

  const stops = await mapPaced(rows, (row, position) => {
    const code = codes[position];
    const parent = stationOf(row);
    const name = row.name || (parent !== NONE && rows[parent].name) || row.id;
    return {
      id: row.id,
      code: stopByCode.get(code) === position ? code : null,
      name: withoutOwnCode(name, code),
      otherNames: translationsOf(row.id, name).map((other) =>
        withoutOwnCode(other, code),
      ),
      lat: row.lat,
      lon: row.lon,
      parent,
      platforms: row.isStation ? [] : [position],
    };
  });
  stops.forEach(({ id, parent }, position) => {
    // Of the stops that share a code, this one is reached by it as its id.
    if (id === codes[position]) stopByCode.set(id, position);
    if (parent !== NONE) stops[parent].platforms.push(position);
  });
  return { stops, stopById, stopByCode, stopCodeField };
};
