import { BOARD_MINUTES, isoDate } from '@badator/contract';

import type { Region, Timetable, Trip } from './timetable.types.js';

/** How much larger a share of its trips a new feed may leave dangling than the old one. */
const DANGLING_TOLERANCE = 0.05;

/** Up to this many are broken rows and not a lost part, unless they are much of the feed. */
const FEW_TRIPS = 10;

const danglingShare = ({ timetable, report }: Region): number =>
  report.danglingTrips / timetable.tripsById.size;

const hasLostTrips = (current: Region, next: Region): boolean =>
  danglingShare(next) > danglingShare(current) + DANGLING_TOLERANCE &&
  next.report.danglingTrips >
    Math.min(FEW_TRIPS, Math.ceil(next.timetable.tripsById.size / 2));

/** The files that ended cleanly before, and are now empty or cut off in a line. */
const cutOffFiles = (current: Region, next: Region): string[] =>
  [...next.report.endsCleanly]
    .filter(
      ([name, isClean]) => !isClean && current.report.endsCleanly.get(name),
    )
    .map(([name]) => name);

export const mayBeUnfinished = (current: Region, next: Region): boolean =>
  cutOffFiles(current, next).length > 0 ||
  [...current.report.endsCleanly.keys()].some(
    (name) => !next.report.endsCleanly.has(name),
  );

/** Why riders are better off with the timetable they have; null when they are not. */
export const objectionTo = (
  current: Region,
  next: Region,
  today: number,
): string | null => {
  const { lastDay } = next.timetable;
  if (lastDay < today && today <= current.timetable.lastDay) {
    return `The new timetable ended on ${isoDate(lastDay)}`;
  }
  if (next.towns.size === 0 && current.towns.size > 0)
    return 'The new TOWNS_FILE is empty';
  if (next.streets.length === 0 && current.streets.length > 0)
    return 'The new ADDRESSES_FILE is empty';
  const cutOff = cutOffFiles(current, next);
  if (cutOff.length > 0 && next.report.count > current.report.count) {
    return `The new timetable looks incomplete: ${cutOff.join(', ')} is cut off`;
  }
  if (hasLostTrips(current, next)) {
    return `The new timetable looks incomplete: its files disagree on ${Math.ceil(next.report.danglingTrips)} trips`;
  }
  return null;
};

/** In epoch seconds, for each trip that runs on `day`. */
const timesOn = (
  timetable: Timetable,
  day: number,
  timeOf: (trip: Trip) => number,
): number[] => {
  const running = timetable.servicesOn(day);
  const origin = timetable.zone.originOf(day);
  return timetable.patterns.flatMap(({ trips }) =>
    trips
      .filter(({ service }) => running[service])
      .map((trip) => origin + timeOf(trip)),
  );
};

/**
 * A timetable published ahead must not take away the buses that run until it
 * starts. They include the old one's last night buses, until its own are due.
 */
export const startsLater = (
  { timetable: current }: Region,
  { timetable: next }: Region,
  now: number,
): boolean => {
  const today = current.zone.dayOf(now);
  if (next.firstDay < today) return false;
  if (
    next.firstDay > today &&
    current.firstDay <= today &&
    today <= current.lastDay
  )
    return true;
  const endOf = ({ start, arrivals }: Trip): number =>
    start + arrivals[arrivals.length - 1];
  return (
    timesOn(current, today - 1, endOf).some((end) => end > now) &&
    timesOn(next, today, (trip) => trip.start).every(
      (start) => start > now + BOARD_MINUTES * 60,
    )
  );
};
