import { forEachPaced } from '../common/pacer.js';
import type { Timetable } from '../timetable/timetable.types.js';
import { carriedOver, reportNaming } from './carry-over.js';
import type { Feed } from './feed-message.js';
import { forecastOf, hasPassed, isFresh } from './forecast.js';
import {
  isOver,
  isUnderWay,
  untracked,
  withEarlierCalls,
  type KnownRun,
} from './known-run.js';
import { locateCalls } from './locate-calls.js';
import { amendedTrip } from './made-up-trip.js';
import type { RunStatus } from './overlay.types.js';
import { RunMatcher } from './run-matcher.js';
import { runKey, type ScheduledRun } from './scheduled-run.js';
import { Relation, type TripReport } from './trip-report.js';

/** Far more buses than any region has out. Past it, the oldest news goes first. */
const MAX_RUNS = 50_000;

const STATUS: Partial<Record<TripReport['relation'], RunStatus>> = {
  [Relation.CANCELED]: 'cancelled',
  [Relation.DELETED]: 'deleted',
};

/** A publisher that is moving on from ADDED sends such a trip in both forms. */
const withoutRepeats = (reports: readonly TripReport[]): TripReport[] => {
  const newer = new Set(
    reports
      .filter(({ relation }) =>
        [Relation.NEW, Relation.DUPLICATED].includes(relation),
      )
      .flatMap(({ tripId, copy }) => [tripId ?? [], copy.tripId ?? []].flat()),
  );
  return reports.filter(
    ({ relation, tripId = '' }) =>
      relation !== Relation.ADDED || !newer.has(tripId),
  );
};

/** The runs that polls have told of, on one timetable. Immutable. */
export class RunMemory {
  constructor(
    private readonly timetable: Timetable,
    readonly runs: ReadonlyMap<string, KnownRun> = new Map(),
    /** How many of the latest feed's trip updates named no run. */
    readonly unmatched = 0,
  ) {}

  async after(feed: Feed<TripReport>, now: number): Promise<RunMemory> {
    const matcher = new RunMatcher(this.timetable);
    const extraBuses = this.extraBusesById();
    const runs = new Map<string, KnownRun>();
    let unmatched = 0;
    await forEachPaced(withoutRepeats(feed.items), (report) => {
      const run =
        matcher.match(report, feed.publishedAt) ??
        extraBuses.get(report.tripId ?? '');
      const known = run && this.reported(run, report, feed, now);
      if (known) runs.set(runKey(known), known);
      else unmatched++;
    });
    await forEachPaced(this.outliving(feed, runs, now), (run) =>
      runs.set(
        runKey(run),
        run.tracked ? untracked(run, feed.publishedAt) : run,
      ),
    );
    const current = [...runs].filter(([, run]) => !isOver(run, now));
    const kept = new Map(current.slice(0, MAX_RUNS));
    return new RunMemory(this.timetable, kept, unmatched);
  }

  /** The same knowledge on a new timetable, for the runs that it still has. */
  async movedTo(timetable: Timetable): Promise<RunMemory> {
    const matcher = new RunMatcher(timetable);
    const runs = new Map<string, KnownRun>();
    await forEachPaced(this.runs.values(), (known) => {
      const run = matcher.match(
        reportNaming(known, this.timetable),
        known.startsAt,
      );
      if (run)
        runs.set(
          runKey(run),
          carriedOver(known, run, this.timetable, timetable),
        );
    });
    return new RunMemory(timetable, runs, this.unmatched);
  }

  /** A later update or cancellation may name an extra bus by its id alone. */
  private extraBusesById(): Map<string, ScheduledRun> {
    const extras = [...this.runs.values()].filter((run) => !run.replaces);
    return new Map(extras.map((run) => [run.trip.id, run]));
  }

  private reported(
    run: ScheduledRun,
    report: TripReport,
    { publishedAt, receivedAt }: Feed<TripReport>,
    now: number,
  ): KnownRun | undefined {
    const status = STATUS[report.relation] ?? 'running';
    const { calls, delay } =
      status === 'running' ? report : { calls: [], delay: undefined };
    const located = locateCalls(this.timetable, run, calls);
    if (calls.length > 0 && !located.some(Boolean)) return undefined;

    const measuredAt = Math.min(report.measuredAt ?? publishedAt, receivedAt);
    const trip = amendedTrip(
      this.timetable,
      run.trip,
      located,
      report.headsign,
    );
    const before = this.remembered({ ...run, trip }, now);
    const callsMade = before ? before.forecast.findLastIndex(hasPassed) + 1 : 0;
    const forecast = forecastOf(run, located, delay, measuredAt, callsMade);
    const latest: KnownRun = {
      ...run,
      trip,
      status,
      forecast,
      skipped: located.map((call) => call?.skipped ?? false),
      tracked: forecast.some(Boolean),
    };
    if (!before) return latest;
    const noData = located.findIndex((call) => call?.noData);
    return withEarlierCalls(
      latest,
      before,
      noData < 0 ? Infinity : noData,
      now,
    );
  }

  private remembered(run: ScheduledRun, now: number): KnownRun | undefined {
    const known = this.runs.get(runKey(run));
    return known && isUnderWay(known, now)
      ? carriedOver(known, run, this.timetable)
      : undefined;
  }

  /**
   * The runs that the feed leaves out but that are still believed. A working
   * feed withdraws an extra bus, or its word on a run that has yet to start. It
   * says nothing by dropping one that is under way: the bus may have lost its
   * signal. A stale feed, or one that goes blank with buses out, is an outage.
   */
  private outliving(
    feed: Feed<TripReport>,
    reported: ReadonlyMap<string, KnownRun>,
    now: number,
  ): KnownRun[] {
    const slotOf = (run: KnownRun): string =>
      runKey({ ...run, trip: run.replaces ?? run.trip });
    const taken = new Set([...reported.values()].map(slotOf));
    const missing = [...this.runs.values()].filter(
      (run) => !taken.has(slotOf(run)),
    );
    const wentBlank =
      reported.size === 0 &&
      missing.some((run) => run.forecast.some(Boolean) && isUnderWay(run, now));
    if (wentBlank || !isFresh(feed.publishedAt, now)) return missing;
    return missing.filter((run) => run.replaces && isUnderWay(run, now));
  }
}
