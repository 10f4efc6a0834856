import type { LiveOverlay } from '../../realtime/overlay.types.js';
import type { Timetable } from '../../timetable/timetable.types.js';
import { packAdjacency, type Adjacency } from './adjacency.js';
import { groupBy } from './group-by.js';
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

/** A run that becomes, or comes from, another with its riders on board. */
export interface LinkedRun {
  id: number;
  lane: number;
  /** Its place in the lane. */
  rank: number;
  next: LinkedRun[];
  previous: LinkedRun[];
}

/** All the buses of a span of time, laid out for scanning. */
export interface Schedule {
  span: Span;
  lanes: readonly Lane[];
  /** By node: each lane that calls there, and at which call. */
  calls: Adjacency;
  links: readonly RunLink[];
  /** By lane and rank; a lane without links has an empty list. */
  linked: readonly (readonly (LinkedRun | undefined)[])[];
  linkedCount: number;
}

const placeLinks = (
  lanes: readonly Lane[],
  links: readonly RunLink[],
): Pick<Schedule, 'linked' | 'linkedCount'> => {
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
  return { linked, linkedCount: placed.size };
};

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
