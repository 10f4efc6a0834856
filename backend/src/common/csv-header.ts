const SEPARATORS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;

export const LINE_END = /\r\n|\n|\r/;

interface CsvHeader {
  line: number;
  /** Where in the text it begins. */
  start: number;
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
  text: string,
  required: readonly string[],
): CsvHeader => {
  let best: CsvHeader = {
    line: 1,
    start: 0,
    separator: ',',
    missing: required,
  };
  let end = 0;
  for (const [index, line] of text.split(LINE_END, MAX_HEADER_LINE).entries()) {
    const start = text.indexOf(line, end);
    end = start + line.length;
    for (const separator of SEPARATORS) {
      const names = line.split(separator).map(columnName);
      const missing = required.filter((name) => !names.includes(name));
      if (missing.length < best.missing.length) {
        best = { line: index + 1, start, separator, missing };
      }
      if (missing.length === 0) return best;
    }
  }
  return best;
};
