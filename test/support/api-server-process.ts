import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import {
  Settings,
  type Environment,
} from '../../backend/src/config/settings.js';
import { writeServerFiles, type ServerInputs } from './api-server-files.js';

/** Empty variables keep a developer's own .env out of the tests. */
const NO_SETTINGS = Object.fromEntries(
  Object.keys(new Settings()).map((name) => [name, '']),
);

const run = (script: string, args: string[], env: Environment) => {
  const path = fileURLToPath(
    new URL(`../../backend/dist/${script}`, import.meta.url),
  );
  const child = spawn(process.execPath, [path, ...args], {
    env: { ...process.env, ...NO_SETTINGS, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  onTestFinished(() => void child.kill('SIGKILL'));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, exited, output: () => output };
};

/** `npm run owner -- …`, as built. */
export const runOwner = (args: string[], env: Environment) =>
  run('cli/main.js', args, env).exited;

/** `npm start`, as built. It ends with the test. */
export const spawnServer = async (inputs?: ServerInputs) => {
  const files = await writeServerFiles(inputs);
  onTestFinished(files.remove);
  const server = run('main.js', [], files.env);
  const listening = async () => {
    const url = await vi.waitUntil(
      () => {
        if (server.child.exitCode !== null) throw new Error(server.output());
        return /Listening on (\S+)\s/.exec(server.output())?.[1];
      },
      { timeout: 50_000 },
    );
    return { url, agent: files.agentFor(url) };
  };
  return { ...server, ca: files.ca, listening };
};
