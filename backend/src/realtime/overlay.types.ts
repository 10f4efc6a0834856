import type { Trip } from '../timetable/timetable.types.js';

/** A cancelled bus stays on the boards, marked. A deleted one does not. */
export type RunStatus = 'running' | 'cancelled' | 'deleted';

/** What live data says of one trip on one service day. */
export interface LiveRun {
  /** The timetable's trip, or one made up for a run that the timetable lacks. */
  trip: Trip;
  day: number;
  /** The scheduled trip that this stands in for on `day`; null for an extra bus. */
  replaces: Trip | null;
  /** By call of `trip.pattern`, in whole epoch seconds. Times never go back. */
  arrivals: Float64Array;
  departures: Float64Array;
  /** By call, as `Pattern.access`; 0 where it is cancelled, skipped or known to be past. */
  access: Uint8Array;
  /** By call: 1 where the time is a fresh prediction. */
  realtime: Uint8Array;
  /** By call: 1 where the bus goes by without stopping. */
  skipped: Uint8Array;
  status: RunStatus;
}

/**
 * Live data laid over one timetable. It is immutable, and the same object is
 * handed out until something in it changes, so work on it can be cached.
 */
export interface LiveOverlay {
  runs: readonly LiveRun[];
}
