import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, posix } from 'node:path';
import { crc32 } from 'node:zlib';

import StreamZip, { type ZipEntry } from 'node-stream-zip';

import type { DataFile } from '../../common/csv.js';
import { InputError, reasonOf } from '../../common/errors.js';
import { FEED_FILES } from './feed.js';

const MAX_UNZIPPED_GB = 2;

type Use<T> = (files: DataFile[]) => Promise<T>;

const isFeedFile = (name: string): boolean =>
  FEED_FILES.some((known) => known === name.toLowerCase());

const checkSize = (files: readonly { size: number }[]): void => {
  const bytes = files.reduce((sum, { size }) => sum + size, 0);
  if (bytes > MAX_UNZIPPED_GB * 1024 ** 3) {
    throw new InputError(
      `The timetable is over ${MAX_UNZIPPED_GB} GB unzipped`,
    );
  }
};

export const fileAt = (path: string, name = basename(path)): DataFile => ({
  name,
  async *open() {
    try {
      yield* createReadStream(path);
    } catch (error) {
      throw new InputError(`${name} cannot be read: ${reasonOf(error)}`);
    }
  },
});

/** The names of a folder's GTFS files, as they are spelt there. */
export const feedFilesIn = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter(isFeedFile).sort();

const withFolder = async <T>(folder: string, use: Use<T>): Promise<T> => {
  const names = await feedFilesIn(folder);
  checkSize(await Promise.all(names.map((name) => stat(join(folder, name)))));
  return use(
    names.map((name) => fileAt(join(folder, name), name.toLowerCase())),
  );
};

const pathOf = ({ name }: ZipEntry): { dir: string; base: string } =>
  posix.parse(name.replaceAll('\\', '/').toLowerCase());

/** The feed at the top of the zip, or in its one folder that holds a feed. */
const feedEntries = (entries: ZipEntry[]): ZipEntry[] => {
  const known = entries.filter((entry) => isFeedFile(pathOf(entry).base));
  const folders = new Set(known.map((entry) => pathOf(entry).dir));
  if (folders.size <= 1) return known;
  if (folders.has('')) return known.filter((entry) => !pathOf(entry).dir);
  throw new InputError(
    `The zip holds several timetables: ${[...folders].join(', ')}`,
  );
};

/** The library checks neither size nor checksum of an entry that was zipped as a stream. */
async function* unzip(
  zip: StreamZip.StreamZipAsync,
  entry: ZipEntry,
): AsyncGenerator<Buffer> {
  const { size, crc } = entry;
  let [bytes, checksum] = [0, 0];
  try {
    for await (const chunk of await zip.stream(entry)) {
      bytes += chunk.length;
      if (bytes > size) throw new InputError('it is larger than the zip says');
      checksum = crc32(chunk, checksum);
      yield chunk as Buffer;
    }
    if (checksum !== crc) throw new InputError('its checksum is wrong');
  } catch (error) {
    throw new InputError(
      `${entry.name} cannot be unzipped: ${reasonOf(error)}`,
    );
  }
}

const withZip = async <T>(file: string, use: Use<T>): Promise<T> => {
  // Nothing is extracted to disk, so a Windows path in a name is harmless.
  const zip = new StreamZip.async({ file, skipEntryNameValidation: true });
  const all = await zip.entries().catch(() => {
    throw new InputError('The timetable is not a complete zip file');
  });
  try {
    const entries = feedEntries(Object.values(all));
    checkSize(entries);
    return await use(
      entries.map((entry) => ({
        name: pathOf(entry).base,
        open: () => unzip(zip, entry),
      })),
    );
  } finally {
    await zip.close();
  }
};

/** Opens the folder or zip at `path` for as long as `use` takes. */
export const withFeedFiles = async <T>(
  path: string,
  use: Use<T>,
): Promise<T> =>
  (await stat(path)).isDirectory() ? withFolder(path, use) : withZip(path, use);
