import {
  MINUTE_MS,
  type Journey,
  type JourneyMode,
  type Section,
} from '@badator/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export const busesOf = ({ sections }: Journey): Section[] =>
  sections.filter(({ type }) => type === 'bus');

export const hasBus = (journey: Journey): boolean =>
  busesOf(journey).length > 0;

/** Durations are shown rounded up. */
export const wholeMinutes = (seconds: number): number =>
  Math.ceil(seconds / 60);

export const minutesOf = ({ departure, arrival }: Section): number =>
  differenceInMinutes(arrival, departure, { roundingMethod: 'ceil' });

export const longestWait = ({ sections }: Journey): number =>
  Math.max(0, ...sections.filter(({ type }) => type === 'wait').map(minutesOf));

/** Zero during the minute of departure, and below zero after it. */
export const minutesToLeave = ({ departure }: Journey, now: number): number =>
  Math.ceil((Date.parse(departure) - now) / MINUTE_MS);

/** An arrival is cut down to its minute, so the journey lasts through that minute. */
export const hasEnded = ({ arrival }: Journey, now: number): boolean =>
  now >= Date.parse(arrival) + MINUTE_MS;

/** One can still leave during the minute asked for, but no longer arrive by it. */
export const hasPassed = (
  mode: JourneyMode,
  asked: number,
  now: number,
): boolean => asked + (mode === 'departAt' ? MINUTE_MS : 0) <= now;
