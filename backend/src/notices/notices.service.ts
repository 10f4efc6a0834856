import type { Notice } from '@badator/contract';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type { transit_realtime as Wire } from 'gtfs-realtime-bindings';
import { basename } from 'node:path';

import { Clock } from '../common/clock.js';
import { InputError } from '../common/errors.js';
import { Settings } from '../config/settings.js';
import { HealthRegistry } from '../health/health-registry.js';
import { decodeFeed } from '../realtime/feed-message.js';
import { MAX_FEED_BYTES, Poller } from '../realtime/poller.js';
import { entryOf } from '../timetable/collections.js';
import { TimetableService } from '../timetable/timetable.service.js';
import type { Region } from '../timetable/timetable.types.js';
import { draftOfAlert } from './alert-draft.js';
import type { NoticeDraft } from './notice-draft.js';
import { NoticeList } from './notice-list.js';
import {
  MAX_NOTICES_BYTES,
  parseNoticesFile,
  type NoticesFile,
} from './notices-file.js';

const FILE_POLL_SECONDS = 2;

@Injectable()
export class NoticesService implements OnApplicationBootstrap, OnModuleDestroy {
  readonly pollers: Poller[] = [];
  private readonly logger = new Logger('NOTICES_FILE');
  private alerts: readonly Wire.IAlert[] = [];
  /** The last good file. Its codes and dates are read against the Region being served. */
  private ownerFile?: (region: Region) => NoticesFile;
  private lists = new WeakMap<Region, NoticeList>();

  constructor(
    private readonly timetables: TimetableService,
    private readonly clock: Clock,
    { ALERTS_SOURCE, NOTICES_FILE, REALTIME_POLL_SECONDS }: Settings,
    health: HealthRegistry,
  ) {
    if (ALERTS_SOURCE) {
      this.pollers.push(
        new Poller({
          setting: 'ALERTS_SOURCE',
          location: ALERTS_SOURCE,
          everySeconds: REALTIME_POLL_SECONDS,
          maxBytes: MAX_FEED_BYTES,
          onChange: (bytes) => this.takeAlerts(bytes),
        }),
      );
    }
    if (NOTICES_FILE) {
      this.pollers.push(
        new Poller({
          setting: 'NOTICES_FILE',
          location: NOTICES_FILE,
          everySeconds: Math.min(FILE_POLL_SECONDS, REALTIME_POLL_SECONDS),
          maxBytes: MAX_NOTICES_BYTES,
          onChange: (bytes) => this.takeFile(basename(NOTICES_FILE), bytes),
        }),
      );
    }
    health.add('notices', () => {
      const problems = this.pollers.flatMap(({ problem }) => problem ?? []);
      return { ok: problems.length === 0, count: this.list().length, problems };
    });
  }

  async onApplicationBootstrap(): Promise<void> {
    await Promise.all(this.pollers.map((poller) => poller.start()));
  }

  onModuleDestroy(): void {
    for (const poller of this.pollers) poller.stop();
  }

  list(): Notice[] {
    const { region } = this.timetables;
    return entryOf(
      this.lists,
      region,
      () => new NoticeList(this.draftsFor(region), region.timetable),
    ).at(this.clock.seconds());
  }

  private draftsFor(region: Region): NoticeDraft[] {
    return [
      ...(this.ownerFile?.(region).notices ?? []),
      ...this.alerts.flatMap(
        (alert) => draftOfAlert(alert, region.timetable) ?? [],
      ),
    ];
  }

  private async takeAlerts(bytes: Buffer): Promise<void> {
    const feed = await decodeFeed(
      bytes,
      this.clock.seconds(),
      ({ alert }) => alert ?? undefined,
    );
    this.alerts = feed.items;
    this.lists = new WeakMap();
  }

  /** At start there are no last good notices, so a bad file's sound entries are served. */
  private takeFile(name: string, bytes: Buffer): void {
    const readings = new WeakMap<Region, NoticesFile>();
    const file = (region: Region): NoticesFile =>
      entryOf(readings, region, () => parseNoticesFile(name, bytes, region));
    const { problems, unknown } = file(this.timetables.region);
    if (problems.length === 0 || !this.ownerFile) {
      this.ownerFile = file;
      this.lists = new WeakMap();
    }
    if (problems.length > 0) throw new InputError(problems.join('\n'));
    for (const message of unknown) this.logger.warn(message);
  }
}
