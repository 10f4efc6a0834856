import { Source, isRemote } from '../common/source.js';
import type { DataSettings } from '../config/settings.js';
import { DATA_LIMITS, loadChangedRegion, loadRegion } from './load-region.js';
import type { Region } from './timetable.types.js';

/** Files are read once this many polls in a row have found them untouched. */
const QUIET_POLLS = 2;
const POLLS_PER_DOWNLOAD = 60;

/** Loads the data files, and loads them again when they have changed and come to rest. */
export class RegionWatcher {
  /** How many polls ago a local file last changed. */
  quietPolls = 0;
  private readonly localFiles: Source[];
  private feed: Source;
  private isStale = false;

  constructor(private settings: DataSettings) {
    const { GTFS_SOURCE, TOWNS_FILE, ADDRESSES_FILE, BARRIERS_FILE } = settings;
    this.feed = new Source(GTFS_SOURCE, DATA_LIMITS);
    this.localFiles = [
      GTFS_SOURCE,
      TOWNS_FILE,
      ADDRESSES_FILE,
      BARRIERS_FILE,
    ].flatMap((path) =>
      path && !isRemote(path) ? new Source(path, DATA_LIMITS) : [],
    );
  }

  async first(): Promise<Region> {
    await this.wereTouched();
    const region = await loadRegion(this.settings, this.feed);
    // Stickers carry the codes, so a reload keeps to the same column.
    const STOP_CODE_FIELD = region.timetable.stopCodeField;
    this.settings = { ...this.settings, STOP_CODE_FIELD };
    this.isStale = false;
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

    if (this.isStale) this.feed = new Source(GTFS_SOURCE, DATA_LIMITS);
    this.isStale = false;
    const region = await loadChangedRegion(this.feed, this.settings);
    return (await this.wereTouched()) ? null : region;
  }

  cancel(): void {
    this.feed.cancel();
  }

  private async wereTouched(): Promise<boolean> {
    let touched = false;
    for (const file of this.localFiles) {
      await file.withPath(async () => {
        touched = this.isStale = true;
        this.quietPolls = 0;
      });
    }
    return touched;
  }
}
