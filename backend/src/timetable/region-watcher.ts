import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { Source, isRemote } from '../common/source.js';
import type { DataSettings } from '../config/settings.js';
import { feedFilesIn } from './gtfs/feed-files.js';
import { DATA_LIMITS, loadChangedRegion, loadRegion } from './load-region.js';
import type { Region } from './timetable.types.js';

/** Files are read once this many polls in a row have found them untouched. */
const QUIET_POLLS = 2;
const POLLS_PER_DOWNLOAD = 60;

/** Of a folder, only the GTFS files: live data or notices may be kept beside them. */
const localFiles = async (settings: DataSettings): Promise<string[]> => {
  const { GTFS_SOURCE, TOWNS_FILE, ADDRESSES_FILE, BARRIERS_FILE } = settings;
  const feed = isRemote(GTFS_SOURCE)
    ? []
    : await feedFilesIn(GTFS_SOURCE).then(
        (names) => names.map((name) => join(GTFS_SOURCE, name)),
        () => [GTFS_SOURCE],
      );
  return [...feed, TOWNS_FILE, ADDRESSES_FILE, BARRIERS_FILE].filter(
    (path) => path !== undefined,
  );
};

const stampOf = (path: string): Promise<string> =>
  stat(path).then(
    ({ ino, size, ctimeMs }) => `${path} ${ino} ${size} ${ctimeMs}`,
    () => `${path} missing`,
  );

/** Loads the data files, and loads them again when they have changed and come to rest. */
export class RegionWatcher {
  /** How many polls ago a local file last changed. */
  quietPolls = 0;
  private feed: Source;
  private stamps = '';
  private isStale = false;

  constructor(private settings: DataSettings) {
    this.feed = new Source(settings.GTFS_SOURCE, DATA_LIMITS);
  }

  async first(): Promise<Region> {
    await this.wereTouched();
    this.isStale = false;
    const region = await loadRegion(this.settings, this.feed);
    // Stickers carry the codes, so a reload keeps to the same column.
    const STOP_CODE_FIELD = region.timetable.stopCodeField;
    this.settings = { ...this.settings, STOP_CODE_FIELD };
    return region;
  }

  /** A newer Region, or null when there is none yet. */
  async poll(): Promise<Region | null> {
    if (await this.wereTouched()) return null;
    if (++this.quietPolls < QUIET_POLLS) return null;
    const { GTFS_SOURCE } = this.settings;
    const downloadIsDue =
      isRemote(GTFS_SOURCE) && this.quietPolls % POLLS_PER_DOWNLOAD === 0;
    if (!this.isStale && !downloadIsDue) return null;

    // A new Source reads the feed even when only a file beside it has changed.
    if (this.isStale) this.feed = new Source(GTFS_SOURCE, DATA_LIMITS);
    this.isStale = false;
    const region = await loadChangedRegion(this.feed, this.settings);
    return (await this.wereTouched()) ? null : region;
  }

  cancel(): void {
    this.feed.cancel();
  }

  private async wereTouched(): Promise<boolean> {
    const paths = await localFiles(this.settings);
    const stamps = (await Promise.all(paths.map(stampOf))).join();
    if (stamps === this.stamps) return false;
    this.stamps = stamps;
    this.isStale = true;
    this.quietPolls = 0;
    return true;
  }
}
