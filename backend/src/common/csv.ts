import { findCsvHeader } from './csv-header.js';
import { MAX_ROW_KB, RecordSplitter, csvFault } from './csv-records.js';
import { CsvRow } from './csv-row.js';
import { decodeText } from './text.js';

/** A file that is read piece by piece, wherever it lies. */
export interface DataFile {
  name: string;
  open(): AsyncIterable<Buffer>;
}

const isFilled = (field: string): boolean => field.trim() !== '';

/** The file in blocks that end where a line does. */
async function* wholeLines(
  file: DataFile,
  nextLine: () => number,
): AsyncGenerator<Buffer> {
  let rest: Buffer = Buffer.alloc(0);
  for await (const chunk of file.open()) {
    const bytes = Buffer.concat([rest, chunk]);
    // A CR at the very end may be the first half of a CRLF.
    const end =
      1 +
      Math.max(
        bytes.lastIndexOf('\n'),
        bytes.subarray(0, -1).lastIndexOf('\r'),
      );
    if (end > 0) yield bytes.subarray(0, end);
    rest = bytes.subarray(end);
    if (rest.length > MAX_ROW_KB * 1024) {
      throw csvFault(
        file.name,
        nextLine(),
        `the row is over ${MAX_ROW_KB} kB long`,
      );
    }
  }
  yield rest;
}

/**
 * Calls `visit` for each row that is not empty. The header is the first line
 * that names the `required` columns, in any letter case. A file that cannot be
 * read is refused with its name, line and cause.
 */
export const readCsv = async (
  file: DataFile,
  required: readonly string[],
  visit: (row: CsvRow) => void,
): Promise<void> => {
  let row: CsvRow | undefined;
  const accept = (fields: string[], line: number): void => {
    if (!row) {
      row = new CsvRow(file.name, fields);
    } else if (fields.some(isFilled)) {
      row.moveTo(line, fields);
      visit(row);
    }
  };

  let splitter: RecordSplitter | undefined;
  const nextLine = (): number => splitter?.nextLine ?? 1;
  for await (const block of wholeLines(file, nextLine)) {
    const text = decodeText(block, file.name, nextLine());
    if (splitter) {
      splitter.add(text);
    } else if (isFilled(text)) {
      const { line, start, separator, missing } = findCsvHeader(text, required);
      if (missing.length > 0) {
        const cause = `the header has no column named ${missing.join(', ')}`;
        throw csvFault(file.name, line, cause);
      }
      splitter = new RecordSplitter(file.name, separator, line, accept);
      splitter.add(text.slice(start));
    }
  }
  splitter?.end();
};
