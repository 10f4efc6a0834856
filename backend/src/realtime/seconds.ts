import type { Clock } from '../common/clock.js';

/** The present in whole epoch seconds, as timetables and live data count. */
export const secondsOn = (clock: Clock): number =>
  Math.floor(clock.now() / 1000);
