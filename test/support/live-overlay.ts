import { decodeFeed } from '../../backend/src/realtime/feed-message.js';
import { LiveState } from '../../backend/src/realtime/live-state.js';
import { readTripReport } from '../../backend/src/realtime/trip-report.js';
import type { Timetable } from '../../backend/src/timetable/timetable.types.js';

/** The overlay that one GTFS-Realtime message gives at `now`, in epoch seconds. */
export const overlayFrom = async (
  timetable: Timetable,
  bytes: Uint8Array,
  now: number,
) => {
  const state = new LiveState(timetable);
  await state.apply(await decodeFeed(bytes, now, readTripReport), now);
  return state.overlayAt(now);
};
