import type { LiveOverlay } from '../../realtime/overlay.types.js';
import type { Timetable } from '../../timetable/timetable.types.js';
import type { Nodes } from './nodes.js';
import { liveSchedule, plannedSchedule, type Schedule } from './schedule.js';

/** How far from the time asked for a journey may end: it can start 48 hours away. */
export const HORIZON_SEC = 60 * 3600;

const PERIOD_SEC = 7 * 24 * 3600;
/** Enough for every day that can be planned. */
const MAX_PERIODS = 6;

interface Entry {
  planned: Schedule;
  overlay: LiveOverlay | null;
  current: Schedule;
}

/** One schedule serves all the searches of a week, and is built on first use. */
export class ScheduleCache {
  private readonly periods = new Map<number, Entry>();

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes,
  ) {}

  around(seconds: number, overlay: LiveOverlay): Schedule {
    const entry = this.entry(Math.floor(seconds / PERIOD_SEC));
    if (overlay.runs.length === 0) return entry.planned;
    if (entry.overlay !== overlay) {
      entry.current = liveSchedule(entry.planned, this.nodes, overlay);
      entry.overlay = overlay;
    }
    return entry.current;
  }

  private entry(period: number): Entry {
    let entry = this.periods.get(period);
    if (!entry) {
      const planned = plannedSchedule(this.timetable, this.nodes, {
        from: period * PERIOD_SEC - HORIZON_SEC,
        to: (period + 1) * PERIOD_SEC + HORIZON_SEC,
      });
      entry = { planned, overlay: null, current: planned };
      if (this.periods.size === MAX_PERIODS) {
        this.periods.delete(Math.min(...this.periods.keys()));
      }
      this.periods.set(period, entry);
    }
    return entry;
  }
}
