import { CsvError, Parser } from 'csv-parse';

import { LINE_END, type CsvHeader } from './csv-header.js';
import { CsvRow } from './csv-row.js';
import { InputError } from './errors.js';

const MAX_ROW_BYTES = 1024 * 1024;
const OPEN_QUOTE = 'a quotation mark is opened and never closed';
const CAUSES: Partial<Record<CsvError['code'], string>> = {
  CSV_QUOTE_NOT_CLOSED: OPEN_QUOTE,
  CSV_MAX_RECORD_SIZE: `the row is over 1 MB long, or ${OPEN_QUOTE}`,
};

export const csvFault = (file: string, line: number, cause: string): Error =>
  new InputError(`${file} line ${line}: ${cause}`);

const isFilled = (field: string): boolean => field !== '';

/** A stray quotation mark swallows the rows up to the next one, and stays in the field. */
const swallowsRows = (field: string): boolean =>
  field.startsWith('"') && LINE_END.test(field);

/** Hands each record on as it is parsed, while `info.lines` is still its line. */
export class RowParser extends Parser {
  private row?: CsvRow;
  private lastLine = 0;
  private emptyLines = 0;

  constructor(
    private readonly file: string,
    header: CsvHeader,
    private readonly visit: (row: CsvRow) => void,
  ) {
    super({
      bom: true,
      delimiter: header.separator,
      from_line: header.line,
      ltrim: true,
      max_record_size: MAX_ROW_BYTES,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
    });
  }

  /** Where the record being parsed began. */
  private get startLine(): number {
    return this.lastLine + 1 + this.info.empty_lines - this.emptyLines;
  }

  /** The library's error in the owner's words. */
  explain(error: unknown): unknown {
    if (!(error instanceof CsvError)) return error;
    const cause = CAUSES[error.code] ?? error.message;
    return csvFault(this.file, this.startLine, cause);
  }

  override push(fields: string[] | null): boolean {
    if (fields === null) return super.push(null);
    try {
      if (!this.destroyed) this.accept(fields);
    } catch (error) {
      this.destroy(error as Error);
    }
    return true;
  }

  private accept(fields: string[]): void {
    const line = this.startLine;
    if (this.info.lines > line && fields.some(swallowsRows)) {
      throw csvFault(this.file, line, OPEN_QUOTE);
    }
    this.lastLine = this.info.lines;
    this.emptyLines = this.info.empty_lines;
    if (!this.row) {
      this.row = new CsvRow(this.file, fields);
    } else if (fields.some(isFilled)) {
      this.row.moveTo(line, fields);
      this.visit(this.row);
    }
  }
}
