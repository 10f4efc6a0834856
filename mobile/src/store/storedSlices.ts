import { CATEGORIES, FEEDBACK_TYPES, LANGUAGES } from '@badator/contract';
import * as v from 'valibot';

import {
  journey,
  place,
  readableRecords,
  type Schema,
} from '@/services/storage/schemas';
import { newId } from '@/utils/newId';

import type { RootState } from './rootReducer';
import { renumbered } from './slices/favouritesSlice';
import { DEFAULT_SETTINGS } from './slices/settingsSlice';

export const STORED_SLICES = [
  'settings',
  'favourites',
  'recents',
  'lastJourney',
  'feedbackQueue',
  'erasures',
  'clock',
] as const satisfies (keyof RootState)[];

export type StoredSlice = (typeof STORED_SLICES)[number];

const text = v.string();
const uuid = v.pipe(text, v.uuid());
const favourite = { id: text, name: text, order: v.number(), addedAt: text };

const settings = v.object({
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  largeText: v.fallback(v.boolean(), DEFAULT_SETTINGS.largeText),
  pushEnabled: v.fallback(v.boolean(), DEFAULT_SETTINGS.pushEnabled),
  pushCategories: v.optional(
    readableRecords(v.picklist(CATEGORIES)),
    DEFAULT_SETTINGS.pushCategories,
  ),
  favouriteAlertsOnly: v.fallback(
    v.boolean(),
    DEFAULT_SETTINGS.favouriteAlertsOnly,
  ),
  installId: v.fallback(uuid, newId),
});

const favourites = v.pipe(
  v.object({
    stops: readableRecords(
      v.object({ ...favourite, stopId: text, stopCode: text }),
    ),
    lines: readableRecords(
      v.object({ ...favourite, lineId: text, code: text, colour: text }),
    ),
  }),
  v.transform(({ stops, lines }) => ({
    stops: renumbered(stops),
    lines: renumbered(lines),
  })),
);

const pendingFeedback = v.object({
  id: uuid,
  type: v.picklist(FEEDBACK_TYPES),
  message: text,
  lineId: v.optional(text),
  stopId: v.optional(text),
  replyEmail: v.optional(text),
  consent: v.boolean(),
  consentedRecipients: v.optional(v.array(text)),
  language: v.picklist(LANGUAGES),
  installId: uuid,
  appVersion: text,
  attempts: v.fallback(v.number(), 0),
});

/** Format 1 of each slice that the device keeps, under the slice's own name. */
export const SLICE_SCHEMAS: { [Name in StoredSlice]: Schema<RootState[Name]> } =
  {
    settings,
    favourites,
    recents: readableRecords(
      v.object({
        id: text,
        origin: place,
        destination: place,
        createdAt: text,
      }),
    ),
    lastJourney: v.nullable(v.object({ from: place, to: place, journey })),
    feedbackQueue: readableRecords(pendingFeedback),
    erasures: readableRecords(uuid),
    clock: v.object({ offsetMs: v.number() }),
  };
