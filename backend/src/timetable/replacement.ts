import { isoDate } from '@badator/contract';

import type { Region } from './timetable.types.js';

/** How much larger a share of its trips a new feed may leave dangling than the old one. */
const DANGLING_TOLERANCE = 0.05;

const danglingShare = ({ timetable, report }: Region): number =>
  report.danglingTrips / timetable.tripsById.size;

/** The files that ended cleanly before, and are now cut off in a line, empty or gone. */
export const unfinishedFiles = (current: Region, next: Region): string[] =>
  [...current.report.endsCleanly]
    .filter(([name, wasClean]) => {
      const isClean = next.report.endsCleanly.get(name);
      return isClean === undefined || (wasClean && !isClean);
    })
    .map(([name]) => name);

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
  const cutOff = unfinishedFiles(current, next);
  if (cutOff.length > 0 && next.report.count > current.report.count) {
    return `The new timetable looks incomplete: ${cutOff.join(', ')} is cut off or missing`;
  }
  if (danglingShare(next) > danglingShare(current) + DANGLING_TOLERANCE) {
    return `The new timetable looks incomplete: its files disagree on ${Math.ceil(next.report.danglingTrips)} trips`;
  }
  return null;
};

/** A timetable published ahead must not take away the buses that run until it starts. */
export const startsLater = (
  { timetable: current }: Region,
  { timetable: next }: Region,
  today: number,
): boolean =>
  next.firstDay > today &&
  current.firstDay <= today &&
  today <= current.lastDay;
