import { rename, writeFile } from 'node:fs/promises';

import { stringify } from 'csv-stringify/sync';

export type Row = Record<string, string | number>;

const ROWS_PER_WRITE = 5000;

/** The benchmarks' large network has too many rows to hold, or to write one by one. */
function* csvChunks(rows: Iterable<Row>): Generator<string> {
  const batch: Row[] = [];
  let header = true;
  for (const row of rows) {
    if (batch.push(row) < ROWS_PER_WRITE) continue;
    yield stringify(batch.splice(0), { header });
    header = false;
  }
  yield stringify(batch, { header });
}

export const writeCsv = (file: string, rows: Iterable<Row>): Promise<void> =>
  writeFile(file, csvChunks(rows));

/** A reader sees the old contents or the new, never half of them. */
export const replaceFile = async (
  file: string,
  contents: string | Uint8Array,
): Promise<void> => {
  await writeFile(`${file}.new`, contents);
  await rename(`${file}.new`, file);
};
