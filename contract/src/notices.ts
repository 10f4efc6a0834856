import type { Translated } from './language.js';

export const CATEGORIES = ['incident', 'special', 'fare', 'alert'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Period {
  validFrom: string;
  validTo?: string;
}

/** A row of `GET /notices`. Its own dates span all of its periods. */
export interface Notice extends Period {
  id: string;
  category: Category;
  title: Translated;
  body: Translated;
  lineIds: string[];
  stopIds: string[];
  source: 'disruption' | 'operator';
  /** Present when the notice holds only during several separate periods. */
  periods?: Period[];
  /** Where it names stops too: those of `lineIds` that it affects from end to end. */
  wholeLineIds?: string[];
}

export const hasExpired = ({ validTo }: Period, nowMs: number): boolean =>
  Boolean(validTo && Date.parse(validTo) <= nowMs);

export const isActive = (notice: Notice, nowMs: number): boolean =>
  (notice.periods ?? [notice]).some(
    (period) =>
      Date.parse(period.validFrom) <= nowMs && !hasExpired(period, nowMs),
  );

/** The lines that carry the incident icon. */
export const linesWithIncident = (
  notices: readonly Notice[],
  nowMs: number,
): Set<string> =>
  new Set(
    notices
      .filter(
        (notice) => notice.category === 'incident' && isActive(notice, nowMs),
      )
      .flatMap((notice) => notice.lineIds),
  );

/** A stop shows the notices that name it, and those about the whole of one of its lines. */
export const affectsStop = (
  notice: Notice,
  stopId: string,
  lineIds: readonly string[],
): boolean => {
  const wholeLines =
    notice.stopIds.length === 0 ? notice.lineIds : (notice.wholeLineIds ?? []);
  return (
    notice.stopIds.includes(stopId) ||
    wholeLines.some((id) => lineIds.includes(id))
  );
};
