import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { loadEnvFile } from '@badator/backend/config/env-file';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'Chromium',
  'Google Chrome',
  'chrome.exe',
];

const usualFolders = (env: NodeJS.ProcessEnv): string[] => [
  '/usr/bin',
  '/snap/bin',
  '/Applications/Chromium.app/Contents/MacOS',
  '/Applications/Google Chrome.app/Contents/MacOS',
  ...[env.LOCALAPPDATA, env.PROGRAMFILES]
    .filter((root) => root !== undefined)
    .flatMap((root) => [
      join(root, 'Chromium/Application'),
      join(root, 'Google/Chrome/Application'),
    ]),
];

/** The browser at CHROMIUM_PATH, else the first on PATH or in the usual places. */
export const findChromium = (): string => {
  loadEnvFile();
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...PATH.split(delimiter), ...usualFolders(process.env)].flatMap(
        (folder) => NAMES.map((name) => join(folder, name)),
      );
  const found = candidates.find((path) => existsSync(path));
  if (!found) {
    throw new Error(
      'Chromium was not found. Set CHROMIUM_PATH to its program.',
    );
  }
  return found;
};

/** What tests and benchmarks open the app in. */
export const PHONE = {
  viewport: { width: 360, height: 740 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  // Each run has a new authority, which no browser trusts.
  ignoreHTTPSErrors: true,
};
