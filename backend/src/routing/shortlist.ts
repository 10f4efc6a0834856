import { MAX_JOURNEYS } from '@badator/contract';

import { MAX_RIDES } from './search/labels.js';

export const MINUTES_PER_TRANSFER = 10;
const MUCH_SHORTER_MINUTES = 30;
const BEHIND_WALK_MINUTES = 30;

/**
 * A journey as the rider sees it, in whole minutes. For arrive-by they are
 * negated and swapped, so that a late `setOut` and an early `finish` are always good.
 */
export interface Option {
  setOut: number;
  finish: number;
  transfers: number;
}

const lengthOf = ({ setOut, finish }: Option): number => finish - setOut;

const fitsWithin = (other: Option, option: Option): boolean =>
  other.setOut >= option.setOut && other.finish <= option.finish;

export const isAsGood = (other: Option, option: Option): boolean =>
  fitsWithin(other, option) && other.transfers <= option.transfers;

export const savesTransfersCheaply = (
  other: Option,
  option: Option,
): boolean => {
  const cost =
    Math.max(0, option.setOut - other.setOut) +
    Math.max(0, other.finish - option.finish);
  return cost < MINUTES_PER_TRANSFER * (option.transfers - other.transfers);
};

const isMuchShorter = (other: Option, option: Option): boolean =>
  option.transfers > 0 &&
  fitsWithin(other, option) &&
  lengthOf(option) - lengthOf(other) >= MUCH_SHORTER_MINUTES;

const without = <T extends Option>(
  options: readonly T[],
  beats: (other: Option, option: Option) => boolean,
): T[] =>
  options.filter((option) => !options.some((other) => beats(other, option)));

/** A bus that finishes after this is no alternative to `walk`. */
export const lastUsefulFinish = (walk: Option): number =>
  walk.finish + BEHIND_WALK_MINUTES;

/** The five to offer, first to finish first, from bus journeys of which none is as good as another. */
export const shortlist = <T extends Option>(
  buses: readonly T[],
  walk: T | null,
): T[] => {
  const sensible = without(
    without(buses, savesTransfersCheaply),
    isMuchShorter,
  );
  const options = walk
    ? [
        walk,
        ...sensible.filter(
          (bus) =>
            lengthOf(bus) < lengthOf(walk) &&
            bus.finish <= lastUsefulFinish(walk),
        ),
      ]
    : sensible;
  return options
    .sort((a, b) => a.finish - b.finish || a.transfers - b.transfers)
    .slice(0, MAX_JOURNEYS);
};

/** By number of transfers: how late a journey can finish and still matter to the options up to `minute`. */
export const rivalsUpTo = (
  minute: number,
  options: readonly Option[],
): number[] => {
  const early = options.filter(({ finish }) => finish <= minute);
  return Array.from({ length: MAX_RIDES }, (_, transfers) =>
    Math.max(
      minute,
      ...early.map(
        (option) =>
          option.finish +
          MINUTES_PER_TRANSFER * (option.transfers - transfers) -
          1,
      ),
    ),
  );
};
