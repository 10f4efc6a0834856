import { mkdtempSync, rmSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

import { buildRegion } from '../../backend/src/timetable/build-region.js';
import type {
  Region,
  StopCodeField,
} from '../../backend/src/timetable/timetable.types.js';

/** GTFS columns by their own names. */
type Row = Record<string, string | number | undefined>;
/** Metres east and north of the origin. */
type Offset = [east: number, north: number];

interface TripOptions {
  /** `T1`, `T2`, … by default. */
  id?: string;
  /** `L1` by default. A line is made when it is first named. */
  line?: string;
  /** Weekdays and dates, as `'mon tue'` or `'2027-03-28'`; `'-2027-01-06'` takes a day away. Daily by default. */
  days?: string;
  headsign?: string;
  direction?: 0 | 1;
  block?: string;
  /** Stop ids. */
  noPickup?: string[];
  noDropOff?: string[];
  /** Further stop_times.txt columns, by call. */
  calls?: Row[];
}

interface TownOptions {
  /** Opposite corners of its border. */
  box?: [Offset, Offset];
  /** For a town with no border. */
  point?: Offset;
  centre?: Offset;
  names?: { es?: string; eu?: string; en?: string };
}

const ORIGIN = { lat: 43.25, lon: -2.9 };
const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];
const SIDE_FILES = {
  TOWNS_FILE: 'towns.geojson',
  ADDRESSES_FILE: 'addresses.csv',
  BARRIERS_FILE: 'barriers.geojson',
};

