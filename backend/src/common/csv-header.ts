const SEPARATORS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;

export const LINE_END = /\r\n|\n|\r/;

export interface CsvHeader {
  line: number;
  separator: string;
  /** The required columns that it lacks. */
  missing: readonly string[];
}

export const columnName = (heading: string): string =>
  heading.replaceAll('"', '').trim().toLowerCase();

/**
 * The first line that names the required columns, or else the one that comes
 * closest. Titles above it are passed over, and it settles the separator.
 */
export const findCsvHeader = (
  start: string,
  required: readonly string[],
): CsvHeader => {
  let best: CsvHeader = { line: 1, separator: ',', missing: required };
  const lines = start.split(LINE_END, MAX_HEADER_LINE);
  for (const [index, text] of lines.entries()) {
    for (const separator of SEPARATORS) {
      const names = text.split(separator).map(columnName);
      const missing = required.filter((name) => !names.includes(name));
      if (missing.length < best.missing.length) {
        best = { line: index + 1, separator, missing };
      }
      if (missing.length === 0) return best;
    }
  }
  return best;
};
