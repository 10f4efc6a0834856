import { metresBetween } from '@badator/backend/common/geo';
import type { Coordinates, Translated } from '@badator/contract';

/** Metres east and north. */
export type Offset = readonly [east: number, north: number];

export interface TownPlan extends Coordinates {
  name: string;
  otherNames?: Partial<Translated>;
  /** The first is one stop that all buses share. The rest have a stop on each side of the road. */
  sites: Record<string, Offset>;
}

export interface LinePlan {
  code: string;
  name: string;
  colour: string;
  /** `Town/Site`, or `Town` for its first site, between commas. A loop runs one way only. */
  path: string;
  /** The first and last departures, in hours of the service day. */
  hours: readonly [first: number, last: number];
  everyMinutes: number;
  halvedAtWeekends?: boolean;
  express?: boolean;
  /** Without this, the line sends no live data. */
  live?: 'tracked' | 'disrupted';
}

export interface Stop extends Coordinates {
  id: string;
  code: string;
  name: string;
  town: string;
}

export interface Call {
  stop: Stop;
  /** Seconds from the trip's start. */
  after: number;
}

export interface Trip {
  id: string;
  line: LinePlan;
  directionId: number;
  /** Counts the day's trips of one line and direction, from 0. */
  ordinal: number;
  weekdaysOnly: boolean;
  /** Seconds of the service day. */
  start: number;
  calls: Call[];
}

export interface Network {
  towns: readonly TownPlan[];
  lines: readonly LinePlan[];
  stops: Stop[];
  trips: Trip[];
}

const METRES_PER_DEGREE = 111_195;
const ROAD_WIDTH_METRES = 15;
const FIRST_STOP_CODE = 1001;
const METRES_PER_MINUTE = { stopping: 550, express: 900 };

export const lineId = ({ code }: Pick<LinePlan, 'code'>): string => `L-${code}`;

export const moved = (
  { lat, lon }: Coordinates,
  [east, north]: Offset,
): Coordinates => {
  const metresEast = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return {
    lat: Number((lat + north / METRES_PER_DEGREE).toFixed(6)),
    lon: Number((lon + east / metresEast).toFixed(6)),
  };
};

/** The stops of each site, by the name that a line's path gives it. */
const placeStops = (towns: readonly TownPlan[]): Map<string, Stop[]> => {
  const sites = new Map<string, Stop[]>();
  let nextCode = FIRST_STOP_CODE;
  for (const town of towns) {
    Object.entries(town.sites).forEach(([name, [east, north]], index) => {
      const sides = index === 0 ? [0] : [0, ROAD_WIDTH_METRES];
      const stops = sides.map((side) => {
        const code = String(nextCode++);
        const position = moved(town, [east, north + side]);
        return { id: `S-${code}`, code, name, town: town.name, ...position };
      });
      sites.set(index === 0 ? town.name : `${town.name}/${name}`, stops);
    });
  }
  return sites;
};

const timeCalls = (stops: Stop[], line: LinePlan): Call[] => {
  const speed = METRES_PER_MINUTE[line.express ? 'express' : 'stopping'];
  let minutes = 0;
  return stops.map((stop, index) => {
    if (index > 0) {
      minutes += 1 + Math.round(metresBetween(stops[index - 1], stop) / speed);
    }
    return { stop, after: minutes * 60 };
  });
};

const directionsOf = (line: LinePlan, sites: Map<string, Stop[]>): Stop[][] => {
  const path = line.path.split(',').map((name) => {
    const site = sites.get(name.trim());
    if (!site) throw new Error(`Line ${line.code} has no site "${name}".`);
    return site;
  });
  const out = path.map(([near]) => near);
  const back = path.map(([near, far]) => far ?? near).reverse();
  return path[0] === path.at(-1) ? [out] : [out, back];
};

const scheduleTrips = (line: LinePlan, sites: Map<string, Stop[]>): Trip[] => {
  const [first, last] = line.hours.map((hours) => Math.round(hours * 60));
  const length = Math.floor((last - first) / line.everyMinutes) + 1;
  return directionsOf(line, sites).flatMap((stops, directionId) => {
    const calls = timeCalls(stops, line);
    return Array.from({ length }, (_, ordinal) => ({
      id: `${line.code}-${directionId}-${ordinal}`,
      line,
      directionId,
      ordinal,
      weekdaysOnly: Boolean(line.halvedAtWeekends) && ordinal % 2 === 1,
      start: (first + ordinal * line.everyMinutes) * 60,
      calls,
    }));
  });
};

/** Turns a short description of towns and lines into stops and trips. */
export const layOut = (
  towns: readonly TownPlan[],
  lines: readonly LinePlan[],
): Network => {
  const sites = placeStops(towns);
  return {
    towns,
    lines,
    stops: [...sites.values()].flat(),
    trips: lines.flatMap((line) => scheduleTrips(line, sites)),
  };
};
