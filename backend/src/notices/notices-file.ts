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
import { fold } from '../timetable/words.js';
import type { Zone } from '../timetable/zone.js';
import { NameIndex, type NamedBy } from './name-index.js';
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
  'lines',
  'stops',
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
  /** Names of lines and stops that are unknown or in doubt. Their notices still show. */
  unknown: string[];
}

const readCategory = (value: TypedValue): Category =>
  CATEGORIES.find((name) => [name, `${name}s`].includes(fold(value.text()))) ??
  value.fail(`must be one of ${CATEGORIES.join(', ')}`);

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

const doubtAbout = (ids: string[], byCode: string[]): string | undefined => {
  if (ids.length === 0) return 'is unknown to the timetable';
  return byCode.includes(ids[0])
    ? undefined
    : `is taken as an id, but is also the code of "${byCode[0]}". Put codes under lines or stops`;
};

class NoticesReader {
  readonly notices: NoticeDraft[] = [];
  readonly problems: string[] = [];
  readonly unknown: string[] = [];
  private readonly zone: Zone;
  private readonly lines: NameIndex;
  private readonly stops: NameIndex;

  constructor({ timetable }: Region) {
    this.zone = timetable.zone;
    this.lines = new NameIndex(timetable.lines);
    this.stops = new NameIndex(timetable.stops);
  }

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
    const wholeLineIds = this.readIds(entry.wholeLineIds, this.lines, 'id');
    const lineIds = [
      ...this.readIds(entry.lineIds, this.lines, 'id'),
      ...this.readIds(entry.lines, this.lines, 'code'),
      ...wholeLineIds,
    ];
    const stopIds = [
      ...this.readIds(entry.stopIds, this.stops, 'id'),
      ...this.readIds(entry.stops, this.stops, 'code'),
    ];
    return {
      id,
      category: readCategory(entry.category),
      title,
      body: readTranslated(entry.body),
      lineIds,
      stopIds,
      wholeLineIds: stopIds.length > 0 ? wholeLineIds : lineIds,
      spans: readSpans(entry, this.zone),
      source: 'operator',
    };
  }

  private readIds(list: TypedValue, index: NameIndex, by: NamedBy): string[] {
    return list.items().flatMap((item) => {
      const text = item.text();
      const names =
        index.find(text, by).length > 0 ? [text] : text.split(/\s*[,;]\s*/);
      return names.filter(Boolean).flatMap((name) => {
        const ids = index.find(name, by);
        const doubt = doubtAbout(ids, index.find(name, 'code'));
        if (doubt)
          this.unknown.push(item.describe(`names "${name}", which ${doubt}`));
        // Without its unknown stop, a notice would cover the whole line.
        return ids.length > 0 ? ids : name;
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
  const root = new TypedValue(new YamlFile(name, bytes));
  for (const entry of entriesOf(root)) reader.add(entry);
  const { notices, problems, unknown } = reader;
  return { notices, problems, unknown };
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
