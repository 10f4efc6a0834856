import { addTo } from '../timetable/collections.js';
import { withoutLeadingZeros } from '../timetable/stop-codes.js';

/** A line or a stop. */
export interface Named {
  id: string;
  code: string | null;
}

export type NamedBy = keyof Named;

const loosely = (name: string): string =>
  withoutLeadingZeros(name.toLowerCase().replace(/\s/g, ''));

/** Finds lines or stops by what an owner types for them. */
export class NameIndex {
  private readonly alike = new Map<string, Named[]>();

  constructor(items: readonly Named[]) {
    for (const item of items) {
      for (const key of new Set([item.id, item.code ?? item.id].map(loosely))) {
        addTo(this.alike, key, item);
      }
    }
  }

  /**
   * The ids that `name` stands for: several where lines share a code. An exact
   * match comes before one in other letter case or with other leading zeros.
   */
  find(name: string, first: NamedBy): string[] {
    const wanted = loosely(name);
    const alike = this.alike.get(wanted) ?? [];
    const matches = [
      alike.filter((item) => item[first] === name),
      alike.filter(({ id, code }) => id === name || code === name),
      alike.filter(({ code }) => code && loosely(code) === wanted),
    ];
    return (matches.find((some) => some.length > 0) ?? alike).map(
      ({ id }) => id,
    );
  }
}
