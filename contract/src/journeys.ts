import type { LineColours } from './lines.js';
import type { Place } from './places.js';
import { DAY_MS, dayAt, instantAt, type ZoneOffset } from './wall-clock.js';

export const JOURNEY_MODES = ['now', 'departAt', 'arriveBy'] as const;
export type JourneyMode = (typeof JOURNEY_MODES)[number];

export const MAX_JOURNEYS = 5;
export const MAX_DAYS_AHEAD = 30;

/** `POST /journeys` */
export interface JourneyQuery {
  from: Place;
  to: Place;
  mode: JourneyMode;
  /** ISO 8601. Without an offset it is the network's time. Unused by `now`. */
  dateTime?: string;
}

export type SectionType = 'walk' | 'bus' | 'wait';

export interface Section extends Partial<LineColours> {
  type: SectionType;
  fromStop: Place;
  toStop: Place;
  departure: string;
  arrival: string;
  /** For a bus, the stops between boarding and alighting; else empty. */
  stops: Place[];
  lineId?: string;
  lineCode?: string;
  direction?: string;
  tripId?: string;
  realtime?: boolean;
  /** The bus of the previous bus section carries on as this one. */
  staysOnBoard?: boolean;
  /** For a walk, an estimate of its length. */
  metres?: number;
}

/**
 * Times are whole minutes, so a duration equals the difference of the times
 * shown. Each section starts when the one before it ends.
 */
export interface Journey {
  departure: string;
  arrival: string;
  durationSec: number;
  transfers: number;
  walkSec: number;
  sections: Section[];
  /** It waits over 90 minutes at a change, and there is no other journey. */
  longWait: boolean;
}

/** The first instant that is too far ahead to plan: the end of the 30th local day. */
export const planningHorizon = (
  offsets: readonly ZoneOffset[],
  nowMs: number,
): number =>
  instantAt(offsets, (dayAt(offsets, nowMs) + MAX_DAYS_AHEAD + 1) * DAY_MS);
