import type { ZoneOffset } from './wall-clock.js';

export interface ClockChange {
  at: string;
  offsetMinutes: number;
}

/** `GET /network` */
export interface Network {
  name: string;
  timeZone: string;
  /** The offset in force before the first of `clockChanges`. */
  offsetMinutes: number;
  /** From a week ago to at least a year ahead. */
  clockChanges: ClockChange[];
  /** The first and last dates with service, as `YYYY-MM-DD`. */
  timetable: { firstDate: string; lastDate: string };
  dataCredit: string;
}

export const zoneOffsetsOf = ({
  offsetMinutes,
  clockChanges,
}: Pick<Network, 'offsetMinutes' | 'clockChanges'>): ZoneOffset[] => [
  { fromMs: 0, offsetMinutes },
  ...clockChanges.map((change) => ({
    fromMs: Date.parse(change.at),
    offsetMinutes: change.offsetMinutes,
  })),
];
