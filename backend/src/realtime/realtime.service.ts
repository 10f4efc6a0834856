import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Settings } from '../config/settings.js';
import { HealthRegistry, type PartHealth } from '../health/health-registry.js';
import { TimetableService } from '../timetable/timetable.service.js';
import { decodeFeed, type Feed } from './feed-message.js';
import { isFresh } from './forecast.js';
import { LiveState } from './live-state.js';
import type { LiveOverlay } from './overlay.types.js';
import { MAX_FEED_BYTES, Poller } from './poller.js';
import { readTripReport, type TripReport } from './trip-report.js';

interface RealtimeHealth extends PartHealth {
  configured: boolean;
  /** Of the last feed that could be read; null before the first. */
  ageSeconds?: number | null;
  updates?: number;
  matched?: number;
  /** From 0 to 1; null when the feed has no updates. */
  matchedShare?: number | null;
  problem?: string;
}

@Injectable()
export class RealtimeService
  implements OnApplicationBootstrap, OnModuleDestroy
{
  readonly poller?: Poller;
  private readonly state: () => LiveState;
  private feed?: Feed<TripReport>;

  constructor(
    timetables: TimetableService,
    settings: Settings,
    health: HealthRegistry,
    private readonly clock: Clock,
  ) {
    this.state = timetables.derive(({ timetable }) =>
      this.feed
        ? this.state().movedTo(timetable, this.clock.seconds())
        : new LiveState(timetable),
    );
    if (settings.TRIP_UPDATES_SOURCE) {
      this.poller = new Poller({
        setting: 'TRIP_UPDATES_SOURCE',
        location: settings.TRIP_UPDATES_SOURCE,
        everySeconds: settings.REALTIME_POLL_SECONDS,
        maxBytes: MAX_FEED_BYTES,
        onChange: (bytes) => this.decode(bytes),
        afterRead: () => this.apply(),
      });
    }
    health.add('realtime', () => this.health());
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.poller?.start();
  }

  onModuleDestroy(): void {
    this.poller?.stop();
  }

  /** The live data over the timetable that is being served. */
  overlay(): LiveOverlay {
    return this.state().overlayAt(this.clock.seconds());
  }

  private async decode(bytes: Buffer): Promise<void> {
    this.feed = await decodeFeed(bytes, this.clock.seconds(), readTripReport);
  }

  /** At every poll, since a timetable that went live meanwhile may lack the latest feed. */
  private async apply(): Promise<void> {
    if (this.feed) await this.state().apply(this.feed, this.clock.seconds());
  }

  private health(): RealtimeHealth {
    if (!this.poller) return { ok: true, configured: false };
    const { feed } = this;
    const { updates, matched } = this.state().matches;
    let { problem } = this.poller;
    if (!feed) problem ??= 'The feed has not answered yet';
    else if (!isFresh(feed.publishedAt, this.clock.seconds()))
      problem ??= 'The feed is stale';
    else if (updates && !matched) problem ??= 'No update matches the timetable';
    return {
      ok: !problem,
      configured: true,
      ageSeconds: feed ? this.clock.seconds() - feed.publishedAt : null,
      updates,
      matched,
      matchedShare: updates ? matched / updates : null,
      problem,
    };
  }
}
