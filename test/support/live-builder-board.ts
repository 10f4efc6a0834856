import type { Departure } from '@badator/contract';

import { decodeFeed } from '../../backend/src/realtime/feed-message.js';
import { LiveState } from '../../backend/src/realtime/live-state.js';
import { readTripReport } from '../../backend/src/realtime/trip-report.js';
import { DepartureBoards } from '../../backend/src/stops/departure-boards.js';
import type { FeedBuilder } from './feed-builder.js';
import { liveFeed, seconds, TODAY } from './live-builder.js';

/** `T1 08:15 live`, or `T2 2027-01-13 08:00 cancelled`. */
export const rowOf = (row: Departure) =>
  [
    row.tripId,
    row.time.slice(0, 16).replace(`${TODAY}T`, '').replace('T', ' '),
    row.realtime && 'live',
    row.cancelled && (row.skipped ? 'skipped' : 'cancelled'),
  ]
    .filter(Boolean)
    .join(' ');

/** A network whose polls a test makes one by one, with no server. */
export const liveNetwork = async (feed: FeedBuilder) => {
  let region = await feed.load();
  let state = new LiveState(region.timetable);
  const boardsAt = (moment: string) =>
    new DepartureBoards(region, state.overlayAt(seconds(moment)));
  return {
    async poll(moment: string, entities: object[], publishedAt = moment) {
      const now = seconds(moment);
      const bytes = liveFeed(publishedAt, entities);
      await state.apply(await decodeFeed(bytes, now, readTripReport), now);
      return state.matches;
    },
    async reload(moment: string, next: FeedBuilder) {
      region = await next.load();
      state = await state.movedTo(region.timetable, seconds(moment));
    },
    overlay: (moment: string) => state.overlayAt(seconds(moment)),
    departures: (stopId: string, moment: string, minutes = 90) =>
      boardsAt(moment).departures(
        region.timetable.stopById.get(stopId)!,
        minutes,
        seconds(moment),
      ),
    board(stopId: string, moment: string, minutes?: number) {
      return this.departures(stopId, moment, minutes).map(rowOf);
    },
    boards: (query: object, moment: string) =>
      boardsAt(moment).boards(query, seconds(moment)),
  };
};
