import { isBareStopCode } from '@badator/contract';

import { metresBetween } from '../common/geo.js';
import { NONE, type StopCodeField, type Timetable } from './timetable.types.js';

/** Further than roadworks would shift a stop. */
const MOVED_METRES = 500;

export const withoutLeadingZeros = (code: string): string =>
  code.replace(/^0+(?=\d)/, '');

/** `stop_code` when most of those given could be typed from a sign. */
export const chooseCodeField = (codes: readonly string[]): StopCodeField => {
  const given = codes.filter(Boolean);
  return given.filter(isBareStopCode).length > given.length / 2
    ? 'stop_code'
    : 'stop_id';
};

/** Each code's position in `codes`, or NONE where it occurs more than once. */
export const indexCodes = (codes: readonly string[]): Map<string, number> => {
  const positions = new Map<string, number>();
  codes.forEach((code, position) => {
    if (code) positions.set(code, positions.has(code) ? NONE : position);
  });
  return positions;
};

export const withoutOwnCode = (name: string, code: string): string => {
  const ending = /[([] ?([^()[\]]+?) ?[)\]]$/.exec(name);
  const isOwn =
    ending && withoutLeadingZeros(ending[1]) === withoutLeadingZeros(code);
  return (isOwn && name.slice(0, ending.index).trim()) || name;
};

export interface MovedCode {
  code: string;
  fromStopId: string;
  toStopId: string;
}

/** The codes whose stickers now show another stop: one with another id, or far away. */
export const movedCodes = (before: Timetable, after: Timetable): MovedCode[] =>
  before.stops.flatMap((from) => {
    const position = after.stopByCode.get(from.code ?? '') ?? NONE;
    if (from.code === null || position === NONE) return [];
    const to = after.stops[position];
    return to.id !== from.id || metresBetween(from, to) > MOVED_METRES
      ? [{ code: from.code, fromStopId: from.id, toStopId: to.id }]
      : [];
  });
