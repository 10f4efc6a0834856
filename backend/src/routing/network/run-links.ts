import { metresBetween } from '../../common/geo.js';
import { groupBy } from '../../timetable/collections.js';
import type { Timetable } from '../../timetable/timetable.types.js';
import { endOf, lastCallOf, stopOf, type Run } from './runs.js';
import { MUST_GET_OFF, STAY_ON_BOARD } from './transfer-rules.js';

// A block only says that one bus works both trips. After a long break or an
// empty run to another stop, the driver will have asked everyone to leave.
const MAX_BLOCK_LAYOVER_SEC = 30 * 60;
const MAX_BLOCK_GAP_METRES = 200;

/** A rider may stay on board as `from` becomes `to`. */
export interface RunLink {
  from: Run;
  to: Run;
}

const byStart = (a: Run, b: Run): number => a.start - b.start;

const blockLinks = ({ stops }: Timetable, runs: readonly Run[]): RunLink[] => {
  const blocks = groupBy(
    runs.filter((run) => run.trip.blockId),
    (run) => `${run.day} ${run.trip.blockId}`,
  );
  return [...blocks.values()]
    .map((block) => block.sort(byStart))
    .flatMap((block) =>
      block.slice(1).map((to, index) => ({ from: block[index], to })),
    )
    .filter(({ from, to }) => {
      const last = stops[stopOf(from, lastCallOf(from))];
      return (
        to.start - endOf(from) <= MAX_BLOCK_LAYOVER_SEC &&
        metresBetween(last, stops[stopOf(to, 0)]) <= MAX_BLOCK_GAP_METRES
      );
    });
};

/** From transfers.txt, and from blocks where it says nothing else. */
export const linkRuns = (
  timetable: Timetable,
  runs: readonly Run[],
): RunLink[] => {
  const rules = groupBy(timetable.transferRules, (rule) => rule.type);
  const allowed = rules.get(STAY_ON_BOARD) ?? [];
  const refused = groupBy(
    rules.get(MUST_GET_OFF) ?? [],
    (rule) => rule.fromTripId,
  );
  const continued = new Set(allowed.map((rule) => rule.fromTripId));
  const continuing = new Set(allowed.map((rule) => rule.toTripId));
  const runsOf = groupBy(
    runs
      .filter(({ trip }) => continued.has(trip.id) || continuing.has(trip.id))
      .sort(byStart),
    (run) => run.trip.id,
  );

  const stated = allowed.flatMap((rule) =>
    (runsOf.get(rule.fromTripId) ?? []).flatMap((from) => {
      const ownEnd = from.trip.start + from.arrivals[lastCallOf(from)];
      const to = runsOf
        .get(rule.toTripId)
        ?.find(
          (run) => run.day === from.day + (run.trip.start < ownEnd ? 1 : 0),
        );
      return to ? [{ from, to }] : [];
    }),
  );
  const implied = blockLinks(timetable, runs).filter(
    ({ from, to }) =>
      !continued.has(from.trip.id) &&
      !continuing.has(to.trip.id) &&
      !refused.get(from.trip.id)?.some((rule) => rule.toTripId === to.trip.id),
  );
  return [...stated, ...implied];
};
