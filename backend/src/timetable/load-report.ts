import { InputError } from '../common/errors.js';
import { entryOf } from './collections.js';

const MAX_EXAMPLES = 5;
const MAX_VALUE_LENGTH = 80;

interface FilePosition {
  file: string;
  line?: number;
}

interface Problem {
  file: string;
  cause: string;
  count: number;
  /** The first few, as `line 12: "value"`. */
  examples: string[];
}

const describeProblem = ({ file, cause, count, examples }: Problem): string => {
  const more = count > examples.length ? ', …' : '';
  const where = examples.length > 0 ? ` (${examples.join(', ')}${more})` : '';
  return `${file}: ${count} × ${cause}${where}`;
};

/** What a load had to leave out, and why. */
export class LoadReport {
  /** Trips that one file has and another lacks: the mark of a partial copy. */
  danglingTrips = 0;
  /** For each of the feed's files, whether it ends with a line end, as a whole one does. */
  readonly endsCleanly = new Map<string, boolean>();
  private readonly byCause = new Map<string, Problem>();

  private get problems(): Problem[] {
    return [...this.byCause.values()];
  }

  get count(): number {
    return this.problems.reduce((sum, { count }) => sum + count, 0);
  }

  /** A line of text for each cause. */
  describe(): string[] {
    return this.problems.map(describeProblem);
  }

  /** A file that gave nothing is reported if it is empty, and refused if all of it was skipped. */
  checkKept(file: string, kept: number): void {
    if (kept > 0) return;
    const problems = this.problems.filter((problem) => problem.file === file);
    if (problems.length === 0) return this.add({ file }, 'the file is empty');
    const lines = [
      `Nothing in ${file} can be used`,
      ...problems.map(describeProblem),
    ];
    throw new InputError(lines.join('\n  '));
  }

  add({ file, line }: FilePosition, cause: string, value = ''): void {
    const problem = entryOf(this.byCause, `${file} ${cause}`, () => ({
      file,
      cause,
      count: 0,
      examples: [],
    }));
    if (problem.count++ >= MAX_EXAMPLES) return;
    const quoted = value && JSON.stringify(value.slice(0, MAX_VALUE_LENGTH));
    const example = [line && `line ${line}`, quoted].filter(Boolean).join(': ');
    if (example) problem.examples.push(example);
  }
}
