import { isObject } from 'class-validator';

import { InputError } from '../common/errors.js';
import type { YamlFile, YamlPath } from '../common/yaml-file.js';

/** How YAML spells "nothing". The file is read as plain text, so that 0300 stays 0300. */
const BLANK = /^\s*(~|null)?\s*$/i;

const foldName = (name: string): string =>
  name.toLowerCase().replace(/[\s_-]/g, '');

/** A value of a hand-written YAML file, which can say on which line it is wrong. */
export class TypedValue {
  constructor(
    private readonly file: YamlFile,
    readonly raw: unknown = file.content,
    private readonly path: YamlPath = [],
  ) {}

  get isBlank(): boolean {
    const { raw } = this;
    return raw == null || (typeof raw === 'string' && BLANK.test(raw));
  }

  /** `notices.yaml line 4: validTo <problem>` */
  describe(problem: string): string {
    const field = this.path.findLast((step) => typeof step === 'string');
    return this.file.describe(
      this.path,
      field ? `${field} ${problem}` : problem,
    );
  }

  fail(problem: string): never {
    throw new InputError(this.describe(problem));
  }

  text(): string {
    if (this.isBlank) return '';
    return typeof this.raw === 'string'
      ? this.raw.trim()
      : this.fail('must be text');
  }

  /** A single value counts as a list of one. */
  items(): TypedValue[] {
    const items = Array.isArray(this.raw)
      ? this.raw.map((item, index) => this.child(index, item))
      : [this];
    return items.filter((item) => !item.isBlank);
  }

  /** Names match in any letter case. A misspelt one must not pass for a missing one. */
  fields<Name extends string>(
    names: readonly Name[],
  ): Record<Name, TypedValue> {
    const known = names.join(', ');
    if (!isObject(this.raw)) return this.fail(`must have fields: ${known}`);
    const fields = Object.fromEntries(
      names.map((name) => [name, this.child(name, null)]),
    ) as Record<Name, TypedValue>;
    for (const [key, value] of Object.entries(this.raw)) {
      const field = this.child(key, value);
      const name =
        names.find((candidate) => foldName(candidate) === foldName(key)) ??
        field.fail(`is not one of the fields ${known}`);
      if (!fields[name].isBlank) field.fail('is given twice');
      fields[name] = field;
    }
    return fields;
  }

  private child(step: string | number, raw: unknown): TypedValue {
    return new TypedValue(this.file, raw, [...this.path, step]);
  }
}
