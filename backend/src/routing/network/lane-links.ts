import type { Lane } from './lanes.js';
import type { RunLink } from './run-links.js';
import { endOf, type Run } from './runs.js';

/** A run that becomes, or comes from, another with its riders on board. */
export interface LinkedRun {
  id: number;
  lane: number;
  /** Its place in the lane. */
  rank: number;
  next: LinkedRun[];
  previous: LinkedRun[];
}

/** Where riders may stay on board, by lane. */
export interface LaneLinks {
  /** Then by rank; a lane without links has an empty list. */
  linked: readonly (readonly (LinkedRun | undefined)[])[];
  linkedCount: number;
  /** The lanes that any of its runs goes on to, or comes from. */
  nextLanes: readonly (readonly number[])[];
  previousLanes: readonly (readonly number[])[];
}

/** A delay or a cancellation can break a link, which is then left out. */
export const placeLinks = (
  lanes: readonly Lane[],
  links: readonly RunLink[],
): LaneLinks => {
  const rideable = links.filter(
    ({ from, to }) => endOf(from) <= to.start && from.start < to.start,
  );
  const wanted = new Set(rideable.flatMap(({ from, to }) => [from, to]));
  const placed = new Map<Run, LinkedRun>();
  const linked = lanes.map(({ runs }, lane) =>
    wanted.size > 0 && runs.some((run) => wanted.has(run))
      ? runs.map((run, rank) => {
          if (!wanted.has(run)) return undefined;
          placed.set(run, {
            id: placed.size,
            lane,
            rank,
            next: [],
            previous: [],
          });
          return placed.get(run);
        })
      : [],
  );
  for (const link of rideable) {
    const from = placed.get(link.from);
    const to = placed.get(link.to);
    if (!from || !to) continue;
    from.next.push(to);
    to.previous.push(from);
  }
  const lanesOn = (side: 'next' | 'previous'): number[][] =>
    linked.map((runs) => [
      ...new Set(
        runs.flatMap((run) => run?.[side] ?? []).map(({ lane }) => lane),
      ),
    ]);
  return {
    linked,
    linkedCount: placed.size,
    nextLanes: lanesOn('next'),
    previousLanes: lanesOn('previous'),
  };
};
