import {
  DAY_MS,
  MINUTE_MS,
  dayAt,
  instantAt,
  isoDate,
  offsetAt,
  type ZoneOffset,
} from '@badator/contract';
import { Temporal } from 'temporal-polyfill';

const ERA_MS = 100 * DAY_MS;
const LOOK_BACK_MS = 10 * DAY_MS;
const LOOK_AHEAD_MS = 370 * DAY_MS;

const twoDigits = (value: number): string =>
  String(Math.floor(value)).padStart(2, '0');

const hoursAndMinutes = (minutes: number): string =>
  `${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;

/**
 * The network's time zone. The transit core counts in epoch seconds, and in
 * days since 1970-01-01 for dates.
 */
export class Zone {
  private readonly eras = new Map<number, ZoneOffset[]>();
  private lastDate = { day: NaN, text: '' };

  /** Throws a RangeError when `name` is no IANA zone. */
  constructor(readonly name: string) {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name);
  }

  /** The offsets from at least 10 days before `seconds` to a year after. */
  offsetsAround(seconds: number): ZoneOffset[] {
    const era = Math.floor((seconds * 1000) / ERA_MS);
    let offsets = this.eras.get(era);
    if (!offsets) {
      offsets = this.listOffsets(
        era * ERA_MS - LOOK_BACK_MS,
        (era + 1) * ERA_MS + LOOK_AHEAD_MS,
      );
      this.eras.set(era, offsets);
    }
    return offsets;
  }

  dayOf(seconds: number): number {
    return dayAt(this.offsetsAround(seconds), seconds * 1000);
  }

  /** When the network's clocks read what the UTC fields of `wallTimeMs` do. */
  secondsAt(wallTimeMs: number): number {
    return instantAt(this.offsetsAround(wallTimeMs / 1000), wallTimeMs) / 1000;
  }

  /** What a service day's GTFS times count from: local noon minus 12 hours. */
  originOf(day: number): number {
    return this.secondsAt((day + 0.5) * DAY_MS) - 12 * 3600;
  }

  /** `2027-03-28T08:00:00+02:00` */
  format(seconds: number): string {
    const offset = offsetAt(this.offsetsAround(seconds), seconds * 1000);
    const wallTime = seconds * 1000 + offset * MINUTE_MS;
    const day = Math.floor(wallTime / DAY_MS);
    if (day !== this.lastDate.day) this.lastDate = { day, text: isoDate(day) };
    const ofDay = (wallTime - day * DAY_MS) / 1000;
    const time = `${hoursAndMinutes(ofDay / 60)}:${twoDigits(ofDay % 60)}`;
    const sign = offset < 0 ? '-' : '+';
    return `${this.lastDate.text}T${time}${sign}${hoursAndMinutes(Math.abs(offset))}`;
  }

  private listOffsets(fromMs: number, toMs: number): ZoneOffset[] {
    const offsets: ZoneOffset[] = [];
    let moment: Temporal.ZonedDateTime | null =
      Temporal.Instant.fromEpochMilliseconds(fromMs).toZonedDateTimeISO(
        this.name,
      );
    while (moment && moment.epochMilliseconds <= toMs) {
      offsets.push({
        fromMs: moment.epochMilliseconds,
        offsetMinutes: Math.round(moment.offsetNanoseconds / 60e9),
      });
      moment = moment.getTimeZoneTransition('next');
    }
    return offsets;
  }
}
