import {
  isNode,
  LineCounter,
  parseDocument,
  type Document,
  type SchemaOptions,
} from 'yaml';
import { InputError } from './errors.js';
import { decodeText } from './text.js';

/** The keys and list positions that lead to a value. */
export type YamlPath = readonly (string | number)[];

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
    schema: SchemaOptions['schema'] = 'core',
  ) {
    this.document = parseDocument(decodeText(bytes, name), {
      lineCounter: this.lines,
      prettyErrors: false,
      schema,
    });
    const [error] = this.document.errors;
    if (error) throw new InputError(this.atOffset(error.pos[0], error.message));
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

  private atOffset(offset: number, problem: string): string {
    const line = Math.max(this.lines.linePos(offset).line, 1);
    return `${this.name} line ${line}: ${problem}`;
  }
}
