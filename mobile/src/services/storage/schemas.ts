import {
  CATEGORIES,
  PLACE_KINDS,
  SHARED_DATA,
  type Boards,
  type Departure,
  type Journey,
  type Line,
  type LineDetail,
  type Network,
  type Notice,
  type Place,
  type PrivacyStatement,
  type StopDetail,
} from '@badator/contract';
import * as v from 'valibot';

// The API's records as they are read back from the device. Objects are loose,
// so that a field which the API gains is kept.

export type Schema<T> = v.GenericSchema<unknown, T>;

/** A list in which an unreadable record costs only itself. */
export const readableRecords = <T>(record: Schema<T>): Schema<T[]> =>
  v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((items) =>
      items.flatMap((item) => {
        const result = v.safeParse(record, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );

const text = v.string();
const texts = v.array(text);
const time = v.pipe(
  text,
  v.check((value) => !Number.isNaN(Date.parse(value))),
);
const translated = v.looseObject({ es: text, eu: text, en: text });
const colours = { colour: text, textColour: text };
const period = { validFrom: time, validTo: v.optional(time) };
const lineFields = { id: text, code: text, name: text, ...colours };

const placeFields = {
  id: text,
  label: text,
  kind: v.picklist(PLACE_KINDS),
  lat: v.number(),
  lon: v.number(),
  town: v.optional(text),
  code: v.optional(text),
  directions: v.optional(texts),
};

export const place: Schema<Place> = v.looseObject(placeFields);

export const line: Schema<Line> = v.looseObject(lineFields);

export const stopDetail: Schema<StopDetail> = v.looseObject({
  ...placeFields,
  lines: v.array(line),
});

export const lineDetail: Schema<LineDetail> = v.looseObject({
  ...lineFields,
  directions: v.array(
    v.looseObject({
      direction: text,
      stops: v.array(v.looseObject({ ...placeFields, branch: v.boolean() })),
    }),
  ),
});

export const departures: Schema<Departure[]> = v.array(
  v.looseObject({
    lineId: text,
    lineCode: text,
    direction: text,
    time,
    realtime: v.boolean(),
    tripId: text,
    scheduledTime: time,
    cancelled: v.boolean(),
    ...colours,
  }),
);

export const boards: Schema<Boards> = v.looseObject({
  stops: v.array(
    v.looseObject({
      stopId: text,
      stop: v.nullable(place),
      lineIds: texts,
      departures,
    }),
  ),
  lines: v.array(
    v.looseObject({
      lineId: text,
      line: v.nullable(line),
      directions: v.array(
        v.looseObject({ direction: text, stop: place, departures }),
      ),
    }),
  ),
});

export const journey: Schema<Journey> = v.looseObject({
  departure: time,
  arrival: time,
  durationSec: v.number(),
  transfers: v.number(),
  walkSec: v.number(),
  longWait: v.boolean(),
  sections: v.array(
    v.looseObject({
      type: v.picklist(['walk', 'bus', 'wait']),
      fromStop: place,
      toStop: place,
      departure: time,
      arrival: time,
      stops: v.array(place),
    }),
  ),
});

export const notice: Schema<Notice> = v.looseObject({
  id: text,
  category: v.picklist(CATEGORIES),
  title: translated,
  body: translated,
  lineIds: texts,
  stopIds: texts,
  source: v.picklist(['disruption', 'operator']),
  ...period,
  periods: v.optional(v.array(v.looseObject(period))),
  wholeLineIds: v.optional(texts),
});

export const network: Schema<Network> = v.looseObject({
  name: text,
  timeZone: text,
  offsetMinutes: v.number(),
  clockChanges: v.array(v.looseObject({ at: time, offsetMinutes: v.number() })),
  timetable: v.looseObject({ firstDate: time, lastDate: time }),
  dataCredit: text,
});

export const privacyStatement: Schema<PrivacyStatement> = v.looseObject({
  controller: text,
  contact: text,
  retentionDays: v.number(),
  authority: v.optional(text),
  recipients: v.array(
    v.looseObject({
      name: text,
      receives: v.array(v.picklist(SHARED_DATA)),
      purpose: translated,
    }),
  ),
});
