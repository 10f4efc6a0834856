import { DAY_MS, MINUTE_MS } from '@badator/contract';
import type { Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { eu } from 'date-fns/locale/eu';

import { InputError } from '../common/errors.js';
import type { Zone } from '../timetable/zone.js';
import type { Span } from './notice-draft.js';

const EXAMPLE = 'as 2027-03-25 or 2027-03-25 08:00';
const MAX_LENGTH = 100;

const TIME =
  /[t\s](?<hour>\d\d?)(?=:|\.\d\d\s*h?$|\s*[ap]\.?\s?m)(?:[:.](?<minute>[0-5]\d))?(?::(?<second>[0-5]\d)(?:[.,]\d+)?)?\s*(?:(?<half>[ap])\.?\s?m\.?|h)?\s*(?<utc>z|utc|gmt)?(?:(?<sign>[+-])(?<offsetHour>\d\d?):?(?<offsetMinute>\d\d)?)?$/;

const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  [es, eu, enUS].map(({ localize }) =>
    localize.month(month as Month).toLowerCase(),
  ),
);

/** From 1, or 0 for another word. Basque adds an ending: martxoa, martxoaren. */
const monthNamed = (word: string): number =>
  MONTH_NAMES.findIndex((names) =>
    names.some((name) => name.startsWith(word) || word.startsWith(name)),
  ) + 1;

/** Every [year, month, day] that the text could mean. */
const readingsOf = (text: string): number[][] => {
  const digits: string[] =
    text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const yearAt = digits.findIndex((part) => part.length === 4);
  if (yearAt < 0) return [];
  const year = Number(digits[yearAt]);
  const others = digits.toSpliced(yearAt, 1).map(Number);
  const month = text
    .match(/\p{L}{3,}/gu)
    ?.map(monthNamed)
    .findLast(Boolean);
  if (month) return others.length === 1 ? [[year, month, ...others]] : [];
  if (others.length !== 2) return [];
  const [monthFirst, dayFirst] = [
    [year, ...others],
    [year, ...others.toReversed()],
  ];
  if (yearAt === 0) return [monthFirst];
  return /\d\.\d/.test(text) ? [dayFirst] : [dayFirst, monthFirst];
};

/** The wall time of each real date that the text could mean. */
const midnightsOf = (text: string): number[] => {
  const midnights = readingsOf(text).flatMap(([year, month, day]) => {
    const date = new Date(Date.UTC(year, month - 1, day));
    const exists =
      date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
    return exists ? date.getTime() : [];
  });
  return [...new Set(midnights)];
};

type TimeParts = Partial<Record<string, string>>;

/** NaN for a time that no clock shows. 24:00 is the day's end. */
const sinceMidnightMs = ({
  hour,
  minute = '0',
  second = '0',
  half,
}: TimeParts): number => {
  const hours = half
    ? (Number(hour) % 12) + (half === 'p' ? 12 : 0)
    : Number(hour);
  const time =
    (hours * 60 + Number(minute)) * MINUTE_MS + Number(second) * 1000;
  return time <= DAY_MS ? time : NaN;
};

const offsetMs = ({
  sign,
  offsetHour = '0',
  offsetMinute = '0',
}: TimeParts): number =>
  (sign === '-' ? -1 : 1) *
  (Number(offsetHour) * 60 + Number(offsetMinute)) *
  MINUTE_MS;

/**
 * A date as people type it, in the network's zone unless it has an offset. With
 * a time it is an instant; without, it spans that whole day.
 */
export const readTypedDate = (typed: string, zone: Zone): Span => {
  const text = typed.slice(0, MAX_LENGTH).trim().toLowerCase();
  const time = TIME.exec(text);
  const [midnight, another] = midnightsOf(text.slice(0, time?.index));
  const parts = time?.groups;
  const wallTime = midnight + (parts ? sinceMidnightMs(parts) : 0);
  if (Number.isNaN(wallTime)) {
    throw new InputError(
      `"${typed}" is not a date with its full year. Write it ${EXAMPLE}`,
    );
  }
  if (another !== undefined) {
    throw new InputError(
      `"${typed}" could have the day or the month first. Write it ${EXAMPLE}`,
    );
  }
  if (!parts) {
    return {
      from: zone.secondsAt(midnight),
      to: zone.secondsAt(midnight + DAY_MS),
    };
  }
  const instant =
    (parts.utc ?? parts.sign)
      ? (wallTime - offsetMs(parts)) / 1000
      : zone.secondsAt(wallTime);
  return { from: instant, to: instant };
};
