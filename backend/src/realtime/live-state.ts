import { mapPaced } from '../common/pacer.js';
import type { Timetable } from '../timetable/timetable.types.js';
import type { Feed } from './feed-message.js';
import type { KnownRun } from './known-run.js';
import { liveRunAt, unchangedUntil } from './live-run.js';
import type { LiveOverlay, LiveRun } from './overlay.types.js';
import { RunMemory } from './run-memory.js';
import type { TripReport } from './trip-report.js';

interface View {
  known: KnownRun;
  live: LiveRun;
  until: number;
}

const viewOf = (known: KnownRun, now: number): View => ({
  known,
  live: liveRunAt(known, now),
  until: unchangedUntil(known, now),
});

/** The live data over one timetable, from poll to poll. Times are epoch seconds. */
export class LiveState {
  private memory: RunMemory;
  private applied?: Feed<TripReport>;
  private views: View[] = [];
  private overlay: LiveOverlay = { runs: [] };
  private until = Infinity;

  constructor(timetable: Timetable) {
    this.memory = new RunMemory(timetable);
  }

  /** The latest feed's trip updates, and how many of them named a run. */
  get matches(): { updates: number; matched: number } {
    const updates = this.applied?.items.length ?? 0;
    return { updates, matched: updates - this.memory.unmatched };
  }

  /** Readers see the old overlay until the new one is whole. */
  async apply(feed: Feed<TripReport>, now: number): Promise<void> {
    if (feed === this.applied) return;
    const memory = await this.memory.after(feed, now);
    const views = await mapPaced(memory.runs.values(), (known) =>
      viewOf(known, now),
    );
    this.memory = memory;
    this.applied = feed;
    this.publish(views);
  }

  /** A state for a new timetable that knows what this one does. */
  async movedTo(timetable: Timetable, now: number): Promise<LiveState> {
    const { memory, applied } = this;
    const moved = new LiveState(timetable);
    moved.memory = await memory.movedTo(timetable);
    if (applied) await moved.apply(applied, now);
    return moved;
  }

  /** Predictions age here, so they stop being live even if no poll ever returns. */
  overlayAt(now: number): LiveOverlay {
    if (now > this.until) {
      this.publish(
        this.views.map((view) =>
          now > view.until ? viewOf(view.known, now) : view,
        ),
      );
    }
    return this.overlay;
  }

  private publish(views: View[]): void {
    this.views = views;
    this.overlay = { runs: views.map(({ live }) => live) };
    this.until = views.reduce(
      (first, { until }) => Math.min(first, until),
      Infinity,
    );
  }
}
