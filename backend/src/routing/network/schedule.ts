import type { LiveOverlay } from '../../realtime/overlay.types.js';
import { groupBy } from '../../timetable/collections.js';
import type { Timetable } from '../../timetable/timetable.types.js';
import { packAdjacency, type Adjacency } from './adjacency.js';
import { placeLinks, type LaneLinks } from './lane-links.js';
import { buildLanes, thinLane, type Lane } from './lanes.js';
import type { Nodes } from './nodes.js';
import { linkRuns, type RunLink } from './run-links.js';
import {
  overlaps,
  predictedRun,
  scheduledRuns,
  serviceDaysOf,
  type Run,
  type Span,
} from './runs.js';

/** All the buses of a span of time, laid out for scanning. */
export interface Schedule extends LaneLinks {
  span: Span;
  lanes: readonly Lane[];
  /** By lane, and one more. Call c of a lane has the *slot* `firstSlot[lane] + c`. */
  firstSlot: Int32Array;
  /** By slot: the lanes' arrays of the same names, end to end. */
  nodes: Int32Array;
  access: Int32Array;
  pace: Int32Array;
  /** By node: each lane that calls there, and the call's slot. */
  calls: Adjacency;
  links: readonly RunLink[];
}

const assemble = (
  span: Span,
  lanes: readonly Lane[],
  links: readonly RunLink[],
  nodes: Nodes,
): Schedule => {
  const firstSlot = new Int32Array(lanes.length + 1);
  lanes.forEach((lane, index) => {
    firstSlot[index + 1] = firstSlot[index] + lane.nodes.length;
  });
  const bySlot = (
    valuesOf: (lane: Lane, index: number) => ArrayLike<number>,
  ): Int32Array => {
    const values = new Int32Array(firstSlot[lanes.length]);
    lanes.forEach((lane, index) =>
      values.set(valuesOf(lane, index), firstSlot[index]),
    );
    return values;
  };
  const slotNodes = bySlot((lane) => lane.nodes);
  const slotLanes = bySlot((lane, index) => lane.nodes.map(() => index));
  return {
    span,
    lanes,
    firstSlot,
    nodes: slotNodes,
    access: bySlot((lane) => lane.access),
    pace: bySlot((lane) => lane.pace),
    calls: packAdjacency(
      nodes.all.length,
      slotNodes,
      slotLanes,
      slotNodes.map((_, slot) => slot),
    ),
    links,
    ...placeLinks(lanes, links),
  };
};

/** Yields null after each pattern, so that a caller can pause there, and last the schedule. */
export function* planSchedule(
  timetable: Timetable,
  nodes: Nodes,
  span: Span,
): Generator<Schedule | null> {
  const days = serviceDaysOf(timetable, span);
  const lanes: Lane[] = [];
  for (const pattern of timetable.patterns) {
    lanes.push(...buildLanes(scheduledRuns(pattern, days, span), nodes));
    yield null;
  }
  const links = linkRuns(
    timetable,
    lanes.flatMap(({ runs }) => runs),
  );
  yield null;
  yield assemble(span, lanes, links, nodes);
}

/** Takes the runs that live data knows of out of their lanes, and gives them lanes of their own. */
export const liveSchedule = (
  planned: Schedule,
  nodes: Nodes,
  overlay: LiveOverlay,
): Schedule => {
  const { span } = planned;
  const predicted = overlay.runs.map((live) => predictedRun(live, span));
  const standIns = groupBy(predicted, (run) => run.live?.replaces);
  const days = new Set(predicted.map((run) => run.day));
  const current = (run: Run): Run =>
    (days.has(run.day) &&
      standIns.get(run.trip)?.find(({ day }) => day === run.day)) ||
    run;

  const untouched = planned.lanes
    .map((lane) => thinLane(lane, (run) => current(run) === run))
    .filter(({ runs }) => runs.length > 0);
  const running = predicted.filter(
    (run) => run.access.some(Boolean) && overlaps(run, span),
  );
  const links = planned.links.map(({ from, to }) => ({
    from: current(from),
    to: current(to),
  }));
  return assemble(
    span,
    [...untouched, ...buildLanes(running, nodes)],
    links,
    nodes,
  );
};
