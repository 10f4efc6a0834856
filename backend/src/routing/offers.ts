import { MAX_JOURNEYS } from '@badator/contract';

import type { Itinerary } from './itinerary.js';
import type { Step } from './search/range-search.js';
import {
  isAsGood,
  lastUsefulFinish,
  rivalsUpTo,
  shortlist,
  type Option,
} from './shortlist.js';

const DAY_MINUTES = 24 * 60;

export interface Offer extends Option {
  /** Null for the walk. */
  itinerary: Itinerary | null;
  longWait: boolean;
}

const sameBuses = ({ itinerary: a }: Offer, { itinerary: b }: Offer): boolean =>
  a?.legs.length === b?.legs.length &&
  Boolean(a?.legs.every((leg, index) => leg.run === b?.legs[index].run));

/** Collects a search's journeys, knows when it has seen enough, and picks the answer. */
export class Offers {
  private buses: Offer[] = [];

  /** `asked` is the directed minute of the time asked for. */
  constructor(
    private readonly asked: number,
    private readonly walk: Offer | null,
  ) {}

  add(offer: Offer): void {
    if (this.buses.some((other) => isAsGood(other, offer))) return;
    const rest = this.buses.filter((other) => !isAsGood(offer, other));
    if (!rest.some((other) => sameBuses(other, offer)))
      this.buses = [...rest, offer];
  }

  /** Whether nothing that the search has yet to find can change the answer. */
  areFinal({ setOutAfter, hasAllUpTo }: Step): boolean {
    if (this.walk) {
      return hasAllUpTo(rivalsUpTo(lastUsefulFinish(this.walk), this.buses));
    }
    for (const days of [1, 2]) {
      const group = this.within(days, false);
      if (setOutAfter >= this.asked + days * DAY_MINUTES) {
        if (group.length > 0) return true;
        continue;
      }
      const finishes = shortlist(group, null).map(({ finish }) => finish);
      return (
        finishes.length === MAX_JOURNEYS &&
        hasAllUpTo(rivalsUpTo(Math.max(...finishes), group))
      );
    }
    return true;
  }

  /** The first 24 hours, else 48; a long wait only when neither has anything else. */
  pick(): Offer[] {
    if (this.walk) return shortlist(this.within(1, false), this.walk);
    const groups = [false, true].flatMap((longWait) =>
      [1, 2].map((days) => this.within(days, longWait)),
    );
    return shortlist(groups.find((group) => group.length > 0) ?? [], null);
  }

  private within(days: number, longWait: boolean): Offer[] {
    return this.buses.filter(
      (offer) =>
        offer.longWait === longWait &&
        offer.setOut <= this.asked + days * DAY_MINUTES,
    );
  }
}
