import { NONE } from '../timetable.types.js';
import { tidy } from '../values.js';

/** A row of stop_times.txt. */
export interface Call {
  sequence: number;
  /** NONE when the row names no stop that we have. */
  stop: number;
  /** Seconds; or both BLANK, or both UNREADABLE. */
  arrival: number;
  departure: number;
  access: number;
  /** Thousandths of `shape_dist_traveled`, or BLANK. */
  distance: number;
  headsign: string;
}

const FIELDS = 8;
const BLOCK_ROWS = 8192;

/**
 * Every row of stop_times.txt, packed while the feed loads. A trip's rows can
 * lie anywhere in the file, so each one points to the trip's row before it.
 */
export class CallTable {
  private rows = 0;
  private readonly blocks: Int32Array[] = [];
  private readonly headsigns = [''];
  private readonly headsignNumbers = new Map([['', 0]]);

  /** Returns the new row's number. */
  add(call: Call, previousRow: number): number {
    const at = (this.rows % BLOCK_ROWS) * FIELDS;
    if (at === 0) this.blocks.push(new Int32Array(BLOCK_ROWS * FIELDS));
    const block = this.blocks[this.blocks.length - 1];
    block[at] = previousRow;
    block[at + 1] = call.sequence;
    block[at + 2] = call.stop;
    block[at + 3] = call.arrival;
    block[at + 4] = call.departure;
    block[at + 5] = call.access;
    block[at + 6] = call.distance;
    block[at + 7] = this.numberOf(call.headsign);
    return this.rows++;
  }

  /** A trip's calls, in order of `stop_sequence`. */
  callsUpTo(lastRow: number): Call[] {
    const calls: Call[] = [];
    for (let row = lastRow; row !== NONE;) {
      const block = this.blocks[Math.floor(row / BLOCK_ROWS)];
      const at = (row % BLOCK_ROWS) * FIELDS;
      calls.push({
        sequence: block[at + 1],
        stop: block[at + 2],
        arrival: block[at + 3],
        departure: block[at + 4],
        access: block[at + 5],
        distance: block[at + 6],
        headsign: this.headsigns[block[at + 7]],
      });
      row = block[at];
    }
    return calls.sort((a, b) => a.sequence - b.sequence);
  }

  private numberOf(headsign: string): number {
    let number = this.headsignNumbers.get(headsign);
    if (number === undefined) {
      number = this.headsigns.push(tidy(headsign)) - 1;
      this.headsignNumbers.set(headsign, number);
    }
    return number;
  }
}
