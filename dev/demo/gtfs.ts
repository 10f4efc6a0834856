import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { Zone } from '@badator/backend/timetable/zone';
import { DAY_MS, isoDate } from '@badator/contract';

import { writeCsv, type Row } from './files.js';
import { lineId, type Network, type Trip } from './layout.js';

export const ZONE = new Zone('Europe/Madrid');

const DAYS_BEFORE = 7;
const DAYS_AFTER = 90;
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'];
const BUS = 3;

export const gtfsDate = (day: number): string =>
  isoDate(day).replaceAll('-', '');

const gtfsTime = (seconds: number): string =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

export const isWeekend = (day: number): boolean =>
  [0, 6].includes(new Date(day * DAY_MS).getUTCDay());

export const runsOn = ({ weekdaysOnly }: Trip, day: number): boolean =>
  !weekdaysOnly || !isWeekend(day);

const serviceId = (weekdaysOnly: boolean): string =>
  weekdaysOnly ? 'weekdays' : 'daily';

const calendar = (today: number): Row[] =>
  [false, true].map((weekdaysOnly) => ({
    service_id: serviceId(weekdaysOnly),
    ...Object.fromEntries(WEEKDAYS.map((day) => [day, 1])),
    saturday: Number(!weekdaysOnly),
    sunday: Number(!weekdaysOnly),
    start_date: gtfsDate(today - DAYS_BEFORE),
    end_date: gtfsDate(today + DAYS_AFTER),
  }));

const headsign = ({ calls, line }: Trip): string => {
  const last = calls[calls.length - 1].stop;
  return last === calls[0].stop ? line.name : last.town;
};

function* stopTimes(trips: Trip[]): Generator<Row> {
  for (const trip of trips) {
    for (const [index, { stop, after }] of trip.calls.entries()) {
      const time = gtfsTime(trip.start + after);
      yield {
        trip_id: trip.id,
        arrival_time: time,
        departure_time: time,
        stop_id: stop.id,
        stop_sequence: index + 1,
      };
    }
  }
}

const tables = (
  { stops, lines, trips }: Network,
  today: number,
): Record<string, Iterable<Row>> => ({
  agency: [
    {
      agency_name: 'Badator demo',
      agency_url: 'https://example.org',
      agency_timezone: ZONE.name,
    },
  ],
  calendar: calendar(today),
  stops: stops.map((stop) => ({
    stop_id: stop.id,
    stop_code: stop.code,
    stop_name: stop.name,
    stop_lat: stop.lat,
    stop_lon: stop.lon,
  })),
  routes: lines.map((line) => ({
    route_id: lineId(line),
    route_short_name: line.code,
    route_long_name: line.name,
    route_type: BUS,
    route_color: line.colour,
    route_text_color: 'FFFFFF',
  })),
  trips: trips.map((trip) => ({
    route_id: lineId(trip.line),
    service_id: serviceId(trip.weekdaysOnly),
    trip_id: trip.id,
    trip_headsign: headsign(trip),
    direction_id: trip.directionId,
  })),
  stop_times: stopTimes(trips),
});

/** Writes a GTFS folder whose calendar lies around `today`. */
export const writeGtfs = async (
  folder: string,
  network: Network,
  today: number,
): Promise<void> => {
  await mkdir(folder, { recursive: true });
  for (const [name, rows] of Object.entries(tables(network, today))) {
    await writeCsv(join(folder, `${name}.txt`), rows);
  }
};
