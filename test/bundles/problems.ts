import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const APP = 'mobile/src/App.tsx';
const NOT_FOR_RELEASE = [
  /^(node_modules\/@badator\/)?(dev|test|bench)\//,
  /^mobile\/(jest\/|src\/.*\.test\.tsx?$)/,
];

/** A bundle's source files, as paths from the project's root. */
const sourcesOf = (bundle: string): string[] =>
  JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map((source) =>
    source.replaceAll('\\', '/').replace(/^\//, ''),
  );

/** What is wrong with the bundles that Expo exported to `exportFolder`. */
export const bundleProblems = (exportFolder: string) =>
  PLATFORMS.flatMap((platform) => {
    const folder = join(exportFolder, '_expo/static/js', platform);
    const sources = (existsSync(folder) ? readdirSync(folder) : [])
      .filter((name) => name.endsWith('.js'))
      .flatMap((name) => sourcesOf(join(folder, name)));
    // Without this, paths written another way would pass unread.
    if (!sources.includes(APP)) return [`No ${platform} bundle holds ${APP}.`];
    return sources
      .filter((source) => NOT_FOR_RELEASE.some((rule) => rule.test(source)))
      .map((source) => `The ${platform} bundle holds ${source}.`);
  });
