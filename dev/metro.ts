import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import getPort from 'get-port';

import { startChild, type Child } from './child.js';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Where a development build on a phone looks first. */
const USUAL_PORT = 8081;
/** A copy of the app's, since Expo takes none from outside the project. */
const PUBLIC_FOLDER = '.cache/public';
const READY = /Waiting on (http:\/\/\S+)/;

/** With `lanOrigin`, phones can load the app from it too, and that is their backend. */
export const startMetro = async (lanOrigin?: string): Promise<Child> => {
  const cwd = import.meta.dirname;
  await cp(join(cwd, '../mobile/public'), join(cwd, PUBLIC_FOLDER), {
    recursive: true,
  });
  const port = await getPort(lanOrigin ? { port: USUAL_PORT } : {});
  const reach = lanOrigin ? '--lan' : '--localhost';
  return startChild([EXPO, 'start', reach, '--port', String(port)], {
    name: 'Metro',
    cwd,
    ready: READY,
    // Metro's own address is plain http, where the app refuses to run.
    onLine: (line) => {
      if (line.trim() && !READY.test(line)) console.log(`app | ${line}`);
    },
    env: {
      // Expo stops watching files when it sees CI.
      CI: undefined,
      FORCE_COLOR: '0',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Without this it downloads React Native's DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER,
      EXPO_PUBLIC_API_URL: lanOrigin ?? '',
    },
  });
};

/** Metro bundles on the first request, which would leave the browser blank for a while. */
export const bundleAhead = async (metroUrl: string): Promise<void> => {
  const page = await fetch(`${metroUrl}/?platform=web`);
  const bundle = /src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (bundle) await (await fetch(new URL(bundle, metroUrl))).arrayBuffer();
};
