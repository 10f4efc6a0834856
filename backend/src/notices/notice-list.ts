import { DAY_MS, type Notice, type Period } from '@badator/contract';
import { createHash } from 'node:crypto';

import { groupBy } from '../timetable/collections.js';
import { NONE, type Timetable } from '../timetable/timetable.types.js';
import type { NoticeDraft, Span } from './notice-draft.js';

const ID_LENGTH = 16;

/** "Until further notice" gets written as a time this far off, or further. */
const NEVER_SEC = Date.UTC(2200, 0) / 1000;

/** The same text has the same id at every poll, after a restart and on every server. */
const idOf = ({ id, source, category, title, body }: NoticeDraft): string =>
  id ??
  createHash('sha256')
    .update(JSON.stringify([source, category, title, body]))
    .digest('hex')
    .slice(0, ID_LENGTH);

const unique = (ids: string[]): string[] => [...new Set(ids)];

const joinOverlaps = (spans: Span[]): Span[] => {
  const joined: Span[] = [];
  for (const { from, to } of spans.toSorted((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
};

const hasStarted = (draft: NoticeDraft, now: number): boolean =>
  draft.spans.some(({ from }) => from <= now);

/** Turns drafts into the notices that riders see at a given time. */
export class NoticeList {
  private readonly groups: Map<string, NoticeDraft[]>;
  /** Every time at which a notice starts or ends. */
  private readonly edges: number[];
  private latest = { phase: '', notices: [] as Notice[] };

  constructor(
    drafts: readonly NoticeDraft[],
    private readonly timetable: Timetable,
  ) {
    this.groups = groupBy(drafts, idOf);
    this.edges = drafts.flatMap(({ spans }) =>
      spans.flatMap(({ from, to }) => [from, to]),
    );
  }

  /** The list changes only when an edge passes or a day begins. */
  at(now: number): Notice[] {
    const passed = this.edges.filter((edge) => edge <= now).length;
    const phase = `${this.timetable.zone.dayOf(now)} ${passed}`;
    if (phase !== this.latest.phase)
      this.latest = { phase, notices: this.listAt(now) };
    return this.latest.notices;
  }

  /** Active notices, newest first, then those yet to start, soonest first. */
  private listAt(now: number): Notice[] {
    const startOf = (notice: Notice): number =>
      Date.parse(notice.validFrom) / 1000;
    const notices = [...this.groups].flatMap(([id, drafts]) =>
      this.noticesOf(id, drafts, now),
    );
    return [
      ...notices
        .filter((notice) => startOf(notice) <= now)
        .sort((a, b) => startOf(b) - startOf(a)),
      ...notices
        .filter((notice) => startOf(notice) > now)
        .sort((a, b) => startOf(a) - startOf(b)),
    ];
  }

  /**
   * Equal texts merge, but next week's works on one line stay apart from
   * today's on another: merged, they would mark both lines today.
   */
  private noticesOf(id: string, drafts: NoticeDraft[], now: number): Notice[] {
    const current = drafts
      .map((draft) => ({
        ...draft,
        spans: draft.spans.filter(
          ({ from, to }) => to > Math.max(from, now) && from < NEVER_SEC,
        ),
      }))
      .filter(({ spans }) => spans.length > 0);
    const started = current.filter((draft) => hasStarted(draft, now));
    const addsNoPlace = (draft: NoticeDraft): boolean =>
      (['lineIds', 'wholeLineIds', 'stopIds'] as const).every((field) =>
        draft[field].every((name) =>
          started.some((other) => other[field].includes(name)),
        ),
      );
    const later = current.filter(
      (draft) =>
        started.length > 0 && !hasStarted(draft, now) && !addsNoPlace(draft),
    );
    const first = current.filter((draft) => !later.includes(draft));
    return [
      ...this.merged(id, first, now),
      ...this.merged(`${id}-later`, later, now),
    ];
  }

  private merged(id: string, drafts: NoticeDraft[], now: number): Notice[] {
    if (drafts.length === 0) return [];
    const { category, title, body, source } = drafts[0];
    const stopIds = drafts.flatMap((draft) => draft.stopIds);
    const wholeLineIds = unique(drafts.flatMap((draft) => draft.wholeLineIds));
    return [
      {
        id,
        category,
        title,
        body,
        lineIds: unique(drafts.flatMap((draft) => draft.lineIds)),
        stopIds: unique(stopIds.flatMap((stopId) => this.withStation(stopId))),
        ...this.datesOf(
          drafts.flatMap((draft) => draft.spans),
          now,
        ),
        source,
        ...(stopIds.length > 0 && wholeLineIds.length > 0 && { wholeLineIds }),
      },
    ];
  }

  /** A station's notice shows at its platforms, and a platform's at its station. */
  private withStation(stopId: string): string[] {
    const { stops, stopById } = this.timetable;
    const stop = stopById.get(stopId);
    if (stop === undefined) return [stopId];
    return [stop, stops[stop].parent, ...stops[stop].platforms]
      .filter((related) => related !== NONE)
      .map((related) => stops[related].id);
  }

  /** A notice with no start of its own holds from the start of today. */
  private datesOf(
    spans: Span[],
    now: number,
  ): Period & Pick<Notice, 'periods'> {
    const { zone } = this.timetable;
    const today = zone.secondsAt(zone.dayOf(now) * DAY_MS);
    const periods = joinOverlaps(
      spans.map(({ from, to }) => ({
        from: from > 0 ? from : today,
        to,
      })),
    ).map(({ from, to }) => ({
      validFrom: zone.format(from),
      validTo: to < NEVER_SEC ? zone.format(to) : undefined,
    }));
    return {
      validFrom: periods[0].validFrom,
      validTo: periods[periods.length - 1].validTo,
      ...(periods.length > 1 && { periods }),
    };
  }
}
