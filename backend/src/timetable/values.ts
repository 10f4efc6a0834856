import { DAY_MS, isoDate, type Coordinates } from '@badator/contract';

import type { CsvRow } from '../common/csv-row.js';

/** In place of a value that is absent, and of one that is there but makes no sense. */
export const BLANK = -1;
export const UNREADABLE = -2;

export const MAX_INT32 = 2 ** 31 - 1;
const TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;
const DATE = /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

export const parseCount = (text: string): number => {
  if (text === '') return BLANK;
  const value = Number(text);
  return Number.isInteger(value) && value >= 0 && value <= MAX_INT32
    ? value
    : UNREADABLE;
};

/** `25:30:00` or `8:05`, in seconds. */
export const parseTime = (text: string): number => {
  if (text === '') return BLANK;
  const parts = TIME.exec(text);
  return parts
    ? Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0)
    : UNREADABLE;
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
export const isOnEarth = ({ lat, lon }: Coordinates): boolean =>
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

/** On one line, with single spaces. */
export const tidy = (name: string): string =>
  name
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
