import { InputError } from '../../common/errors.js';
import { entryOf } from '../collections.js';
import { NONE } from '../timetable.types.js';
import { parseCount, parseTime, tidy } from '../values.js';
import type { Feed } from './feed.js';

const MAX_FREQUENCY_RUNS = 2_000_000;

/** A row of trips.txt, with what the other files add to it. */
export interface TripRecord {
  id: string;
  fileLine: number;
  line: number;
  service: number;
  directionId: number;
  headsign: string;
  blockId: string;
  /** From frequencies.txt; null for a trip that runs once. */
  starts: Set<number> | null;
  /** The latest of its rows in the CallTable, or NONE. */
  lastRow: number;
  /** The `stop_sequence`, or NONE, of each row outside that table that may be its own. */
  straySequences: number[];
}

export interface TripTable {
  trips: Map<string, TripRecord>;
  /** Already reported, so their rows in other files need not be. */
  skippedIds: Set<string>;
}

const readFrequencies = async (feed: Feed, table: TripTable): Promise<void> => {
  let runs = 0;
  // Once a trip is named here its own times are only a template, even if the row is broken.
  const startsOf = (id: string): Set<number> | undefined => {
    const trip = table.trips.get(id);
    return trip && (trip.starts ??= new Set());
  };
  await feed.read(
    'frequencies.txt',
    ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    (row) => {
      const starts = startsOf(row.get('trip_id'));
      const first = parseTime(row.get('start_time'));
      const end = parseTime(row.get('end_time'));
      const headway = parseCount(row.get('headway_secs'));
      if (!starts) return feed.skip(row, 'trip_id', 'is not in trips.txt');
      if (first < 0) return feed.skip(row, 'start_time', 'is not a time');
      if (end <= first) {
        return feed.skip(row, 'end_time', 'is not a time after start_time');
      }
      if (headway < 1) return feed.skip(row, 'headway_secs', 'is not above 0');
      runs += (end - first) / headway;
      if (runs > MAX_FREQUENCY_RUNS) {
        throw new InputError(
          `${row.file} makes over ${MAX_FREQUENCY_RUNS} trips`,
        );
      }
      for (let start = first; start < end; start += headway) starts.add(start);
    },
    (row) => startsOf(row.get('trip_id')),
  );
};

export const readTrips = async (
  feed: Feed,
  lineById: ReadonlyMap<string, number>,
  serviceById: ReadonlyMap<string, number>,
): Promise<TripTable> => {
  const table: TripTable = { trips: new Map(), skippedIds: new Set() };
  const headsigns = new Map<string, string>();
  await feed.read(
    'trips.txt',
    ['route_id', 'service_id', 'trip_id'],
    (row) => {
      const id = feed.newId(row, 'trip_id', table.trips);
      if (!id) return;
      const line = lineById.get(row.get('route_id'));
      const service = serviceById.get(row.get('service_id'));
      if (line === undefined || service === undefined) {
        table.skippedIds.add(id);
        feed.report.danglingTrips++;
        return line === undefined
          ? feed.skip(row, 'route_id', 'is not in routes.txt')
          : feed.skip(row, 'service_id', 'is in no calendar');
      }
      const direction = parseCount(row.get('direction_id'));
      const headsign = row.get('trip_headsign');
      table.trips.set(id, {
        id,
        fileLine: row.line,
        line,
        service,
        directionId: direction === 0 || direction === 1 ? direction : NONE,
        headsign: entryOf(headsigns, headsign, () => tidy(headsign)),
        blockId: row.get('block_id'),
        starts: null,
        lastRow: NONE,
        straySequences: [],
      });
    },
    (row) => table.skippedIds.add(row.get('trip_id')),
  );
  await readFrequencies(feed, table);
  return table;
};
