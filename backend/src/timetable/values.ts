import { DAY_MS, isoDate, type Coordinates } from '@badator/contract';

import type { CsvRow } from '../common/csv-row.js';

/** In place of a value that is absent, and of one that is there but makes no sense. */
export const BLANK = -1;
export const UNREADABLE = -2;

export const MAX_INT32 = 2 ** 31 - 1;
const TIME = /^\d\d?(:[0-5]\d){1,2}$/;
const DATE = /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

export const parseCount = (text: string): number => {
  if (text === '') return BLANK;
  const value = Number(text);
  return Number.isInteger(value) && value >= 0 && value <= MAX_INT32
    ? value
    : UNREADABLE;
};

const digitAt = (text: string, position: number): number =>
  position >= 0 && position < text.length ? text.charCodeAt(position) - 48 : 0;

const pairAt = (text: string, position: number): number =>
  digitAt(text, position) * 10 + digitAt(text, position + 1);

/** `25:30:00` or `8:05`, in seconds. It runs for every call, so it cuts no strings. */
export const parseTime = (text: string): number => {
  if (text === '') return BLANK;
  if (!TIME.test(text)) return UNREADABLE;
  const colon = text[1] === ':' ? 1 : 2;
  return (
    pairAt(text, colon - 2) * 3600 +
    pairAt(text, colon + 1) * 60 +
    pairAt(text, colon + 4)
  );
};

/** `20270328` or `2027-03-28`, as a day. Dates before 1970 are day 0. */
export const parseDay = (text: string): number => {
  const date = DATE.exec(text)?.slice(1).join('-') ?? '';
  const day = Date.parse(date) / DAY_MS;
  return !Number.isNaN(day) && isoDate(day) === date
    ? Math.max(day, 0)
    : UNREADABLE;
};

/** With a decimal point or comma; NaN for anything else. */
export const parseDecimal = (text: string): number => {
  const plain = text.replace('\u2212', '-');
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : NaN;
};

/** Exports write 0, 0 for a place that was never located. */
const isOnEarth = ({ lat, lon }: Coordinates): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

export const coordinatesIn = (
  row: CsvRow,
  latColumn: string,
  lonColumn: string,
): Coordinates | null => {
  const point = {
    lat: parseDecimal(row.get(latColumn)),
    lon: parseDecimal(row.get(lonColumn)),
  };
  return isOnEarth(point) ? point : null;
};

/** On one line, with single spaces. It is a copy, since a slice would keep its file in memory. */
export const tidy = (name: string): string =>
  Buffer.from(
    name
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  ).toString();
