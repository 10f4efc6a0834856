import { groupBy } from './group-by.js';
import type { Nodes } from './nodes.js';
import { arrivalOf, departureOf, endOf, type Run } from './runs.js';

/**
 * Runs that make the same calls and never overtake each other, in order. RAPTOR
 * relies on this: the first one that a rider can catch is the best to be on.
 */
export interface Lane {
  /** By call. */
  nodes: Int32Array;
  access: Uint8Array;
  /** By call: no run gets from call i to call j in less than `pace[j] - pace[i]`. */
  pace: Int32Array;
  runs: readonly Run[];
  /** By run: its first departure and last arrival. */
  starts: Int32Array;
  ends: Int32Array;
}

const staysBehind = (run: Run, ahead: Run): boolean => {
  if (run.arrivals === ahead.arrivals && run.departures === ahead.departures) {
    return true;
  }
  for (let call = 0; call < run.arrivals.length; call++) {
    if (arrivalOf(run, call) < arrivalOf(ahead, call)) return false;
    if (departureOf(run, call) < departureOf(ahead, call)) return false;
  }
  return true;
};

const sameAccess = ({ access }: Run, other: Run): boolean =>
  access === other.access ||
  access.every((bits, call) => bits === other.access[call]);

const bestPace = (runs: readonly Run[]): Int32Array => {
  const pace = new Int32Array(runs[0].arrivals.length).fill(2 ** 30, 1);
  for (const { arrivals, departures } of runs) {
    for (let call = 1; call < pace.length; call++) {
      pace[call] = Math.min(pace[call], arrivals[call] - departures[call - 1]);
    }
  }
  for (let call = 1; call < pace.length; call++) pace[call] += pace[call - 1];
  return pace;
};

export const laneOf = (
  runs: readonly Run[],
  nodes: Int32Array,
  pace = bestPace(runs),
): Lane => ({
  nodes,
  access: runs[0].access,
  pace,
  runs,
  starts: new Int32Array(runs.map((run) => run.start)),
  ends: new Int32Array(runs.map(endOf)),
});

const separateOvertakers = (runs: Run[]): Run[][] => {
  const queues: Run[][] = [];
  for (const run of runs.sort((a, b) => a.start - b.start)) {
    const queue = queues.find(
      (others) =>
        sameAccess(run, others[0]) &&
        staysBehind(run, others[others.length - 1]),
    );
    if (queue) queue.push(run);
    else queues.push([run]);
  }
  return queues;
};

export const buildLanes = (runs: readonly Run[], nodes: Nodes): Lane[] => {
  const alike = groupBy(runs, ({ trip }) =>
    nodes.singlesOut(trip) ? trip : trip.pattern,
  );
  return [...alike.values()]
    .flatMap(separateOvertakers)
    .map((queue) => laneOf(queue, nodes.along(queue[0].trip)));
};
