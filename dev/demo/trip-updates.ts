import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { ZONE, gtfsDate, runsOn } from './gtfs.js';
import type { Trip } from './layout.js';

export type FeedEntity = transit_realtime.IFeedEntity;

const { FeedMessage, TripDescriptor } = bindings.transit_realtime;

/** What happens to a line's trips, in turn: minutes late, or cancelled. */
const FATES = {
  tracked: [0, 1, 4, 0, 2],
  disrupted: ['cancelled', 0, 6, 3],
} as const;

/** How long before its start a trip enters the feed. */
const NOTICE_SEC = { tracked: 30 * 60, disrupted: 2 * 3600 };
/** Longer than any delay, so that a trip leaves the feed only after its end. */
const LINGER_SEC = 10 * 60;

export const encodeFeed = (entity: FeedEntity[], now: number): Uint8Array =>
  FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp: now },
    entity,
  }).finish();

export const tripUpdate = (
  run: { tripId: string; day: number; firstSequence: number },
  fate: number | 'cancelled',
): FeedEntity => {
  const trip = { tripId: run.tripId, startDate: gtfsDate(run.day) };
  const id = `${trip.tripId}@${trip.startDate}`;
  if (fate === 'cancelled') {
    const scheduleRelationship = TripDescriptor.ScheduleRelationship.CANCELED;
    return { id, tripUpdate: { trip: { ...trip, scheduleRelationship } } };
  }
  const stopTimeUpdate = [
    { stopSequence: run.firstSequence, departure: { delay: fate * 60 } },
  ];
  return { id, tripUpdate: { trip, stopTimeUpdate } };
};

const updateOf = (trip: Trip, day: number, now: number): FeedEntity[] => {
  const { live } = trip.line;
  if (!live || !runsOn(trip, day)) return [];
  const start = ZONE.originOf(day) + trip.start;
  const end = start + trip.calls[trip.calls.length - 1].after;
  if (now < start - NOTICE_SEC[live] || now > end + LINGER_SEC) return [];
  const fate = FATES[live][trip.ordinal % FATES[live].length];
  return [tripUpdate({ tripId: trip.id, day, firstSequence: 1 }, fate)];
};

/** The trips that are on the road, or soon will be, at `now` (epoch seconds). */
export const tripUpdatesAt = (trips: Trip[], now: number): FeedEntity[] => {
  const today = ZONE.dayOf(now);
  return [today - 1, today].flatMap((day) =>
    trips.flatMap((trip) => updateOf(trip, day, now)),
  );
};
