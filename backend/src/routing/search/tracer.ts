import { metresBetween } from '../../common/geo.js';
import {
  DROP_OFF,
  PICKUP,
  type Stop,
} from '../../timetable/timetable.types.js';
import type { Itinerary } from '../itinerary.js';
import type { ChangeGraph } from '../network/change-graph.js';
import {
  arrivalOf,
  departureOf,
  lastCallOf,
  type Run,
} from '../network/runs.js';
import type { Schedule } from '../network/schedule.js';
import { walkSeconds } from '../walking.js';
import { catchRun } from './catch-run.js';
import { FORWARD, NEVER, type Gate, type Labels } from './labels.js';
import { bestAfter, byComfort, finalWalkOf, legsOf, type Way } from './ways.js';

export interface Corridor {
  schedule: Schedule;
  graph: ChangeGraph;
  stops: readonly Stop[];
  origin: readonly Gate[];
  destination: readonly Gate[];
  /** The journey leaves no earlier than `start` and arrives no later than `end`. */
  start: number;
  end: number;
  rides: number;
  /** The scans from the origin and from the destination. A journey lies within both. */
  forward: Labels;
  backward: Labels;
  /** By lane: 1 if the narrower of the two scans boarded it. */
  boarded: Int32Array;
}

/**
 * The scans keep times only. This finds the buses behind one pair of times, and
 * the most comfortable stops at which to change between them.
 */
export class Tracer {
  /** By the number of the ride. */
  private readonly known: Map<Run, Way[]>[] = [];

  constructor(private readonly corridor: Corridor) {}

  trace(): Itinerary {
    const { origin, start } = this.corridor;
    const openings: (Way & { board: number; firstWalk: number })[] = [];
    for (const { node, walk } of origin) {
      this.eachBoarding(node, start + walk, 1, (way, board) =>
        openings.push({
          ...way,
          totalWalk: way.totalWalk + walk,
          board,
          firstWalk: walk,
        }),
      );
    }
    const [best] = openings.sort(byComfort);
    return {
      firstWalk: best.firstWalk,
      lastWalk: finalWalkOf(best),
      legs: legsOf(best, best.board),
    };
  }

  /** Visits the best way on from each bus that can be caught at `node` as ride number `ride`. */
  private eachBoarding(
    node: number,
    time: number,
    ride: number,
    visit: (way: Way, board: number) => void,
  ): void {
    const { schedule, backward, boarded, rides } = this.corridor;
    const latest = 0 - backward.arrived[rides - ride + 1][node];
    if (time > latest) return;

    const { first, targets, values } = schedule.calls;
    for (let entry = first[node]; entry < first[node + 1]; entry++) {
      const index = targets[entry];
      if (!boarded[index] && schedule.linked[index].length === 0) continue;
      const lane = schedule.lanes[index];
      const call = values[entry] - schedule.firstSlot[index];
      if (!(lane.access[call] & PICKUP)) continue;
      let rank = catchRun(lane, call, time, FORWARD);
      for (; rank < lane.runs.length; rank++) {
        if (departureOf(lane.runs[rank], call) > latest) break;
        const way = bestAfter(this.waysFrom(index, rank, ride), call);
        if (way) visit(way, call);
      }
    }
  }

  private waysFrom(lane: number, rank: number, ride: number): Way[] {
    const { schedule, forward, backward, rides } = this.corridor;
    const { runs, nodes } = schedule.lanes[lane];
    const run = runs[rank];
    const known = (this.known[ride] ??= new Map<Run, Way[]>());
    const cached = known.get(run);
    if (cached) return cached;

    const ways = this.waysStayingOnBoard(lane, rank, ride);
    const earliest = forward.arrived[ride];
    const latest = backward.ready[rides - ride];
    for (let call = 0; call < nodes.length; call++) {
      const node = nodes[call];
      const time = arrivalOf(run, call);
      const inCorridor = time >= earliest[node] && time + latest[node] <= 0;
      if (inCorridor && run.access[call] & DROP_OFF) {
        this.addWaysOff(ways, run, call, node, ride);
      }
    }
    known.set(run, ways.sort(byComfort));
    return ways;
  }

  private waysStayingOnBoard(lane: number, rank: number, ride: number): Way[] {
    const { lanes, linked } = this.corridor.schedule;
    const run = lanes[lane].runs[rank];
    return (linked[lane].at(rank)?.next ?? [])
      .filter(
        (onward) => lanes[onward.lane].starts[onward.rank] <= this.corridor.end,
      )
      .flatMap((onward) => this.waysFrom(onward.lane, onward.rank, ride))
      .map((next) => ({
        ...next,
        run,
        alight: lastCallOf(run),
        walk: 0,
        next,
        nextBoard: 0,
        staysOnBoard: true,
      }));
  }

  private addWaysOff(
    ways: Way[],
    run: Run,
    alight: number,
    node: number,
    ride: number,
  ): void {
    const { graph, rides, destination, end } = this.corridor;
    const add = (
      walk: number,
      spare: number,
      next: Way | null,
      nextBoard: number,
    ): void => {
      ways.push({
        run,
        alight,
        walk,
        totalWalk: walk + (next?.totalWalk ?? 0),
        slack: Math.min(spare, next?.slack ?? NEVER),
        next,
        nextBoard,
        staysOnBoard: false,
      });
    };
    const time = arrivalOf(run, alight);
    if (ride === rides) {
      const gate = destination.find((candidate) => candidate.node === node);
      if (gate && time + gate.walk <= end) add(gate.walk, NEVER, null, 0);
      return;
    }

    const { first, targets, values } = graph.leaving;
    for (let edge = first[node]; edge < first[node + 1]; edge++) {
      this.eachBoarding(
        targets[edge],
        time + values[edge],
        ride + 1,
        (next, board) => {
          const walk = this.walkBetween(node, targets[edge]);
          add(walk, departureOf(next.run, board) - time - walk, next, board);
        },
      );
    }
  }

  private walkBetween(from: number, to: number): number {
    const { stops, graph } = this.corridor;
    const { all } = graph.nodes;
    return walkSeconds(
      metresBetween(stops[all[from].stop], stops[all[to].stop]),
    );
  }
}
