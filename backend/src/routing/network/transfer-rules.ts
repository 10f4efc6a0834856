import {
  NONE,
  type Stop,
  type TransferRule,
} from '../../timetable/timetable.types.js';
import { fromSide, toSide, type Node } from './nodes.js';

const TIMED = 1;
const MINIMUM_TIME = 2;
const FORBIDDEN = 3;
export const STAY_ON_BOARD = 4;
export const MUST_GET_OFF = 5;

/** What a change takes on top of its walk. */
export const CHANGE_MARGIN_SEC = 120;

export const isChangeRule = (rule: TransferRule): boolean =>
  rule.type <= FORBIDDEN && rule.fromStop !== NONE && rule.toStop !== NONE;

/** GTFS's order: a trip outweighs two lines, and a line two exact stops. */
const closeness = (side: Node, node: Node, stops: readonly Stop[]): number => {
  const exactStop = side.stop === node.stop ? 1 : 0;
  if (!exactStop && side.stop !== stops[node.stop].parent) return -Infinity;
  if (side.tripId)
    return side.tripId === node.tripId ? 9 + exactStop : -Infinity;
  if (side.line === NONE) return exactStop;
  return side.line === node.line ? 3 + exactStop : -Infinity;
};

/** The most specific of `rules` that covers a change. */
export const ruleFor = (
  rules: readonly TransferRule[],
  from: Node,
  to: Node,
  stops: readonly Stop[],
): TransferRule | undefined => {
  let best: TransferRule | undefined;
  let bestScore = -Infinity;
  for (const rule of rules) {
    const score =
      closeness(fromSide(rule), from, stops) +
      closeness(toSide(rule), to, stops);
    if (score > bestScore) [best, bestScore] = [rule, score];
  }
  return best;
};

export const rulesLeaving = (
  rules: readonly TransferRule[],
  from: Node,
  stops: readonly Stop[],
): TransferRule[] =>
  rules.filter((rule) => closeness(fromSide(rule), from, stops) >= 0);

/** The least time from arriving to leaving; null when the change is forbidden. */
export const changeSeconds = (
  rule: TransferRule | undefined,
  walk: number,
): number | null => {
  if (rule?.type === FORBIDDEN) return null;
  if (rule?.type === TIMED) return 0;
  if (rule?.type === MINIMUM_TIME && rule.minSeconds !== NONE)
    return rule.minSeconds;
  // Feeds fill min_transfer_time with 0 where they mean nothing by it.
  return Math.max(walk + CHANGE_MARGIN_SEC, rule?.minSeconds ?? 0);
};
