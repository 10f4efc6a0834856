import type { LiveOverlay } from '../../realtime/overlay.types.js';
import type { Timetable } from '../../timetable/timetable.types.js';
import { packAdjacency, type Adjacency } from './adjacency.js';
import { groupBy } from './group-by.js';
import { placeLinks, type LaneLinks } from './lane-links.js';
import { buildLanes, laneOf, type Lane } from './lanes.js';
import type { Nodes } from './nodes.js';
import { linkRuns, type RunLink } from './run-links.js';
import {
  endOf,
  predictedRun,
  scheduledRuns,
  type Run,
  type Span,
} from './runs.js';

/** All the buses of a span of time, laid out for scanning. */
export interface Schedule extends LaneLinks {
  span: Span;
  lanes: readonly Lane[];
  /** By node: each lane that calls there, and at which call. */
  calls: Adjacency;
  links: readonly RunLink[];
}

const assemble = (
  span: Span,
  lanes: readonly Lane[],
  links: readonly RunLink[],
  nodes: Nodes,
): Schedule => {
  const callNodes: number[] = [];
  const callLanes: number[] = [];
  const callPositions: number[] = [];
  lanes.forEach((lane, index) =>
    lane.nodes.forEach((node, call) => {
      if (lane.access[call] === 0) return;
      callNodes.push(node);
      callLanes.push(index);
      callPositions.push(call);
    }),
  );
  const calls = packAdjacency(
    nodes.all.length,
    callNodes,
    callLanes,
    callPositions,
  );
  return { span, lanes, calls, links, ...placeLinks(lanes, links) };
};

export const plannedSchedule = (
  timetable: Timetable,
  nodes: Nodes,
  span: Span,
): Schedule => {
  const runs = scheduledRuns(timetable, span);
  return assemble(
    span,
    buildLanes(runs, nodes),
    linkRuns(timetable, runs),
    nodes,
  );
};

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

  const untouched = planned.lanes.flatMap((lane) => {
    if (lane.runs.every((run) => current(run) === run)) return [lane];
    const runs = lane.runs.filter((run) => current(run) === run);
    return runs.length > 0 ? [laneOf(runs, lane.nodes, lane.pace)] : [];
  });
  const running = predicted.filter(
    (run) =>
      run.access.some(Boolean) &&
      endOf(run) >= 0 &&
      run.start <= span.to - span.from,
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
