import { csvFault } from '../../common/csv-records.js';
import { InputError } from '../../common/errors.js';
import { PointIndex } from '../../common/geo.js';
import { forEachPaced } from '../../common/pacer.js';
import { positionsOf } from '../collections.js';
import { runsPerYear } from '../service-level.js';
import {
  NONE,
  type Pattern,
  type PatternCall,
  type StopCodeField,
  type Timetable,
} from '../timetable.types.js';
import { Zone } from '../zone.js';
import { assembleTrips } from './assemble-trips.js';
import { dateRange, dayLookup, type Service } from './calendar.js';
import type { Feed } from './feed.js';
import { readLines } from './read-lines.js';
import { readServices } from './read-services.js';
import { readStopTimes } from './read-stop-times.js';
import { readStops } from './read-stops.js';
import { readTransfers } from './read-transfers.js';
import { readTrips } from './read-trips.js';

/** GTFS gives all of a feed's agencies the same zone. */
const readZone = async (feed: Feed): Promise<Zone> => {
  let zone: Zone | undefined;
  await feed.read('agency.txt', ['agency_timezone'], (row) => {
    const name = row.get('agency_timezone');
    try {
      zone ??= new Zone(name);
    } catch {
      const cause = `${JSON.stringify(name)} is not a time zone like Europe/Madrid`;
      throw csvFault(row.file, row.line, cause);
    }
  });
  if (!zone) throw new InputError('agency.txt has no usable row');
  return zone;
};

const indexPatterns = async (
  parts: Pick<Timetable, 'stops' | 'lines' | 'patterns' | 'serviceDays'>,
): Promise<
  Pick<Timetable, 'stops' | 'callsAt' | 'callCounts' | 'patternsOf'>
> => {
  const callsAt = parts.stops.map((): PatternCall[] => []);
  const callCounts = new Float64Array(parts.stops.length);
  const patternsOf = parts.lines.map((): Pattern[] => []);
  await forEachPaced(parts.patterns, (pattern) => {
    const runs = runsPerYear(parts, pattern);
    patternsOf[pattern.line].push(pattern);
    pattern.stops.forEach((stop, position) => {
      const { parent } = parts.stops[stop];
      callsAt[stop].push({ pattern, position });
      callCounts[stop] += runs;
      if (parent !== NONE) callCounts[parent] += runs;
    });
  });
  // Against the reference, some feeds have buses call at a station itself.
  const stops = parts.stops.map((stop, position) =>
    callsAt[position].length === 0 || stop.platforms.includes(position)
      ? stop
      : { ...stop, platforms: [position, ...stop.platforms] },
  );
  return { stops, callsAt, callCounts, patternsOf };
};

const datesServed = (
  patterns: readonly Pattern[],
  services: readonly Service[],
  { report }: Feed,
): Pick<Timetable, 'firstDay' | 'lastDay'> => {
  const used = new Set<Service>();
  for (const { trips } of patterns) {
    for (const { service } of trips) used.add(services[service]);
  }
  const range = dateRange(used);
  if (range.firstDay > range.lastDay) {
    const summary = 'The timetable has no trip that runs on any day';
    throw new InputError([summary, ...report.describe()].join('\n  '));
  }
  return range;
};

export const readTimetable = async (
  feed: Feed,
  codeField?: StopCodeField,
): Promise<Timetable> => {
  const zone = await readZone(feed);
  const stopTable = await readStops(feed, codeField);
  const { stops, stopById } = stopTable;
  const lines = await readLines(feed);
  const lineById = positionsOf(lines.map(({ id }) => id));
  const calendar = await readServices(feed);
  const services = [...calendar.values()];
  const serviceDays = services.map(({ daysPerYear }) => daysPerYear);

  const tripTable = await readTrips(
    feed,
    lineById,
    positionsOf(calendar.keys()),
  );
  const patternSet = await assembleTrips(
    tripTable.trips.values(),
    await readStopTimes(feed, tripTable, stopById),
    { stops, lines },
    feed.report,
  );
  const patterns = await patternSet.finish();
  const { tripsById, latestTime } = patternSet;

  return {
    ...stopTable,
    ...datesServed(patterns, services, feed),
    ...(await indexPatterns({ stops, lines, patterns, serviceDays })),
    zone,
    latestTime,
    lines,
    lineById,
    patterns,
    tripsById,
    transferRules: await readTransfers(feed, { stopById, lineById, tripsById }),
    stopIndex: new PointIndex(stops),
    serviceDays,
    servicesOn: dayLookup(services),
  };
};
