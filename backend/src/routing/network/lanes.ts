import { entryOf, groupBy } from '../../timetable/collections.js';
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
  /** From `rows[rank]` on, a run's arrival and departure at each call, in seconds from its start. */
  times: Int32Array;
  rows: Int32Array;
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

const bestPace = (times: Int32Array, callCount: number): Int32Array => {
  const pace = new Int32Array(callCount);
  for (let call = 1; call < callCount; call++) {
    let hop = Infinity;
    for (let cell = 2 * call; cell < times.length; cell += 2 * callCount) {
      hop = Math.min(hop, times[cell] - times[cell - 1]);
    }
    pace[call] = pace[call - 1] + hop;
  }
  return pace;
};

/** Runs that take the same time between stops share a row. */
const packTimes = (runs: readonly Run[]): Pick<Lane, 'times' | 'rows'> => {
  const times: number[] = [];
  const known = new Map<Int32Array, Map<Int32Array, number>>();
  const rows = runs.map(({ arrivals, departures }) =>
    entryOf(
      entryOf(known, arrivals, () => new Map<Int32Array, number>()),
      departures,
      () => {
        const row = times.length;
        arrivals.forEach((arrival, call) =>
          times.push(arrival, departures[call]),
        );
        return row;
      },
    ),
  );
  return { times: new Int32Array(times), rows: new Int32Array(rows) };
};

const laneOf = (runs: readonly Run[], nodes: Int32Array): Lane => {
  const { times, rows } = packTimes(runs);
  return {
    nodes,
    access: runs[0].access,
    pace: bestPace(times, nodes.length),
    runs,
    starts: new Int32Array(runs.map((run) => run.start)),
    ends: new Int32Array(runs.map(endOf)),
    times,
    rows,
  };
};

/** The lane with only the runs that `keeps` accepts; the same object if that is all of them. */
export const thinLane = (lane: Lane, keeps: (run: Run) => boolean): Lane => {
  const { nodes, access, pace, runs, times } = lane;
  if (runs.every(keeps)) return lane;
  const kept = runs.map(keeps);
  const isKept = (_: unknown, rank: number): boolean => kept[rank];
  return {
    nodes,
    access,
    pace,
    runs: runs.filter(isKept),
    starts: lane.starts.filter(isKept),
    ends: lane.ends.filter(isKept),
    times,
    rows: lane.rows.filter(isKept),
  };
};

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
