import { entryOf } from '../collections.js';

const CACHED_DAYS = 100;
const DAYS_IN_YEAR = 366;
/** Day 0 was a Thursday. */
const weekdayOf = (day: number): number => (day + 3) % 7;

/** A row of calendar.txt. */
interface Period {
  first: number;
  last: number;
  /** From Monday. */
  weekdays: boolean[];
}

/** The days of one `service_id`. Periods are never spelt out: they may run for centuries. */
export class Service {
  private readonly periods: Period[] = [];
  private readonly exceptions = new Map<number, boolean>();

  get daysPerYear(): number {
    let days = [...this.exceptions.values()].filter(Boolean).length;
    for (const { first, last, weekdays } of this.periods) {
      const length = Math.min(last - first + 1, DAYS_IN_YEAR);
      days += (length * weekdays.filter(Boolean).length) / 7;
    }
    return Math.ceil(days);
  }

  addPeriod(period: Period): void {
    if (period.weekdays.includes(true)) this.periods.push(period);
  }

  /** A day that is both added and removed is not promised. */
  addException(day: number, runs: boolean): void {
    this.exceptions.set(day, runs && this.exceptions.get(day) !== false);
  }

  runsOn(day: number): boolean {
    return (
      this.exceptions.get(day) ??
      this.periods.some(
        ({ first, last, weekdays }) =>
          first <= day && day <= last && weekdays[weekdayOf(day)],
      )
    );
  }

  /** Days on which it runs, with the first and the last among them. */
  *outerDays(): Generator<number> {
    for (const [day, runs] of this.exceptions) if (runs) yield day;
    for (let { first, last } of this.periods) {
      while (first <= last && !this.runsOn(first)) first++;
      while (first <= last && !this.runsOn(last)) last--;
      if (first <= last) yield* [first, last];
    }
  }
}

/** Gives, for a day, 1 for each of the services that runs on it. */
export const dayLookup = (
  services: readonly Service[],
): ((day: number) => Uint8Array) => {
  const cache = new Map<number, Uint8Array>();
  return (day) => {
    if (cache.size > CACHED_DAYS) cache.clear();
    return entryOf(cache, day, () =>
      Uint8Array.from(services, (service) => Number(service.runsOn(day))),
    );
  };
};

export const dateRange = (
  services: Iterable<Service>,
): { firstDay: number; lastDay: number } => {
  let [firstDay, lastDay] = [Infinity, -Infinity];
  for (const service of services) {
    for (const day of service.outerDays()) {
      firstDay = Math.min(firstDay, day);
      lastDay = Math.max(lastDay, day);
    }
  }
  return { firstDay, lastDay };
};
