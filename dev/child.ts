import { createInterface } from 'node:readline';

import { execa } from 'execa';

export interface Child {
  pid: number;
  /** What the first group of `ready` matched. */
  url: string;
  ended: Promise<unknown>;
  stop(): Promise<void>;
}

interface ChildOptions {
  name: string;
  /** Matches the line that it prints once it listens. */
  ready: RegExp;
  onLine?: (line: string) => void;
  cwd?: string;
  env?: Record<string, string | undefined>;
}

const running = new Set<Child['stop']>();

/** Stops those that are still starting, too. */
export const stopChildren = async (): Promise<void> => {
  await Promise.all([...running].map((stop) => stop()));
};

/** Starts a server in a Node process of its own, which ends when this one does. */
export const startChild = (
  args: readonly string[],
  { name, ready, onLine, ...options }: ChildOptions,
): Promise<Child> => {
  const child = execa(process.execPath, args, {
    ...options,
    stdin: 'ignore',
    buffer: false,
    reject: false,
  });
  const stop = async (): Promise<void> => {
    child.kill();
    await child;
  };
  running.add(stop);
  const ended = child.then(() => running.delete(stop));

  return new Promise((resolve, reject) => {
    let startUp: string[] | undefined = [];
    const read = (line: string): void => {
      onLine?.(line);
      if (!startUp) return;
      startUp.push(line);
      const url = ready.exec(line)?.[1];
      if (url && child.pid) {
        startUp = undefined;
        resolve({ pid: child.pid, url, ended, stop });
      }
    };
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', read);
    }
    void ended.then(() =>
      reject(new Error(`${name} did not start.\n${startUp?.join('\n')}`)),
    );
  });
};
