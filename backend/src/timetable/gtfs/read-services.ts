import type { CsvRow } from '../../common/csv-row.js';
import { entryOf } from '../collections.js';
import { UNREADABLE, parseCount, parseDay } from '../values.js';
import { Service } from './calendar.js';
import type { Feed } from './feed.js';

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];
const [ADDED, REMOVED] = [1, 2];
const NO_DATE = 'is not a date like 20270328';

/** By `service_id`. */
export const readServices = async (
  feed: Feed,
): Promise<Map<string, Service>> => {
  const services = new Map<string, Service>();
  const serviceOf = (row: CsvRow): Service =>
    entryOf(services, row.get('service_id'), () => new Service());

  const periodColumns = ['service_id', ...WEEKDAYS, 'start_date', 'end_date'];
  await feed.read('calendar.txt', periodColumns, (row) => {
    const first = parseDay(row.get('start_date'));
    const last = parseDay(row.get('end_date'));
    const flags = WEEKDAYS.map((name) => parseCount(row.get(name)));
    const odd = flags.findIndex((flag) => flag === UNREADABLE || flag > 1);
    if (first < 0) return feed.skip(row, 'start_date', NO_DATE);
    if (last < 0) return feed.skip(row, 'end_date', NO_DATE);
    if (last < first) return feed.skip(row, 'end_date', 'is before start_date');
    if (odd >= 0) return feed.skip(row, WEEKDAYS[odd], 'is not 0 or 1');
    const weekdays = flags.map((flag) => flag === 1);
    serviceOf(row).addPeriod({ first, last, weekdays });
  });

  const dateColumns = ['service_id', 'date', 'exception_type'];
  await feed.read('calendar_dates.txt', dateColumns, (row) => {
    const day = parseDay(row.get('date'));
    const type = parseCount(row.get('exception_type'));
    if (day < 0) return feed.skip(row, 'date', NO_DATE);
    if (type !== ADDED && type !== REMOVED) {
      return feed.skip(row, 'exception_type', 'is not 1 or 2');
    }
    serviceOf(row).addException(day, type === ADDED);
  });
  return services;
};
