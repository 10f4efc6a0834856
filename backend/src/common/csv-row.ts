import { columnName } from './csv-header.js';

const PADDED_QUOTES = /^"(.*)"\s+$/s;

/** The row being read. One object serves a whole file, so never keep it. */
export class CsvRow {
  line = 0;
  private fields: readonly string[] = [];
  private lastColumnCanBeEmpty = false;
  private readonly columns = new Map<string, number>();

  constructor(
    readonly file: string,
    private readonly headings: readonly string[],
  ) {
    headings.map(columnName).forEach((name, position) => {
      if (!this.columns.has(name)) this.columns.set(name, position);
    });
  }

  /** It has more fields than there are columns, so its values may have shifted. */
  get overflows(): boolean {
    const { fields, headings } = this;
    // Empty ones are stray separators, unless they may be the last column pushed along.
    return (
      fields.length > headings.length &&
      (this.lastColumnCanBeEmpty ||
        fields.slice(headings.length).some((field) => field.trim()))
    );
  }

  /** The trimmed value in a column named in lower case; empty if there is none. */
  get(column: string): string {
    const position = this.columns.get(column);
    if (position === undefined || position >= this.fields.length) return '';
    const field = this.fields[position];
    const text = field.trim();
    return text.length === field.length
      ? text
      : field.replace(PADDED_QUOTES, '$1').trim();
  }

  moveTo(line: number, fields: readonly string[]): void {
    this.lastColumnCanBeEmpty ||=
      fields.length === this.headings.length &&
      fields[fields.length - 1] === '';
    this.line = line;
    this.fields = fields;
  }
}
