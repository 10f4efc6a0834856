import {
  CATEGORIES,
  LANGUAGES,
  type Category,
  type Translated,
} from '@badator/contract';
import { isObject } from 'class-validator';

import { reasonOf } from '../common/errors.js';
import { MEGABYTE, Source } from '../common/source.js';
import { YamlFile } from '../common/yaml-file.js';
import type { Region } from '../timetable/timetable.types.js';
import type { Zone } from '../timetable/zone.js';
import { linesNamed, stopsNamed, type Lookup } from './named-places.js';
import {
  ALWAYS,
  inEveryLanguage,
  type NoticeDraft,
  type Span,
} from './notice-draft.js';
import { readTypedDate } from './typed-date.js';
import { TypedValue } from './typed-value.js';

export const MAX_NOTICES_BYTES = MEGABYTE;

const PERIOD_FIELDS = ['validFrom', 'validTo'] as const;
const FIELDS = [
  'id',
  'category',
  'title',
  'body',
  'lineIds',
  'stopIds',
  'wholeLineIds',
  ...PERIOD_FIELDS,
  'periods',
  'source',
] as const;

type Entry = Record<(typeof FIELDS)[number], TypedValue>;

/** Each message names the file and the line. */
export interface NoticesFile {
  /** The entries that could be read. */
  notices: NoticeDraft[];
  problems: string[];
  /** The lines and stops that the timetable lacks. Their notices still show. */
  unknown: string[];
}

const readCategory = (value: TypedValue): Category =>
  CATEGORIES.find((name) =>
    [name, `${name}s`].includes(value.text().toLowerCase()),
  ) ?? value.fail(`must be one of ${CATEGORIES.join(', ')}`);

const readTranslated = (value: TypedValue): Translated => {
  if (!isObject(value.raw)) return inEveryLanguage({ es: value.text() });
  const { es, eu, en } = value.fields(LANGUAGES);
  return inEveryLanguage({ es: es.text(), eu: eu.text(), en: en.text() });
};

const readDate = (value: TypedValue, zone: Zone): Span => {
  const text = value.text();
  try {
    return text ? readTypedDate(text, zone) : ALWAYS;
  } catch (error) {
    return value.fail(reasonOf(error));
  }
};

const readPeriod = (
  { validFrom, validTo }: Pick<Entry, 'validFrom' | 'validTo'>,
  zone: Zone,
): Span => {
  const { from } = readDate(validFrom, zone);
  const { to } = readDate(validTo, zone);
  return from < to ? { from, to } : validTo.fail('must be after validFrom');
};

/** An entry's own dates bound its periods. */
const readSpans = (entry: Entry, zone: Zone): Span[] => {
  const bounds = readPeriod(entry, zone);
  const spans = entry.periods.items().map((period) => {
    const { from, to } = readPeriod(period.fields(PERIOD_FIELDS), zone);
    return { from: Math.max(from, bounds.from), to: Math.min(to, bounds.to) };
  });
  return spans.length > 0 ? spans : [bounds];
};

/** The list may stand under a `notices:` heading. */
const entriesOf = (root: TypedValue): TypedValue[] => {
  if (typeof root.raw === 'string' && !root.isBlank) {
    root.fail('expected a list of notices, each starting with "- "');
  }
  const isHeaded =
    isObject(root.raw) && /^notices$/i.test(Object.keys(root.raw).join());
  return (isHeaded ? root.fields(['notices']).notices : root).items();
};

class NoticesReader implements NoticesFile {
  readonly notices: NoticeDraft[] = [];
  readonly problems: string[] = [];
  readonly unknown: string[] = [];

  constructor(private readonly region: Region) {}

  add(value: TypedValue): void {
    try {
      this.notices.push(this.readEntry(value.fields(FIELDS)));
    } catch (error) {
      this.problems.push(reasonOf(error));
    }
  }

  private readEntry(entry: Entry): NoticeDraft {
    const id = entry.id.text() || undefined;
    if (id && this.notices.some((notice) => notice.id === id)) {
      entry.id.fail(`"${id}" belongs to an earlier notice`);
    }
    const title = readTranslated(entry.title);
    if (!title.es) entry.title.fail('must be given');
    const lineIds = this.readIds(entry.lineIds, linesNamed);
    const wholeLineIds = this.readIds(entry.wholeLineIds, linesNamed);
    const stopIds = this.readIds(entry.stopIds, stopsNamed);
    lineIds.push(...wholeLineIds);
    return {
      id,
      category: readCategory(entry.category),
      title,
      body: readTranslated(entry.body),
      lineIds,
      stopIds,
      wholeLineIds: stopIds.length > 0 ? wholeLineIds : lineIds,
      spans: readSpans(entry, this.region.timetable.zone),
      source: 'operator',
    };
  }

  /** An unknown name is kept: without its stop, a notice would cover the whole line. */
  private readIds(list: TypedValue, lookUp: Lookup): string[] {
    return list.items().flatMap((item) => {
      const whole = lookUp(this.region, item.text());
      if (whole.length > 0) return whole;
      const names = item
        .text()
        .split(/\s*[,;]\s*/)
        .filter(Boolean);
      return names.flatMap((name) => {
        const ids = lookUp(this.region, name);
        if (ids.length > 0) return ids;
        this.unknown.push(
          item.describe(`names "${name}", which is unknown to the timetable`),
        );
        return name;
      });
    });
  }
}

/** Throws when the bytes are not YAML; a bad entry is only listed. */
export const parseNoticesFile = (
  name: string,
  bytes: Uint8Array,
  region: Region,
): NoticesFile => {
  const reader = new NoticesReader(region);
  const root = new TypedValue(new YamlFile(name, bytes, 'failsafe'));
  for (const entry of entriesOf(root)) reader.add(entry);
  return reader;
};

/** For a report on the file. It never throws. */
export const checkNoticesFile = async (
  path: string,
  region: Region,
): Promise<NoticesFile> => {
  try {
    const bytes = await new Source(path, {
      maxBytes: MAX_NOTICES_BYTES,
    }).read();
    return parseNoticesFile(path, bytes ?? new Uint8Array(), region);
  } catch (error) {
    return { notices: [], problems: [reasonOf(error)], unknown: [] };
  }
};
