import { forEachPaced } from '../../common/pacer.js';
import type { LoadReport } from '../load-report.js';
import { NONE, type Timetable } from '../timetable.types.js';
import { BLANK } from '../values.js';
import type { Call, CallTable } from './call-table.js';
import { NextStopSigns } from './headsigns.js';
import { PatternSet } from './pattern-set.js';
import type { TripRecord } from './read-trips.js';
import {
  carryPastMidnight,
  fillBlankTimes,
  isTimed,
  withoutRepeats,
} from './trip-times.js';

type Network = Pick<Timetable, 'stops' | 'lines'>;

/** A trip that may have lost its end goes by its line's name, not by a stop that it runs past. */
const destinationOf = (
  trip: TripRecord,
  rows: readonly Call[],
  { stops, lines }: Network,
): string => {
  const { stop, sequence } = rows[rows.length - 1];
  const endIsKnown = stop !== NONE && sequence >= trip.lostSequence;
  return trip.headsign || (endIsKnown ? stops[stop] : lines[trip.line]).name;
};

/** Turns each trip's rows into a ride that can be trusted, or reports why not. */
export const assembleTrips = async (
  trips: Iterable<TripRecord>,
  table: CallTable,
  network: Network,
  report: LoadReport,
): Promise<PatternSet> => {
  const patterns = new PatternSet();
  const nextStopSigns = new NextStopSigns(network.stops);

  await forEachPaced(trips, (trip) => {
    const note = (cause: string): void =>
      report.add({ file: 'trips.txt', line: trip.fileLine }, cause, trip.id);

    const rows = withoutRepeats(table.callsUpTo(trip.lastRow));
    if (!rows) return note('trip skipped: two calls have one stop_sequence');
    if (rows.length === 0 || rows.some(({ stop }) => stop === NONE)) {
      report.danglingTrips++;
    }
    if (!carryPastMidnight(rows))
      return note('trip skipped: its times go back');
    fillBlankTimes(rows, network.stops);

    const calls = rows.filter((call) => call.stop !== NONE && isTimed(call));
    if (calls.length < 2) {
      return note('trip skipped: it has fewer than two usable stop times');
    }
    if (
      trip.starts &&
      (trip.starts.size === 0 ||
        !isTimed(rows[0]) ||
        trip.lostSequence !== NONE)
    ) {
      return note(
        'trip skipped: a broken row hides when its frequencies start',
      );
    }
    if (rows.some(({ arrival }) => arrival === BLANK)) {
      note('calls skipped: blank times need a timed call before and after');
    }

    nextStopSigns.clear(rows);
    const destination = destinationOf(trip, rows, network);
    for (const call of calls) call.headsign ||= destination;

    // Frequencies count from the trip's first row, even when that call is lost.
    const lead = calls[0].departure - rows[0].departure;
    const starts = trip.starts
      ? Array.from(trip.starts, (start) => start + lead)
      : [calls[0].departure];
    patterns.add(trip, calls, starts);
  });
  return patterns;
};
