import { metresBetween } from '../common/geo.js';
import { addTo, entryOf, leastBy } from '../timetable/collections.js';
import { directionsOf, runsPerYear } from '../timetable/service-level.js';
import {
  NONE,
  type Pattern,
  type Region,
  type Timetable,
} from '../timetable/timetable.types.js';
import { mergeStops } from './merge-stops.js';

export interface Direction {
  name: string;
  /** The most run first: that one is the usual trip. */
  patterns: Pattern[];
  /** Those of all its patterns, in order. */
  stops: number[];
}

/** The two ways of a road have different stops, so this goes by where they lie. */
const runsAgainst = (
  { stops }: Timetable,
  pattern: Pattern,
  reference: Pattern,
): boolean => {
  const positions = Array.from(
    pattern.stops,
    (stop) =>
      leastBy(reference.stops.keys(), (position) =>
        metresBetween(stops[stop], stops[reference.stops[position]]),
      ) ?? 0,
  );
  const steps = positions
    .slice(1)
    .map((to, at) => Math.sign(to - positions[at]));
  return steps.reduce((sum, step) => sum + step, 0) < 0;
};

/** By `direction_id`; where the feed gives none, by the way that the line's main trip goes. */
const groupByDirection = (timetable: Timetable, line: number): Pattern[][] => {
  const patterns = timetable.patternsOf[line]
    .map((pattern) => ({ pattern, runs: runsPerYear(timetable, pattern) }))
    .sort(
      (a, b) =>
        b.runs - a.runs || b.pattern.stops.length - a.pattern.stops.length,
    )
    .filter(({ runs }, _, [busiest]) => runs > 0 || busiest.runs === 0)
    .map(({ pattern }) => pattern);
  const reference =
    patterns.find(({ directionId }) => directionId !== NONE) ?? patterns[0];

  const groups = new Map<number, Pattern[]>();
  for (const pattern of patterns) {
    let id = pattern.directionId;
    if (id === NONE) {
      id = Math.max(reference.directionId, 0);
      if (pattern !== reference && runsAgainst(timetable, pattern, reference))
        id = 1 - id;
    }
    addTo(groups, id, pattern);
  }
  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
};

/** Both ways round a loop have one headsign; the first stop where they part tells them apart. */
const tellApart = ({ stops }: Timetable, pair: Direction[]): void => {
  const [one, other] = pair.map(({ patterns }) =>
    Array.from(patterns[0].stops, (stop) => stops[stop].name),
  );
  const fork = one.findIndex((name, position) => name !== other[position]);
  [one[fork], other[fork]].forEach((via, at) => {
    if (via) pair[at].name += ` (${via})`;
  });
};

const workOut = (timetable: Timetable, line: number): Direction[] => {
  const directions = groupByDirection(timetable, line).map((patterns) => ({
    name: directionsOf(timetable, [{ pattern: patterns[0], position: 0 }])[0],
    patterns,
    stops: patterns.map(({ stops }) => stops).reduce(mergeStops, []),
  }));
  if (directions.length === 2 && directions[0].name === directions[1].name) {
    tellApart(timetable, directions);
  }
  return directions;
};

const known = new WeakMap<Timetable, Direction[][]>();

/** A line's one or two directions; none when it has no trip. */
export const lineDirections = (
  { timetable }: Region,
  line: number,
): readonly Direction[] => {
  const byLine = entryOf(known, timetable, (): Direction[][] => []);
  return (byLine[line] ??= workOut(timetable, line));
};
