import { wallTimeAt, type Language, type ZoneOffset } from '@badator/contract';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { eu } from 'date-fns/locale/eu';

/** ISO 8601, or epoch milliseconds. */
export type Time = string | number;

type DateStyle = 'day' | 'date';

const CALENDARS: Record<
  Language,
  { locale: Locale } & Record<DateStyle, string>
> = {
  en: { locale: enGB, day: 'EEE d MMM', date: 'd MMM yyyy' },
  es: { locale: es, day: 'EEE d MMM', date: 'd MMM yyyy' },
  eu: { locale: eu, day: 'MMM d, EEEE', date: 'yyyy/MM/dd' },
};

export const instantOf = (time: Time): number => new Date(time).getTime();

/**
 * For the moments before the network's zone has ever been fetched: a time from
 * the API carries its offset, and for any other the device's is the best guess.
 */
export const guessOffsets = (time: Time): ZoneOffset[] => {
  const written = /([+-])(\d\d):(\d\d)$/.exec(String(time));
  const offsetMinutes = written
    ? Number(`${written[1]}1`) * (Number(written[2]) * 60 + Number(written[3]))
    : -new Date(time).getTimezoneOffset();
  return [{ fromMs: 0, offsetMinutes }];
};

const wallDate = (offsets: readonly ZoneOffset[], time: Time): Date =>
  new Date(wallTimeAt(offsets, instantOf(time)));

/** `08:05` */
export const formatClock = (
  offsets: readonly ZoneOffset[],
  time: Time,
): string => wallDate(offsets, time).toISOString().slice(11, 16);

export const formatDate = (
  offsets: readonly ZoneOffset[],
  time: Time,
  style: DateStyle,
  language: Language,
): string => {
  const wall = wallDate(offsets, time);
  // date-fns reads the device's zone, where noon exists on every date.
  const noon = new Date(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    12,
  );
  const { locale, [style]: pattern } = CALENDARS[language];
  return format(noon, pattern, { locale });
};
