import {
  isNode,
  LineCounter,
  parseDocument,
  visit,
  type Document,
  type YAMLError,
} from 'yaml';
import { InputError } from './errors.js';
import { decodeText } from './text.js';

/** The keys and list positions that lead to a value. */
export type YamlPath = readonly (string | number)[];

const NEEDS_QUOTES =
  'a text that holds ": " or starts with a symbol needs quotes';

/** Word processors put no-break spaces where YAML needs plain ones. */
const LAYOUT_SPACES = /^[-\u00a0 ]+|:\u00a0+|(?<!\u00a0)\u00a0+$/gm;

const tidy = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(LAYOUT_SPACES, (run) => run.replaceAll('\u00a0', ' '));

const explain = ({ code, message }: YAMLError, line = ''): string => {
  if (code === 'DUPLICATE_KEY') return message;
  if (/^ *\t/.test(line)) return 'indent with spaces, not tabs';
  return `${message} (check the indent; ${NEEDS_QUOTES})`;
};

/** A YAML file that can say on which line each of its values stands. */
export class YamlFile {
  /** Null for an empty file. */
  readonly content: unknown;
  private readonly document: Document;
  private readonly lines = new LineCounter();

  /** The `failsafe` schema keeps every value as typed, so `0300` stays text. */
  constructor(
    private readonly name: string,
    bytes: Uint8Array,
  ) {
    const text = tidy(decodeText(bytes, name));
    this.document = parseDocument(text, {
      lineCounter: this.lines,
      prettyErrors: false,
      schema: 'failsafe',
    });
    this.checkSyntax(text);
    this.content = this.document.toJS();
  }

  /** `notices.yaml line 12: problem`. A missing value takes its parent's line. */
  describe(path: YamlPath, problem: string): string {
    const node = this.document.getIn(path, true);
    if (isNode(node) && node.range)
      return this.atOffset(node.range[0], problem);
    return path.length > 0
      ? this.describe(path.slice(0, -1), problem)
      : this.atOffset(0, problem);
  }

  private checkSyntax(text: string): void {
    const [error] = this.document.errors;
    if (error) {
      const { line } = this.lines.linePos(error.pos[0]);
      this.refuse(error.pos[0], explain(error, text.split('\n')[line - 1]));
    }
    visit(this.document, {
      Alias: (_key, alias) => {
        if (!alias.resolve(this.document)) {
          this.refuse(alias.range?.[0] ?? 0, NEEDS_QUOTES);
        }
      },
    });
  }

  private refuse(offset: number, problem: string): never {
    throw new InputError(this.atOffset(offset, problem));
  }

  private atOffset(offset: number, problem: string): string {
    const line = Math.max(this.lines.linePos(offset).line, 1);
    return `${this.name} line ${line}: ${problem}`;
  }
}