/** The coordinates of a point so many metres from the origin. */
export const at = (east: number, north = 0) => ({
  lat: ORIGIN.lat + north / METRES_PER_DEGREE,
  lon:
    ORIGIN.lon +
    east / (METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
});

const position = (offset: Offset) => [at(...offset).lon, at(...offset).lat];

const withSeconds = (time: string) =>
  /^\d+:\d+$/.test(time) ? `${time}:00` : time;

const toCsv = (rows: Row[]) =>
  stringify(rows, {
    header: true,
    columns: [...new Set(rows.flatMap(Object.keys))],
  });

/**
 * Writes a network the way a timetable reads:
 *
 *     new FeedBuilder()
 *       .stop('A', 0).stop('B', 3000).stop('C', 6000, 200)
 *       .trip('A 08:00, B 08:10-08:12, C 08:20', { line: 'X', days: 'mon' })
 *
 * `08:10-08:12` is an arrival and a departure, and a stop with no time is blank.
 * A stop that was never placed is put out of walking reach of all others.
 */
export class FeedBuilder {
  private readonly tables = new Map<string, Row[]>();
  private readonly features = new Map<string, object[]>();
  private readonly edits: [string, (text: string) => string | Buffer | null][] =
    [];
  private readonly stops = new Map<string, Row>();
  private readonly lines = new Map<string, Row>();
  private readonly services = new Set<string>();
  private readonly period: Row;
  private tripCount = 0;

  constructor({
    timeZone = 'Europe/Madrid',
    from = '2020-01-01',
    to = '2099-12-31',
  } = {}) {
    this.period = {
      start_date: from.replaceAll('-', ''),
      end_date: to.replaceAll('-', ''),
    };
    this.row('agency.txt', {
      agency_name: 'Test buses',
      agency_url: 'https://example.org',
      agency_timezone: timeZone,
    });
  }

  /** Its name is its id, unless `columns` has a `stop_name`. */
  stop(id: string, east: number, north = 0, columns: Row = {}) {
    const { lat, lon } = at(east, north);
    this.stops.set(id, {
      stop_id: id,
      stop_name: id,
      stop_lat: lat,
      stop_lon: lon,
      ...columns,
    });
    return this;
  }

  line(id: string, columns: Row = {}) {
    this.lines.set(id, {
      route_id: id,
      route_short_name: id,
      route_long_name: `Line ${id}`,
      route_type: 3,
      ...columns,
    });
    return this;
  }

  trip(calls: string, options: TripOptions = {}) {
    this.tripCount++;
    const { id = `T${this.tripCount}`, line = 'L1', days = '' } = options;
    if (!this.lines.has(line)) this.line(line);
    this.row('trips.txt', {
      route_id: line,
      service_id: this.service(days),
      trip_id: id,
      trip_headsign: options.headsign,
      direction_id: options.direction,
      block_id: options.block,
    });
    calls.split(',').forEach((call, index) => {
      const [stop, times = ''] = call.trim().split(/\s+/);
      const [arrival, departure = arrival] = times.split('-').map(withSeconds);
      if (!this.stops.has(stop))
        this.stop(stop, this.stops.size * 10_000, -50_000);
      this.row('stop_times.txt', {
        trip_id: id,
        arrival_time: arrival,
        departure_time: departure,
        stop_id: stop,
        stop_sequence: index + 1,
        pickup_type: options.noPickup?.includes(stop) ? 1 : 0,
        drop_off_type: options.noDropOff?.includes(stop) ? 1 : 0,
        ...options.calls?.[index],
      });
    });
    return this;
  }

  /** `columns` may add `min_transfer_time`, `from_route_id`, `to_trip_id` and so on. */
  transfer(from: string, to: string, type: number, columns: Row = {}) {
    return this.row('transfers.txt', {
      from_stop_id: from,
      to_stop_id: to,
      transfer_type: type,
      ...columns,
    });
  }

  town(name: string, { box, point = [0, 0], centre, names = {} }: TownOptions) {
    const properties = {
      name,
      centre: centre && position(centre),
      ...Object.fromEntries(
        Object.entries(names).map(([language, text]) => [
          `name:${language}`,
          text,
        ]),
      ),
    };
    if (!box)
      return this.feature(
        'towns.geojson',
        'Point',
        position(point),
        properties,
      );
    const [[west, south], [east, north]] = box;
    const ring: Offset[] = [
      box[0],
      [east, south],
      box[1],
      [west, north],
      box[0],
    ];
    return this.feature(
      'towns.geojson',
      'Polygon',
      [ring.map(position)],
      properties,
    );
  }

  barrier(...path: Offset[]) {
    return this.feature('barriers.geojson', 'LineString', path.map(position));
  }

  address(
    street: string,
    number: string,
    city: string,
    east: number,
    north = 0,
  ) {
    const { lat, lon } = at(east, north);
    return this.row('addresses.csv', {
      LON: lon,
      LAT: lat,
      NUMBER: number,
      STREET: street,
      CITY: city,
    });
  }

  /** Any further row of any file. */
  row(file: string, columns: Row) {
    if (!this.tables.has(file)) this.tables.set(file, []);
    this.tables.get(file)!.push(columns);
    return this;
  }

  /** Changes a file's finished text. Null leaves the file out. */
  edit(file: string, change: (text: string) => string | Buffer | null) {
    this.edits.push([file, change]);
    return this;
  }

  /** Every file's bytes, by name. The feed's own end in `.txt`. */
  files(): Record<string, Buffer> {
    const tables = new Map(this.tables);
    for (const [name, rows] of [
      ['stops.txt', this.stops],
      ['routes.txt', this.lines],
    ] as const) {
      tables.set(name, [...rows.values(), ...(tables.get(name) ?? [])]);
    }
    const files = new Map<string, Buffer>();
    for (const [name, rows] of tables)
      files.set(name, Buffer.from(toCsv(rows)));
    for (const [name, features] of this.features) {
      files.set(
        name,
        Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
      );
    }
    for (const [name, change] of this.edits) {
      const content = change(String(files.get(name) ?? ''));
      if (content === null) files.delete(name);
      else files.set(name, Buffer.from(content));
    }
    return Object.fromEntries(files);
  }

  /** Through the real reader, without touching the disk. */
  load(codeField?: StopCodeField): Promise<Region> {
    const feed = Object.entries(this.files()).map(([name, bytes]) => ({
      name,
      open: () => Readable.from([bytes]),
    }));
    const [towns, addresses, barriers] = Object.values(SIDE_FILES).map((name) =>
      feed.find((file) => file.name === name),
    );
    return buildRegion({ feed, towns, addresses, barriers }, codeField);
  }

  /** Writes the files, to a new temporary folder by default, and gives the settings for them. */
  async write(folder = mkdtempSync(join(tmpdir(), 'badator-feed-'))) {
    const files = this.files();
    const env: Record<string, string> = { GTFS_SOURCE: folder };
    await mkdir(folder, { recursive: true });
    for (const [name, bytes] of Object.entries(files)) {
      await writeFile(join(folder, name), bytes);
    }
    for (const [setting, name] of Object.entries(SIDE_FILES)) {
      if (name in files) env[setting] = join(folder, name);
    }
    const remove = () => rmSync(folder, { recursive: true, force: true });
    return { folder, env, remove };
  }

  private feature(
    file: string,
    type: string,
    coordinates: unknown,
    properties = {},
  ) {
    const feature = {
      type: 'Feature',
      properties,
      geometry: { type, coordinates },
    };
    this.features.set(file, [...(this.features.get(file) ?? []), feature]);
    return this;
  }

  private service(days: string) {
    const words = days.split(/[\s,]+/).filter(Boolean);
    const id = words.join('_') || 'daily';
    if (this.services.has(id)) return id;
    this.services.add(id);

    const isDaily = words.every((word) => word.startsWith('-'));
    const flags = WEEKDAYS.map((day) => [
      day,
      Number(isDaily || words.includes(day.slice(0, 3))),
    ]);
    this.row('calendar.txt', {
      service_id: id,
      ...Object.fromEntries(flags),
      ...this.period,
    });
    for (const date of words.filter((word) => /\d/.test(word))) {
      this.row('calendar_dates.txt', {
        service_id: id,
        date: date.replaceAll('-', ''),
        exception_type: date.startsWith('-') ? 2 : 1,
      });
    }
    return id;
  }
}
