import type { Language } from '@badator/contract';

/** Each in its own words, so that a rider finds theirs whatever is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  es: 'Español',
  eu: 'Euskara',
  en: 'English',
};
