import { NONE, type Timetable, type TransferRule } from '../timetable.types.js';
import { BLANK, UNREADABLE, parseCount } from '../values.js';
import type { Feed } from './feed.js';

const MAX_TYPE = 5;

export const readTransfers = async (
  feed: Feed,
  {
    stopById,
    lineById,
    tripsById,
  }: Pick<Timetable, 'stopById' | 'lineById' | 'tripsById'>,
): Promise<TransferRule[]> => {
  const references = Object.entries({
    from_stop_id: stopById,
    to_stop_id: stopById,
    from_route_id: lineById,
    to_route_id: lineById,
    from_trip_id: tripsById,
    to_trip_id: tripsById,
  });
  const rules: TransferRule[] = [];
  await feed.read('transfers.txt', ['transfer_type'], (row) => {
    const type = parseCount(row.get('transfer_type') || '0');
    const minSeconds = parseCount(row.get('min_transfer_time'));
    if (type < 0 || type > MAX_TYPE) {
      return feed.skip(row, 'transfer_type', 'is not 0 to 5');
    }
    if (minSeconds === UNREADABLE) {
      return feed.skip(row, 'min_transfer_time', 'is not a whole number');
    }
    const named = references.filter(([column]) => row.get(column));
    const unknown = named.find(([column, ids]) => !ids.has(row.get(column)));
    if (unknown) return feed.skip(row, unknown[0], 'is unknown');
    if (named.length === 0) return feed.skip(row, 'from_stop_id', 'is empty');
    rules.push({
      fromStop: stopById.get(row.get('from_stop_id')) ?? NONE,
      toStop: stopById.get(row.get('to_stop_id')) ?? NONE,
      fromLine: lineById.get(row.get('from_route_id')) ?? NONE,
      toLine: lineById.get(row.get('to_route_id')) ?? NONE,
      fromTripId: row.get('from_trip_id'),
      toTripId: row.get('to_trip_id'),
      type,
      minSeconds: minSeconds === BLANK ? NONE : minSeconds,
    });
  });
  return rules;
};
