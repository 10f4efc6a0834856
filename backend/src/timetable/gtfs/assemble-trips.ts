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

/** Frequencies count from the trip's first row, even when its first usable call comes later. */
const startsOf = (
  { starts }: TripRecord,
  firstRow: Call,
  { departure }: Call,
  isWhole: boolean,
): number[] => {
  if (!starts) return [departure];
  if (!isWhole || !isTimed(firstRow)) return [];
  return Array.from(starts, (start) => start + departure - firstRow.departure);
};

/** Turns each trip's rows into a ride that can be trusted, or reports why not. */
class TripAssembler {
  readonly patterns = new PatternSet();
  private readonly nextStopSigns: NextStopSigns;

  constructor(
    private readonly network: Network,
    private readonly report: LoadReport,
  ) {
    this.nextStopSigns = new NextStopSigns(network.stops);
  }

  add(trip: TripRecord, given: Call[]): void {
    // One missing stop on a busy line is a small loss, so such a trip counts in part.
    const unknown = given.filter(({ stop }) => stop === NONE).length;
    this.report.danglingTrips +=
      given.length === 0 ? 1 : unknown / given.length;

    const rows = withoutRepeats(given);
    if (!rows)
      return this.note(trip, 'trip skipped: two calls have one stop_sequence');
    if (!carryPastMidnight(rows)) {
      return this.note(trip, 'trip skipped: its times go back');
    }
    const isWhole = trip.straySequences.every((stray) =>
      rows.some(({ sequence }) => sequence === stray),
    );
    fillBlankTimes(rows, this.network.stops, isWhole);

    const calls = rows.filter((call) => call.stop !== NONE && isTimed(call));
    if (calls.length < 2) {
      return this.note(
        trip,
        'trip skipped: it has fewer than two usable stop times',
      );
    }
    const starts = startsOf(trip, rows[0], calls[0], isWhole);
    if (starts.length === 0) {
      return this.note(
        trip,
        'trip skipped: a broken row hides when its frequencies start',
      );
    }
    if (rows.some(({ arrival }) => arrival === BLANK)) {
      this.note(
        trip,
        'calls skipped: blank times need a timed call before and after',
      );
    }
    this.fillDirections(trip, rows, isWhole);
    this.patterns.add(trip, calls, starts);
  }

  /** A trip that may have lost its end goes by its line's name, not by a stop that it runs past. */
  private fillDirections(
    trip: TripRecord,
    rows: Call[],
    isWhole: boolean,
  ): void {
    const { stops, lines } = this.network;
    const { stop } = rows[rows.length - 1];
    const end = isWhole && stop !== NONE ? stops[stop] : lines[trip.line];
    this.nextStopSigns.clear(rows);
    for (const call of rows) call.headsign ||= trip.headsign || end.name;
  }

  private note({ id, fileLine }: TripRecord, cause: string): void {
    this.report.add({ file: 'trips.txt', line: fileLine }, cause, id);
  }
}

export const assembleTrips = async (
  trips: Iterable<TripRecord>,
  table: CallTable,
  network: Network,
  report: LoadReport,
): Promise<PatternSet> => {
  const assembler = new TripAssembler(network, report);
  await forEachPaced(trips, (trip) =>
    assembler.add(trip, table.callsUpTo(trip.lastRow)),
  );
  return assembler.patterns;
};
