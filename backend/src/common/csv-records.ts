import { CsvError, parse } from 'csv-parse/sync';

import { LINE_END } from './csv-header.js';
import { InputError } from './errors.js';

export const MAX_ROW_KB = 256;

export const csvFault = (file: string, line: number, cause: string): Error =>
  new InputError(`${file} line ${line}: ${cause}`);

const lineEndsIn = (text: string): number =>
  LINE_END.test(text) ? text.split(LINE_END).length - 1 : 0;

/** Splits blocks of whole lines into records, and keeps count of the lines. */
export class RecordSplitter {
  /** A block that ended inside a quoted field, which the next may close. */
  private held = '';
  private openQuoteLine = 0;

  constructor(
    private readonly file: string,
    private readonly separator: string,
    private line: number,
    private readonly visit: (fields: string[], line: number) => void,
  ) {}

  /** The line that the next block starts on. */
  get nextLine(): number {
    return this.line + lineEndsIn(this.held);
  }

  add(block: string): void {
    const text = this.held + block;
    this.held = '';
    if (text.includes('"')) this.addQuoted(text);
    else this.addPlain(text);
    if (this.held.length > MAX_ROW_KB * 1024) this.end();
  }

  end(): void {
    if (this.held) throw this.openQuote(this.openQuoteLine);
  }

  /** Text with no quotation mark has nothing to parse, and splits several times faster. */
  private addPlain(text: string): void {
    const lines = text.split(text.includes('\r') ? LINE_END : '\n');
    if (lines.at(-1) === '') lines.pop();
    for (const line of lines)
      this.visit(line.split(this.separator), this.line++);
  }

  private addQuoted(text: string): void {
    for (const fields of this.parse(text)) {
      const line = this.line++;
      for (const field of fields) {
        const lineEnds = lineEndsIn(field);
        // A stray mark swallows the rows up to the next one, and stays in the field.
        if (lineEnds > 0 && field.startsWith('"')) throw this.openQuote(line);
        this.line += lineEnds;
      }
      this.visit(fields, line);
    }
  }

  private parse(text: string): string[][] {
    try {
      return parse(text, {
        delimiter: this.separator,
        ltrim: true,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
      });
    } catch (error) {
      if (!(
        error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED'
      )) {
        throw error;
      }
      this.held = text;
      this.openQuoteLine = this.line + Number(error.records);
      return [];
    }
  }

  private openQuote(line: number): Error {
    return csvFault(
      this.file,
      line,
      'a quotation mark is opened and never closed',
    );
  }
}
