import { pipeline } from 'node:stream/promises';

import { LINE_END, findCsvHeader } from './csv-header.js';
import { RowParser, csvFault } from './csv-parser.js';
import type { CsvRow } from './csv-row.js';

/** A file that is read piece by piece, wherever it lies. */
export interface DataFile {
  name: string;
  open(): AsyncIterable<Buffer>;
}

const NOT_UTF8 = 'not UTF-8 text. Save the file as UTF-8.';

/** Passes the chunks on, or throws with the line of the first bad byte. */
async function* checkUtf8(
  file: DataFile,
  linesRead: () => number,
): AsyncGenerator<Buffer> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (bytes?: Buffer): void => {
    try {
      decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      // A chunk may begin inside a sound character.
      const [good] = /^\uFFFD{0,3}[^\uFFFD\0]*/.exec(String(bytes ?? '')) ?? [
        '',
      ];
      const line = linesRead() + good.split(LINE_END).length - 1;
      throw csvFault(file.name, line, NOT_UTF8);
    }
  };
  for await (const chunk of file.open()) {
    decode(chunk);
    yield chunk;
  }
  decode();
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
  let parser: RowParser | undefined;
  const chunks = checkUtf8(file, () => parser?.info.lines ?? 1);
  try {
    const first = await chunks.next();
    const start = first.done ? '' : String(first.value);
    if (start.trim() === '') return;

    const header = findCsvHeader(start, required);
    if (header.missing.length > 0) {
      const cause = `the header has no column named ${header.missing.join(', ')}`;
      throw csvFault(file.name, header.line, cause);
    }
    parser = new RowParser(file.name, header, visit).resume();
    await pipeline(async function* () {
      yield first.value;
      yield* chunks;
    }, parser);
  } catch (error) {
    throw parser ? parser.explain(error) : error;
  } finally {
    await chunks.return(undefined);
  }
};
