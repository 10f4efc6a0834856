import type { LiveOverlay } from '../../realtime/overlay.types.js';
import { entryOf } from '../../timetable/collections.js';
import type { Timetable } from '../../timetable/timetable.types.js';
import type { PacedLoop } from './change-graph.js';
import type { Nodes } from './nodes.js';
import { liveSchedule, planSchedule, type Schedule } from './schedule.js';

/** How far from the time asked for a journey may end: it can start 48 hours away. */
export const HORIZON_SEC = 60 * 3600;

const PERIOD_SEC = 7 * 24 * 3600;
/** Enough for every day that can be planned. */
const MAX_PERIODS = 6;

interface Period {
  work: Generator<Schedule | null>;
  planned: Schedule | null;
  live: { overlay: LiveOverlay; schedule: Schedule } | null;
}

/** One schedule serves all the searches of a week, and is built on first use. */
export class ScheduleCache {
  private readonly periods = new Map<number, Period>();

  constructor(
    private readonly timetable: Timetable,
    private readonly nodes: Nodes,
  ) {}

  /** Builds ahead of `around`, which would do it without a pause. */
  async prepare(seconds: number, forEach: PacedLoop): Promise<void> {
    const period = this.periodAt(seconds);
    if (period.planned) return;
    await forEach(period.work, (schedule) => {
      period.planned ??= schedule;
    });
  }

  around(seconds: number, overlay: LiveOverlay): Schedule {
    const period = this.periodAt(seconds);
    for (const schedule of period.work) period.planned ??= schedule;
    const { planned } = period;
    if (!planned) throw new Error('Building this schedule failed before.');
    if (overlay.runs.length === 0) return planned;
    if (period.live?.overlay !== overlay) {
      period.live = {
        overlay,
        schedule: liveSchedule(planned, this.nodes, overlay),
      };
    }
    return period.live.schedule;
  }

  private periodAt(seconds: number): Period {
    const { periods } = this;
    const number = Math.floor(seconds / PERIOD_SEC);
    return entryOf(periods, number, () => {
      if (periods.size === MAX_PERIODS)
        periods.delete(Math.min(...periods.keys()));
      const work = planSchedule(this.timetable, this.nodes, {
        from: number * PERIOD_SEC - HORIZON_SEC,
        to: (number + 1) * PERIOD_SEC + HORIZON_SEC,
      });
      return { work, planned: null, live: null };
    });
  }
}
