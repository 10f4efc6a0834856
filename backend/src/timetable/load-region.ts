import { MEGABYTE, Source } from '../common/source.js';
import type { DataSettings } from '../config/settings.js';
import { buildRegion } from './build-region.js';
import { fileAt, withFeedFiles } from './gtfs/feed-files.js';
import type { Region } from './timetable.types.js';

export const DATA_LIMITS = { maxBytes: 512 * MEGABYTE, timeoutMs: 5 * 60_000 };

/** Null when `source` has not changed since it was last read. */
export const loadChangedRegion = (
  source: Source,
  settings: DataSettings,
): Promise<Region | null> => {
  const [towns, addresses, barriers] = [
    settings.TOWNS_FILE,
    settings.ADDRESSES_FILE,
    settings.BARRIERS_FILE,
  ].map((path) => (path ? fileAt(path) : undefined));
  return source.withPath((path) =>
    withFeedFiles(path, (feed) =>
      buildRegion(
        { feed, towns, addresses, barriers },
        settings.STOP_CODE_FIELD,
      ),
    ),
  );
};

export const loadRegion = async (
  settings: DataSettings,
  source = new Source(settings.GTFS_SOURCE, DATA_LIMITS),
): Promise<Region> => {
  const region = await loadChangedRegion(source, settings);
  if (!region) throw new Error(`${source.name} has been read before`);
  return region;
};
