import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const MOBILE = fileURLToPath(new URL('../../mobile', import.meta.url));

const NATIVE_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
];

/** Runs one of Expo's programs, with no network, and gives what it prints. */
export const runExpo = async (
  program,
  args,
  { cwd = MOBILE, env = {} } = {},
) => {
  const script = createRequire(import.meta.url).resolve(`expo/bin/${program}`);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [script, ...args],
    {
      cwd,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
    },
  );
  return stdout;
};

/** Generates both native projects in a copy, as `expo prebuild` also rewrites package.json. */
export const prebuild = async (apiUrl: string) => {
  const root = await mkdtemp(join(tmpdir(), 'badator-native-'));
  const remove = () => rm(root, { recursive: true });
  const path = (file: string) => join(root, 'mobile', file);

  try {
    for (const input of NATIVE_INPUTS) {
      await cp(join(MOBILE, input), path(input), { recursive: true });
    }
    const modules = '../node_modules';
    await symlink(join(MOBILE, modules), path(modules), 'junction');
    await runExpo('cli', ['prebuild', '--no-install'], {
      cwd: path('.'),
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    });
  } catch (error) {
    await remove();
    throw error;
  }
  return { path, remove, read: (file: string) => readFile(path(file), 'utf8') };
};

/** The packages that a build links, each with its Android project's folder if it has one. */
export const linkedModules = async (platform: 'ios' | 'android') => {
  const ask = async (command, name) =>
    JSON.parse(await runExpo('autolinking', [command, '-p', name, '--json']));
  const [{ modules }, { dependencies }] = await Promise.all([
    ask('resolve', platform === 'ios' ? 'apple' : platform),
    ask('react-native-config', platform),
  ]);
  return new Map([
    ...modules.map(({ packageName, projects }) => [
      packageName,
      projects?.[0].sourceDir,
    ]),
    ...Object.values(dependencies).map(({ name, platforms }) => [
      name,
      platforms.android?.sourceDir,
    ]),
  ]);
};
