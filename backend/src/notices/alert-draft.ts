import type { Category, Language, Translated } from '@badator/contract';
import bindings, {
  type transit_realtime as Wire,
} from 'gtfs-realtime-bindings';

import { timeIn } from '../realtime/feed-message.js';
import type { Timetable } from '../timetable/timetable.types.js';
import {
  ALWAYS,
  inEveryLanguage,
  type NoticeDraft,
  type Span,
} from './notice-draft.js';

const { Effect } = bindings.transit_realtime.Alert;

const CATEGORY: Partial<Record<Wire.Alert.Effect, Category>> = {
  [Effect.NO_SERVICE]: 'incident',
  [Effect.REDUCED_SERVICE]: 'incident',
  [Effect.SIGNIFICANT_DELAYS]: 'incident',
  [Effect.DETOUR]: 'incident',
  [Effect.MODIFIED_SERVICE]: 'incident',
  [Effect.STOP_MOVED]: 'incident',
  [Effect.ADDITIONAL_SERVICE]: 'special',
};

const UNTITLED_INCIDENT: Translated = {
  es: 'Incidencia en el servicio',
  eu: 'Gorabehera zerbitzuan',
  en: 'Service disruption',
};

const readText = (text?: Wire.ITranslatedString | null): Translated => {
  const versions = (text?.translation ?? [])
    .map((version) => ({
      tag: version.language?.trim().toLowerCase() ?? '',
      text: version.text.trim(),
    }))
    .filter((version) => version.text);
  // `es-ES` serves for `es`, but a plain `en` is preferred to `en-html`.
  const tagged = (language: Language | ''): string | undefined =>
    (
      versions.find(({ tag }) => tag === language) ??
      versions.find(({ tag }) => tag.split(/[-_]/)[0] === language)
    )?.text;
  const [eu, en] = [tagged('eu'), tagged('en')];
  const es = tagged('es') ?? tagged('') ?? eu ?? en ?? versions[0]?.text;
  return inEveryLanguage({ es, eu, en });
};

const readSpans = (alert: Wire.IAlert): Span[] =>
  [alert.impactPeriod, alert.activePeriod, alert.communicationPeriod]
    .find((ranges) => ranges?.length)
    ?.map((range) => ({
      from: timeIn(range, 'start') ?? -Infinity,
      to: timeIn(range, 'end') ?? Infinity,
    })) ?? [ALWAYS];

const lineIdOf = (
  { tripsById, lines }: Timetable,
  { routeId, trip }: Wire.IEntitySelector,
): string | undefined => {
  const line = tripsById.get(trip?.tripId ?? '')?.[0].pattern.line;
  return (
    routeId ||
    trip?.routeId ||
    (line === undefined ? undefined : lines[line].id)
  );
};

/** An alert with no text gives no draft, unless it disrupts: its lines must still be marked. */
export const draftOfAlert = (
  alert: Wire.IAlert,
  timetable: Timetable,
): NoticeDraft | undefined => {
  const header = readText(alert.headerText);
  const body = readText(alert.descriptionText);
  const category = CATEGORY[alert.effect ?? Effect.UNKNOWN_EFFECT] ?? 'alert';
  const title = [header, body].find(({ es }) => es);
  if (!title && category !== 'incident') return undefined;
  const selectors = alert.informedEntity ?? [];
  const linesOf = (some: Wire.IEntitySelector[]): string[] =>
    some.flatMap((selector) => lineIdOf(timetable, selector) ?? []);
  return {
    category,
    title: title ?? UNTITLED_INCIDENT,
    body,
    lineIds: linesOf(selectors),
    wholeLineIds: linesOf(selectors.filter(({ stopId }) => !stopId)),
    stopIds: selectors.flatMap(({ stopId }) => stopId || []),
    spans: readSpans(alert),
    source: 'disruption',
  };
};
