import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Zip, ZipPassThrough, zipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';

import { FeedBuilder } from '../../../../test/support/feed-builder.js';
import { loadRegion } from '../load-region.js';

const files = new FeedBuilder().trip('A 08:00, B 08:10').files();

const renamed = (rename: (name: string) => string) =>
  Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [rename(name), bytes]),
  );

const load = async (zip: Uint8Array) => {
  const folder = await mkdtemp(join(tmpdir(), 'badator-zip-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const GTFS_SOURCE = join(folder, 'feed.zip');
  await writeFile(GTFS_SOURCE, zip);
  return loadRegion({ GTFS_SOURCE });
};

/** With each checksum after its data, as programs that zip on the fly write it. */
const zipAsStream = () => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(files)) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
};

it.each([
  ['at the top', zipSync(files)],
  [
    'in a folder',
    zipSync({
      ...renamed((name) => `gtfs/${name}`),
      '__MACOSX/gtfs/._stops.txt': new Uint8Array(9),
    }),
  ],
  [
    'under Windows names',
    zipSync(renamed((name) => `GTFS\\${name.toUpperCase()}`)),
  ],
  ['written as a stream', zipAsStream()],
])('loads a zip with its files %s', async (_, zip) => {
  expect((await load(zip)).timetable.tripsById.size).toBe(1);
});

it('refuses a zip that is cut short', async () => {
  await expect(load(zipSync(files).subarray(0, -40))).rejects.toThrow(
    'not a complete zip file',
  );
});

it('refuses to choose between two timetables', async () => {
  const zip = zipSync({
    ...renamed((name) => `summer/${name}`),
    ...renamed((name) => `winter/${name}`),
  });
  await expect(load(zip)).rejects.toThrow('several timetables: summer, winter');
});

it.each([
  ['plain', Buffer.from(zipSync(files, { level: 0 }))],
  ['streamed', zipAsStream()],
])('refuses a %s zip in which one time is corrupt', async (_, zip) => {
  zip.write('07:00:00', zip.indexOf('08:00:00'));
  await expect(load(zip)).rejects.toThrow('stop_times.txt cannot be unzipped');
});

it('refuses a zip past the size limit without unzipping it', async () => {
  const zip = Buffer.from(zipSync(files));
  const sizeField = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(3 * 1024 ** 3, sizeField);
  await expect(load(zip)).rejects.toThrow('over 2 GB unzipped');
});
