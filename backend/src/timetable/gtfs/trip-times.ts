import { isDeepStrictEqual } from 'node:util';

import { metresBetween } from '../../common/geo.js';
import { NONE, type Stop } from '../timetable.types.js';
import { BLANK } from '../values.js';
import type { Call } from './call-table.js';

const DAY = 24 * 3600;
/** The longest hop that is read as crossing midnight when its clock time goes back. */
const MAX_MIDNIGHT_HOP = 3 * 3600;

export const isTimed = ({ arrival }: Call): boolean => arrival >= 0;

/** Drops rows that are given twice. Null when two different rows claim one place. */
export const withoutRepeats = (calls: Call[]): Call[] | null => {
  const kept: Call[] = [];
  for (const call of calls) {
    const before = kept.at(-1);
    if (before?.sequence !== call.sequence) kept.push(call);
    else if (!isDeepStrictEqual(before, call)) return null;
  }
  return kept;
};

/** Reads 00:05 after 23:55 as 24:05. False when times go back in any other way. */
export const carryPastMidnight = (calls: readonly Call[]): boolean => {
  let latest = 0;
  let inOrder = true;
  const advance = (time: number): number => {
    const wraps = time < latest && time + DAY - latest <= MAX_MIDNIGHT_HOP;
    const next = wraps ? time + DAY : time;
    inOrder &&= next >= latest;
    return (latest = next);
  };
  for (const call of calls) {
    if (!isTimed(call)) continue;
    call.arrival = advance(call.arrival);
    call.departure = advance(call.departure);
  }
  return inOrder;
};

/** How far along each call is: by the feed's distances, else straight lines, else evenly. */
const progressAlong = (span: Call[], stops: readonly Stop[]): number[] => {
  const given = span.map(({ distance }) => distance - span[0].distance);
  const isRising = given.every(
    (value, at) => at === 0 || value >= given[at - 1],
  );
  if (span[0].distance !== BLANK && isRising && given.at(-1)) return given;

  if (span.every(({ stop }) => stop !== NONE)) {
    let total = 0;
    const metres = span.map(({ stop }, at) => {
      if (at > 0) total += metresBetween(stops[span[at - 1].stop], stops[stop]);
      return total;
    });
    if (total > 0) return metres;
  }
  return span.map((_, at) => at);
};

const interpolate = (span: Call[], stops: readonly Stop[]): void => {
  const last = span.length - 1;
  const progress = progressAlong(span, stops);
  const pace = (span[last].arrival - span[0].departure) / progress[last];
  for (let at = 1; at < last; at++) {
    const time = span[0].departure + Math.round(progress[at] * pace);
    span[at].arrival = span[at].departure = time;
  }
};

/** Fills the blanks between two timed calls, unless a time that lay among them is lost. */
export const fillBlankTimes = (
  calls: Call[],
  stops: readonly Stop[],
  isWhole: boolean,
): void => {
  let anchor = NONE;
  calls.forEach((call, at) => {
    if (!isWhole && at > 0 && call.sequence > calls[at - 1].sequence + 1)
      anchor = NONE;
    if (call.arrival === BLANK) return;
    if (isTimed(call) && anchor !== NONE && at - anchor > 1) {
      interpolate(calls.slice(anchor, at + 1), stops);
    }
    anchor = isTimed(call) ? at : NONE;
  });
};
