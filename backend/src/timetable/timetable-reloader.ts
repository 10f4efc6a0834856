import { isoDate } from '@badator/contract';
import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';

import { Clock } from '../common/clock.js';
import { InputError, reasonOf } from '../common/errors.js';
import { HealthRegistry, type PartHealth } from '../health/health-registry.js';
import { RegionWatcher } from './region-watcher.js';
import { mayBeUnfinished, objectionTo, startsLater } from './replacement.js';
import { movedCodes, type MovedCode } from './stop-codes.js';
import { TimetableService } from './timetable.service.js';
import type { Region } from './timetable.types.js';

const POLL_MS = 1000;
/** How long a feed that may be a stalled copy has to lie untouched before it is believed. */
const DOUBTFUL_POLLS = 10;
const MAX_CODES_LISTED = 50;

interface TimetableHealth extends PartHealth {
  firstDate: string;
  lastDate: string;
  /** After today. Below 0 once the timetable has run out. */
  daysLeft: number;
  loadedAt: string;
  skipped: number;
  movedCodes: MovedCode[];
  /** The first date of a newer timetable that is waiting to go live. */
  nextStarts?: string;
  /** Why the newest files are not being served. */
  reloadError?: string;
}

/** Puts each sound new timetable into service, and tells the log and /health about the others. */
@Injectable()
export class TimetableReloader implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger('Timetable');
  private isBusy = false;
  private waiting: Region | null = null;
  private loadedAt: number;
  private moved: MovedCode[] = [];
  private reloadError?: string;

  constructor(
    private readonly timetables: TimetableService,
    private readonly watcher: RegionWatcher,
    private readonly clock: Clock,
    health: HealthRegistry,
  ) {
    this.loadedAt = this.now;
    health.add('timetable', () => this.health());
  }

  private get now(): number {
    return this.clock.seconds();
  }

  private get today(): number {
    return this.timetables.region.timetable.zone.dayOf(this.now);
  }

  onModuleInit(): void {
    this.logLoad();
  }

  onModuleDestroy(): void {
    this.watcher.cancel();
  }

  @Interval('timetable', POLL_MS)
  async poll(): Promise<void> {
    if (this.isBusy) return;
    this.isBusy = true;
    try {
      await this.lookForNewer();
      if (this.waiting && this.isDue(this.waiting)) {
        await this.serve(this.waiting);
      }
    } catch (error) {
      const reason = reasonOf(error);
      if (reason !== this.reloadError) {
        this.logger.error(`The old timetable stays in service. ${reason}`);
      }
      this.reloadError = reason;
    } finally {
      this.isBusy = false;
    }
  }

  private async lookForNewer(): Promise<void> {
    const next = await this.watcher.poll();
    if (this.watcher.quietPolls === 0) this.waiting = null;
    if (!next) return;
    const objection = objectionTo(this.timetables.region, next, this.today);
    if (objection) throw new InputError(objection);
    this.waiting = next;
    this.reloadError = undefined;
  }

  private isDue(next: Region): boolean {
    const { region } = this.timetables;
    const isDoubtful =
      this.watcher.quietPolls < DOUBTFUL_POLLS && mayBeUnfinished(region, next);
    return !isDoubtful && !startsLater(region, next, this.now);
  }

  private async serve(next: Region): Promise<void> {
    this.waiting = null;
    const before = this.timetables.region.timetable;
    await this.timetables.replace(next);
    this.loadedAt = this.now;
    this.moved = movedCodes(before, next.timetable);
    this.logLoad();
  }

  private logLoad(): void {
    const { timetable, report } = this.timetables.region;
    this.logger.log(
      `Serving ${timetable.tripsById.size} trips until ${isoDate(timetable.lastDay)}`,
    );
    for (const problem of report.describe()) this.logger.warn(problem);
    for (const { code, fromStopId, toStopId } of this.moved) {
      this.logger.warn(
        `Stop code ${code} has moved from stop ${fromStopId} to stop ${toStopId}: check its sticker`,
      );
    }
  }

  private health(): TimetableHealth {
    const { timetable, report } = this.timetables.region;
    const daysLeft = timetable.lastDay - this.today;
    return {
      ok: daysLeft >= 0 && this.reloadError === undefined,
      firstDate: isoDate(timetable.firstDay),
      lastDate: isoDate(timetable.lastDay),
      daysLeft,
      loadedAt: timetable.zone.format(this.loadedAt),
      skipped: report.count,
      movedCodes: this.moved.slice(0, MAX_CODES_LISTED),
      nextStarts:
        this.waiting && this.waiting.timetable.firstDay >= this.today
          ? isoDate(this.waiting.timetable.firstDay)
          : undefined,
      reloadError: this.reloadError,
    };
  }
}
