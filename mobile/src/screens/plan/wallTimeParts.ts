import { DAY_MS, MINUTE_MS } from '@badator/contract';

export const PARTS = ['date', 'time'] as const;
type Part = (typeof PARTS)[number];

/**
 * Every number is a wall time: its UTC fields read what the network's clocks
 * show. An input that works in UTC therefore ignores the device's zone.
 */
export interface WallTimeInputProps {
  part: Part;
  label: string;
  value: number;
  earliest: number;
  latest: number;
  /** Only the input's own part of `picked` means anything. */
  onChange: (picked: number) => void;
}

const floorTo = (unit: number, wallTime: number): number =>
  Math.floor(wallTime / unit) * unit;

export const midnightOf = (wallTime: number): number =>
  floorTo(DAY_MS, wallTime);

/** `wallTime`, with its date or its time of day taken from `picked`. */
export const withPart = (
  wallTime: number,
  part: Part,
  picked: number,
): number => {
  const [date, time] =
    part === 'date' ? [picked, wallTime] : [wallTime, picked];
  return midnightOf(date) + floorTo(MINUTE_MS, time) - midnightOf(time);
};

/** `2027-03-28` or `08:05` */
export const isoPart = (wallTime: number, part: Part): string => {
  const [date, time] = new Date(wallTime).toISOString().split('T');
  return part === 'date' ? date : time.slice(0, 5);
};
