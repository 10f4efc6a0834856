import type { Line, LineColours } from './lines.js';
import type { Place } from './places.js';

export const BOARD_MINUTES = 90;
export const MAX_BOARD_MINUTES = 24 * 60;
/** How far `POST /boards` looks for a next bus. */
export const NEXT_BUS_DAYS = 7;
/** Of stops and of lines. One `POST /boards` takes as many of each. */
export const MAX_FAVOURITES = 30;
export const DEFAULT_BOARD_COUNT = 2;
export const MAX_BOARD_COUNT = 10;
/** A row reads "Now" for this long after its time. */
export const DEPARTURE_GRACE_SEC = 60;
/** A prediction older than this is no longer shown as realtime. */
export const PREDICTION_LIFETIME_SEC = 5 * 60;

export interface Departure extends LineColours {
  lineId: string;
  lineCode: string;
  direction: string;
  /** The predicted time where there is one, else the scheduled time. */
  time: string;
  realtime: boolean;
  tripId: string;
  scheduledTime: string;
  /** The trip is cancelled, or skips this stop. */
  cancelled: boolean;
  /** With `cancelled`: the bus runs, but does not call here. */
  skipped?: boolean;
}

/** `POST /boards` */
export interface BoardsQuery {
  stopIds?: string[];
  /** Each is shown from the first of `stopIds` that it leaves, else from its first stop. */
  lineIds?: string[];
  /** Running buses for each stop. Cancelled ones among them come on top of this. */
  count?: number;
}

export interface StopBoard {
  stopId: string;
  /** Null when the timetable no longer has this stop. */
  stop: Place | null;
  /** Every line that calls at the stop. */
  lineIds: string[];
  departures: Departure[];
}

export interface DirectionBoard {
  direction: string;
  stop: Place;
  /** The next running bus, after any cancelled ones that were due before it. */
  departures: Departure[];
}

export interface LineBoard {
  lineId: string;
  /** Null when the timetable no longer has this line. */
  line: Line | null;
  directions: DirectionBoard[];
}

/** One entry for each id asked for, in the same order. */
export interface Boards {
  stops: StopBoard[];
  lines: LineBoard[];
}
