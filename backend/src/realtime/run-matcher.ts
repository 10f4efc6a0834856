import { leastBy } from '../timetable/collections.js';
import {
  NONE,
  type Timetable,
  type Trip,
} from '../timetable/timetable.types.js';
import { locateCalls } from './locate-calls.js';
import { describedRun } from './made-up-trip.js';
import {
  MAX_DEVIATION_SEC,
  scheduledArrival,
  scheduledDeparture,
  type ScheduledRun,
} from './scheduled-run.js';
import { Relation, reportedTime, type TripReport } from './trip-report.js';

/** A bus on a headway stands in for the timetable's start that is this near its own. */
const SAME_START_SEC = 30 * 60;

/** Finds the run that a report is about. */
export class RunMatcher {
  constructor(private readonly timetable: Timetable) {}

  /** `publishedAt`, not the present, settles the day: an old feed is about old runs. */
  match(report: TripReport, publishedAt: number): ScheduledRun | undefined {
    if (!this.isCovered(report.day) || !this.isCovered(report.copy.day)) {
      return undefined;
    }
    switch (report.relation) {
      case Relation.NEW:
        return describedRun(this.timetable, report);
      case Relation.DUPLICATED:
        return this.copiedRun(report, publishedAt);
      case Relation.ADDED:
        return this.addedRun(report, publishedAt);
      case Relation.REPLACEMENT: {
        const original = this.timetabledRun(report, publishedAt);
        return describedRun(this.timetable, report, original) ?? original;
      }
      default:
        return this.timetabledRun(report, publishedAt);
    }
  }

  private isCovered(day?: number): boolean {
    const { firstDay, lastDay } = this.timetable;
    return day === undefined || (day >= firstDay - 1 && day <= lastDay + 1);
  }

  private timetabledRun(
    report: TripReport,
    publishedAt: number,
  ): ScheduledRun | undefined {
    const trips = this.tripsNamed(report);
    const nearestOn = (days: number[]): ScheduledRun | undefined => {
      const runs = days.flatMap((day) => this.runsOn(day, trips, report));
      return this.nearest(runs, report, publishedAt);
    };
    const around = this.daysAround(publishedAt);
    if (report.day === undefined) return nearestOn(around);
    // Some publishers date a night bus by the calendar. Its times tell the run.
    const hasTimes = report.calls.some(reportedTime);
    return nearestOn([report.day]) ?? nearestOn(hasTimes ? around : []);
  }

  private tripsNamed(report: TripReport): readonly Trip[] {
    const { tripsById, lineById, patternsOf } = this.timetable;
    const byId = tripsById.get(report.tripId ?? '');
    const line = lineById.get(report.lineId ?? '');
    if (byId || line === undefined || report.start === undefined) {
      return byId ?? [];
    }
    return patternsOf[line]
      .filter(({ directionId }) =>
        [NONE, report.directionId ?? directionId].includes(directionId),
      )
      .flatMap(({ trips }) =>
        trips.filter(({ start }) => start === report.start),
      );
  }

  /** Those of `trips` that run on `day`; none when the report could be about several. */
  private runsOn(
    day: number,
    trips: readonly Trip[],
    { start, calls }: TripReport,
  ): ScheduledRun[] {
    const services = this.timetable.servicesOn(day);
    const running = trips.filter((trip) => services[trip.service]);
    const runs = running.map((trip) => this.runOf(trip, day, trip));
    if (runs.length <= 1) return runs;
    if (running.some(({ id }) => id !== running[0].id)) return [];

    // One id with many starts comes from frequencies.txt.
    if (start === undefined) return calls.some(reportedTime) ? runs : [];
    const gapTo = (trip: Trip): number => Math.abs(trip.start - start);
    const closest = leastBy(running, gapTo) ?? running[0];
    const trip = gapTo(closest) ? { ...closest, start } : closest;
    return [
      this.runOf(trip, day, gapTo(closest) <= SAME_START_SEC ? closest : null),
    ];
  }

  private copiedRun(
    report: TripReport,
    publishedAt: number,
  ): ScheduledRun | undefined {
    const model = this.timetable.tripsById.get(report.tripId ?? '')?.[0];
    const { tripId, day, start } = report.copy;
    if (!model || start === undefined) return undefined;
    const trip = { ...model, id: tripId ?? model.id, start, blockId: '' };
    const days = day === undefined ? this.daysAround(publishedAt) : [day];
    const runs = days.map((candidate) => this.runOf(trip, candidate, null));
    return this.nearest(runs, report, publishedAt);
  }

  /** ADDED came before NEW and DUPLICATED, and publishers use it for both. */
  private addedRun(
    report: TripReport,
    publishedAt: number,
  ): ScheduledRun | undefined {
    const model = this.timetable.tripsById.get(report.tripId ?? '')?.[0];
    if (!model) return describedRun(this.timetable, report);
    const { day, start = model.start } = report;
    const alreadyRuns =
      start === model.start
        ? this.timetabledRun(report, publishedAt)
        : undefined;
    return (
      alreadyRuns ??
      this.copiedRun({ ...report, copy: { day, start } }, publishedAt)
    );
  }

  private runOf(trip: Trip, day: number, replaces: Trip | null): ScheduledRun {
    const startsAt = this.timetable.zone.originOf(day) + trip.start;
    return { trip, day, replaces, startsAt };
  }

  /** From the earliest service day that may still have a bus out, to tomorrow. */
  private daysAround(time: number): number[] {
    const { zone, latestTime } = this.timetable;
    const first = zone.dayOf(time - latestTime - MAX_DEVIATION_SEC);
    const length = zone.dayOf(time) + 2 - first;
    return Array.from({ length }, (_, index) => first + index);
  }

  /** By the report's own times if it has any, else by when it was published. */
  private nearest(
    runs: ScheduledRun[],
    report: TripReport,
    publishedAt: number,
  ): ScheduledRun | undefined {
    const timed = report.calls.filter(reportedTime).slice(0, 1);
    const distanceOf = (run: ScheduledRun): number => {
      const position = locateCalls(this.timetable, run, timed).findIndex(
        Boolean,
      );
      const time = position === NONE ? undefined : reportedTime(timed[0]);
      if (time === undefined) {
        const endsAt = scheduledArrival(run, run.trip.arrivals.length - 1);
        return Math.max(run.startsAt - publishedAt, publishedAt - endsAt, 0);
      }
      const deviation = Math.abs(time - scheduledDeparture(run, position));
      return deviation <= MAX_DEVIATION_SEC ? deviation : Infinity;
    };
    const run = leastBy(runs, distanceOf);
    return run && distanceOf(run) < Infinity ? run : undefined;
  }
}
