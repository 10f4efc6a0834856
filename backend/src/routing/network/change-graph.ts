import { metresBetween } from '../../common/geo.js';
import { groupBy } from '../../timetable/collections.js';
import type { Region } from '../../timetable/timetable.types.js';
import { STOP_WALK_METRES, stopsOnFoot, walkSeconds } from '../walking.js';
import { packAdjacency, type Adjacency } from './adjacency.js';
import { Nodes } from './nodes.js';
import {
  changeSeconds,
  isChangeRule,
  ruleFor,
  rulesLeaving,
} from './transfer-rules.js';

/** Every possible change of bus, with the seconds that it needs. */
export interface ChangeGraph {
  nodes: Nodes;
  /** By the node where the rider gets off. */
  leaving: Adjacency;
  /** By the node where the rider gets on. */
  entering: Adjacency;
}

/** A loop that the caller may interrupt, to serve requests meanwhile. */
export type PacedLoop = <T>(
  items: Iterable<T>,
  visit: (item: T, index: number) => void,
) => Promise<void>;

export const buildChangeGraph = async (
  region: Region,
  forEach: PacedLoop,
): Promise<ChangeGraph> => {
  const { stops, transferRules } = region.timetable;
  const rules = transferRules.filter(isChangeRule);
  const rulesAt = groupBy(rules, (rule) => rule.fromStop);
  const nodes = new Nodes(region.timetable, rules);
  const sources: number[] = [];
  const targets: number[] = [];
  const durations: number[] = [];

  await forEach(nodes.all, (from, source) => {
    const stop = stops[from.stop];
    const ownRules = [from.stop, stop.parent].flatMap((key) =>
      rulesLeaving(rulesAt.get(key) ?? [], from, stops),
    );
    const reachable = new Set([
      from.stop,
      ...stopsOnFoot(region, stop, STOP_WALK_METRES).map((near) => near.stop),
      ...ownRules.flatMap((rule) => stops[rule.toStop].platforms),
    ]);

    for (const other of reachable) {
      const metres = metresBetween(stop, stops[other]);
      const needsRule =
        metres > STOP_WALK_METRES ||
        region.barriers.separate(stop, stops[other]);
      for (const target of nodes.at[other]) {
        const rule = ruleFor(ownRules, from, nodes.all[target], stops);
        const seconds = changeSeconds(rule, walkSeconds(metres));
        if (seconds === null || (needsRule && !rule)) continue;
        sources.push(source);
        targets.push(target);
        durations.push(seconds);
      }
    }
  });

  return {
    nodes,
    leaving: packAdjacency(nodes.all.length, sources, targets, durations),
    entering: packAdjacency(nodes.all.length, targets, sources, durations),
  };
};
