import { createWriteStream } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';

export type Row = Record<string, string | number>;

export const writeCsv = (file: string, rows: Iterable<Row>): Promise<void> =>
  pipeline(rows, stringify({ header: true }), createWriteStream(file));

/** A reader sees the old contents or the new, never half of them. */
export const replaceFile = async (
  file: string,
  contents: string | Uint8Array,
): Promise<void> => {
  await writeFile(`${file}.new`, contents);
  await rename(`${file}.new`, file);
};
