import type { CsvRow } from '../common/csv-row.js';
import { readCsv, type DataFile } from '../common/csv.js';
import type { LoadReport } from './load-report.js';

/** Visits the rows whose fields match their columns, and reports the others. */
export const readRows = (
  file: DataFile,
  required: readonly string[],
  report: LoadReport,
  visit: (row: CsvRow) => void,
  onSkipped?: (row: CsvRow) => void,
): Promise<void> =>
  readCsv(file, required, (row) => {
    if (!row.overflows) return visit(row);
    report.add(
      row,
      'row skipped: it has more fields than the header (is a comma outside quotation marks?)',
    );
    onSkipped?.(row);
  });
