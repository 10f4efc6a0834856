import bindings from 'gtfs-realtime-bindings';

import { Zone } from '../../backend/src/timetable/zone.js';

const { FeedMessage } = bindings.transit_realtime;

/** A Tuesday in winter. A time with no date is on this day, in Europe/Madrid. */
export const TODAY = '2027-01-12';

const zone = new Zone('Europe/Madrid');

/** `08:05`, `08:05:30` or `2027-01-13 01:00`, as epoch seconds. */
export const seconds = (moment: string) => {
  const [time, date = TODAY] = moment.split(' ').reverse();
  return zone.secondsAt(Date.parse(`${date}T${time}Z`));
};

/** `B +5`, `B -2`, `B 08:12`, `B skipped` or `B no-data`; `#2` is a stop_sequence. */
const stopTimeUpdate = (call: string) => {
  const [stop, ...words] = call.trim().split(' ');
  const news = words.join(' ');
  const place = stop.startsWith('#')
    ? { stopSequence: Number(stop.slice(1)) }
    : { stopId: stop };
  if (news === 'skipped') return { ...place, scheduleRelationship: 'SKIPPED' };
  if (news === 'no-data') return { ...place, scheduleRelationship: 'NO_DATA' };
  const event = /^[+-]/.test(news)
    ? { delay: Number(news) * 60 }
    : { time: seconds(news) };
  return { ...place, arrival: event, departure: event };
};

/**
 * An entity for `liveFeed`. Delays are in minutes:
 *
 *     tripUpdate('T1', 'B +5, C skipped')
 *     tripUpdate({ tripId: 'T2', scheduleRelationship: 'CANCELED' })
 *
 * Objects, and `fields`, use GTFS-Realtime's own field names.
 */
export const tripUpdate = (
  trip: string | object,
  calls: string | object[] = [],
  fields = {},
) => ({
  tripUpdate: {
    trip: typeof trip === 'string' ? { tripId: trip } : trip,
    stopTimeUpdate:
      typeof calls === 'string' ? calls.split(',').map(stopTimeUpdate) : calls,
    ...fields,
  },
});

export const cancellation = (tripId: string) =>
  tripUpdate({ tripId, scheduleRelationship: 'CANCELED' });

export const translated = (texts: Record<string, string>) => ({
  translation: Object.entries(texts).map(([language, text]) => ({
    language,
    text,
  })),
});

export const alert = (title: string, fields = {}) => ({
  alert: { headerText: translated({ es: title }), ...fields },
});

/** A GTFS-Realtime message, published at a moment or at epoch seconds. */
export const liveFeed = (
  publishedAt: string | number | undefined,
  entities: object[] = [],
) =>
  FeedMessage.encode(
    FeedMessage.fromObject({
      header: {
        gtfsRealtimeVersion: '2.0',
        timestamp:
          typeof publishedAt === 'string' ? seconds(publishedAt) : publishedAt,
      },
      entity: entities.map((entity, index) => ({
        id: String(index),
        ...entity,
      })),
    }),
  ).finish();
