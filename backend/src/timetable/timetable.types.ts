import type { Coordinates, Line, Place } from '@badator/contract';

import type { PointIndex } from '../common/geo.js';
import type { LoadReport } from './load-report.js';
import type { Zone } from './zone.js';

/** In place of a position in one of the timetable's lists. */
export const NONE = -1;

/** The bits of a call's `access`. */
export const PICKUP = 1;
export const DROP_OFF = 2;

export type StopCodeField = 'stop_code' | 'stop_id';

export interface Stop extends Coordinates {
  id: string;
  /** The public code; null when it is missing or shared. */
  code: string | null;
  name: string;
  /** Translations, for search. */
  otherNames: readonly string[];
  /** The station that it is part of, or NONE. */
  parent: number;
  /** Where buses call: a station's platforms, or just the stop itself. */
  platforms: readonly number[];
}

/** The trips of one line and direction that make the same calls. */
export interface Pattern {
  line: number;
  /** GTFS `direction_id`, or NONE. */
  directionId: number;
  stops: Int32Array;
  /** By call. The first call never has DROP_OFF, and the last never has PICKUP. */
  access: Uint8Array;
  /** Of every service, in order of `start`. One may overtake another. */
  trips: readonly Trip[];
}

/** A trip of frequencies.txt is one Trip for each start, all with one `id`. */
export interface Trip {
  id: string;
  pattern: Pattern;
  service: number;
  /** The first departure, in seconds from `Zone.originOf` its service day. */
  start: number;
  /** By call, in seconds from `start`. Times never go back. Trips share these arrays. */
  arrivals: Int32Array;
  departures: Int32Array;
  /** By call, the GTFS `stop_sequence`. */
  sequences: Int32Array;
  /** By call, where the bus is heading. */
  directions: readonly string[];
  /** GTFS `block_id`, or empty. */
  blockId: string;
}

export interface PatternCall {
  pattern: Pattern;
  position: number;
}

/** A row of transfers.txt. What it leaves open is NONE or empty; a stop may be a station. */
export interface TransferRule {
  fromStop: number;
  toStop: number;
  fromLine: number;
  toLine: number;
  fromTripId: string;
  toTripId: string;
  /** GTFS `transfer_type`, 0 to 5. */
  type: number;
  /** GTFS `min_transfer_time`, or NONE. */
  minSeconds: number;
}

/** A GTFS feed in memory. Stops and lines are referred to by position. */
export interface Timetable {
  zone: Zone;
  /** The first and last days on which a trip runs. */
  firstDay: number;
  lastDay: number;
  /** The latest time of any call, in seconds from its service day's origin. */
  latestTime: number;
  stops: readonly Stop[];
  lines: readonly Line[];
  patterns: readonly Pattern[];
  transferRules: readonly TransferRule[];
  /** By stop. */
  callsAt: readonly (readonly PatternCall[])[];
  stopIndex: PointIndex;
  stopById: ReadonlyMap<string, number>;
  lineById: ReadonlyMap<string, number>;
  tripsById: ReadonlyMap<string, readonly Trip[]>;
  /** By service: 1 when it runs on `day`. */
  servicesOn(day: number): Uint8Array;
  /** By service: on about how many days of a year it runs. It weighs trips against each other. */
  serviceDays: readonly number[];
  /** By stop: calls in a year, by that weight. A station has those of its platforms. */
  callCounts: Float64Array;
  /** By line. */
  patternsOf: readonly (readonly Pattern[])[];
  stopCodeField: StopCodeField;
  /** NONE for a code that several stops share. */
  stopByCode: ReadonlyMap<string, number>;
}

export interface Town {
  /** Its coordinates are the town's centre. */
  place: Place;
  /** Every name that it has, for search. */
  names: readonly string[];
  stops: readonly number[];
}

export interface Barriers {
  /** Whether the straight walk between two points crosses a barrier. */
  separate(a: Coordinates, b: Coordinates): boolean;
}

/** The addresses of one street in one town. It lies at the one nearest their middle. */
export interface Street extends Coordinates {
  name: string;
  /** As the address file spells it, or empty. */
  city: string;
  town: Town | undefined;
  /** By address. */
  numbers: readonly string[];
  lats: readonly number[];
  lons: readonly number[];
}

/** A timetable with its geography. Immutable: a reload makes a new one. */
export interface Region {
  timetable: Timetable;
  /** By `place.id`. */
  towns: ReadonlyMap<string, Town>;
  /** By stop: with its town and code, and without `directions`. */
  stopPlaces: readonly Place[];
  barriers: Barriers;
  /** By the rule that gives stops their towns. */
  townAt(point: Coordinates): Town | undefined;
  streets: readonly Street[];
  report: LoadReport;
}
