import { LINE_END } from '../../common/csv-header.js';
import type { CsvRow } from '../../common/csv-row.js';
import type { DataFile } from '../../common/csv.js';
import { InputError } from '../../common/errors.js';
import type { LoadReport } from '../load-report.js';
import { readRows } from '../read-rows.js';

const REQUIRED_FILES = [
  'agency.txt',
  'stops.txt',
  'routes.txt',
  'trips.txt',
  'stop_times.txt',
] as const;

/** The GTFS files that are read. */
export const FEED_FILES = [
  ...REQUIRED_FILES,
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'transfers.txt',
  'translations.txt',
] as const;

/** A feed's files, and the report on what is wrong in them. */
export class Feed {
  constructor(
    private readonly files: readonly DataFile[],
    readonly report: LoadReport,
  ) {
    const missing = REQUIRED_FILES.filter((name) => !this.find(name));
    if (missing.length > 0) {
      throw new InputError(`The timetable has no ${missing.join(', ')}`);
    }
  }

  /** An optional file that is absent has no rows. */
  async read(
    name: (typeof FEED_FILES)[number],
    required: readonly string[],
    visit: (row: CsvRow) => void,
    onSkipped?: (row: CsvRow) => void,
  ): Promise<void> {
    const file = this.find(name);
    if (!file) return;
    const open = (): AsyncIterable<Buffer> => this.noteEnding(file);
    await readRows({ name, open }, required, this.report, visit, onSkipped);
  }

  /** Reports a row that is left out for the value in `column`. */
  skip(row: CsvRow, column: string, fault: string): void {
    this.report.add(row, `row skipped: ${column} ${fault}`, row.get(column));
  }

  /** The row's id; empty, and reported, when it is blank or already taken. */
  newId(
    row: CsvRow,
    column: string,
    taken: { has(id: string): boolean },
  ): string {
    const id = row.get(column);
    if (id !== '' && !taken.has(id)) return id;
    this.skip(
      row,
      column,
      id === '' ? 'is empty' : 'is used by an earlier row',
    );
    return '';
  }

  private async *noteEnding(file: DataFile): AsyncGenerator<Buffer> {
    let last = '';
    for await (const chunk of file.open()) {
      last = String(chunk.subarray(-1));
      yield chunk;
    }
    this.report.endsCleanly.set(file.name, LINE_END.test(last));
  }

  private find(name: string): DataFile | undefined {
    return this.files.find((file) => file.name === name);
  }
}
