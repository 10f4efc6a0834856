import type { CsvRow } from '../../common/csv-row.js';
import { DROP_OFF, NONE, PICKUP } from '../timetable.types.js';
import {
  BLANK,
  MAX_INT32,
  UNREADABLE,
  parseCount,
  parseDecimal,
  parseTime,
} from '../values.js';
import { CallTable, type Call } from './call-table.js';
import type { Feed } from './feed.js';
import type { TripRecord, TripTable } from './read-trips.js';

const COLUMNS = ['trip_id', 'stop_id', 'stop_sequence'];
/** Of `pickup_type` and `drop_off_type`. A stop on request can still be used. */
const FORBIDDEN = 1;

/** Booked service within an area or a window of time. */
const isFlexible = (row: CsvRow): boolean =>
  Boolean(
    row.get('location_id') ||
    row.get('location_group_id') ||
    row.get('start_pickup_drop_off_window'),
  );

const accessOf = (row: CsvRow): number =>
  (parseCount(row.get('pickup_type')) === FORBIDDEN ? 0 : PICKUP) |
  (parseCount(row.get('drop_off_type')) === FORBIDDEN ? 0 : DROP_OFF);

const distanceOf = (row: CsvRow): number => {
  const text = row.get('shape_dist_traveled');
  const distance = text ? Math.round(parseDecimal(text) * 1000) : BLANK;
  return distance >= 0 && distance <= MAX_INT32 ? distance : BLANK;
};

class StopTimeReader {
  readonly calls = new CallTable();
  private readonly unknownTrips = new Set<string>();
  private previousTrip?: TripRecord;
  private previousSequence = MAX_INT32;
  private previousStep = 0;

  constructor(
    private readonly feed: Feed,
    private readonly table: TripTable,
    private readonly stopById: ReadonlyMap<string, number>,
  ) {}

  take(row: CsvRow): void {
    const id = row.get('trip_id');
    const trip =
      id === this.previousTrip?.id
        ? this.previousTrip
        : this.table.trips.get(id);
    const sequence = parseCount(row.get('stop_sequence'));
    if (!trip) {
      this.skipUnknownTrip(row);
    } else if (sequence < 0) {
      this.feed.skip(row, 'stop_sequence', 'is not a whole number');
      this.lose(row);
    } else {
      trip.lastRow = this.calls.add(this.callIn(row, sequence), trip.lastRow);
    }
    this.follow(trip, sequence);
  }

  lose(row: CsvRow): void {
    this.table.trips.get(row.get('trip_id'))?.straySequences.push(NONE);
  }

  /** An unknown trip's row that counts on from a known one's, or up to it, may be that one's, mistyped. */
  private follow(trip: TripRecord | undefined, sequence: number): void {
    const step = sequence - this.previousSequence;
    if (step === 1 || (step > 0 && step === this.previousStep)) {
      if (!trip) this.previousTrip?.straySequences.push(sequence);
      else if (!this.previousTrip)
        trip.straySequences.push(this.previousSequence);
    }
    this.previousStep = step;
    this.previousTrip = trip;
    this.previousSequence = sequence;
  }

  private skipUnknownTrip(row: CsvRow): void {
    const id = row.get('trip_id');
    if (this.table.skippedIds.has(id)) return;
    this.feed.skip(row, 'trip_id', 'is not in trips.txt');
    if (this.unknownTrips.has(id)) return;
    this.unknownTrips.add(id);
    this.feed.report.danglingTrips++;
  }

  /** An unusable row is kept too, marked, since its neighbours may depend on it. */
  private callIn(row: CsvRow, sequence: number): Call {
    const arrivalText = row.get('arrival_time') || row.get('departure_time');
    const departureText = row.get('departure_time') || arrivalText;
    const arrival = parseTime(arrivalText);
    const call = {
      sequence,
      stop: this.stopById.get(row.get('stop_id')) ?? NONE,
      arrival,
      departure:
        departureText === arrivalText ? arrival : parseTime(departureText),
      access: accessOf(row),
      distance: distanceOf(row),
      headsign: row.get('stop_headsign'),
    };
    if ((arrival === BLANK || call.stop === NONE) && isFlexible(row)) {
      this.feed.report.add(
        row,
        'row skipped: on-demand service has no fixed call',
      );
      call.arrival = call.departure = UNREADABLE;
    } else if (arrival === UNREADABLE || call.departure === UNREADABLE) {
      const column = arrival === UNREADABLE ? 'arrival_time' : 'departure_time';
      this.feed.skip(row, column, 'is not a time like 08:05:00');
      call.arrival = call.departure = UNREADABLE;
    } else if (call.stop === NONE) {
      this.feed.skip(row, 'stop_id', 'is no stop in stops.txt');
    }
    return call;
  }
}

export const readStopTimes = async (
  feed: Feed,
  table: TripTable,
  stopById: ReadonlyMap<string, number>,
): Promise<CallTable> => {
  const reader = new StopTimeReader(feed, table, stopById);
  await feed.read(
    'stop_times.txt',
    COLUMNS,
    (row) => reader.take(row),
    (row) => reader.lose(row),
  );
  return reader.calls;
};
