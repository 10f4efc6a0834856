import { withoutLeadingZeros } from '../timetable/stop-codes.js';
import { wordsOf } from '../timetable/words.js';
import { isFiller } from './lexicon.js';

const MAX_WORDS = 16;

export interface Term {
  word: string;
  /** A place may lack it and still be found. */
  optional: boolean;
}

export interface PlaceQuery {
  terms: Term[];
  /** The same words, for a street: a house number, a floor or a postcode is not part of its name. */
  streetTerms: Term[];
  /** What may be house numbers, each with its letter: `12`, `12b`. */
  numbers: string[];
}

export const isNumber = (word: string): boolean => /^\d/.test(word);

/** So that "07" is "7". */
export const searchWordsOf = (text: string): string[] =>
  wordsOf(text).map(withoutLeadingZeros);

const termsOf = (
  words: string[],
  isOptional: (word: string, at: number) => boolean,
): Term[] => {
  const allOptional = words.every(isOptional);
  return words.map((word, at) => ({
    word,
    optional: !allOptional && isOptional(word, at),
  }));
};

export const parseQuery = (text: string): PlaceQuery => {
  const words = searchWordsOf(text.replace(/[º°ª]/g, '$& ')).slice(
    0,
    MAX_WORDS,
  );
  const isSuffix = (word = '', at: number): boolean =>
    /^([a-z]|bis)$/.test(word) && isNumber(words[at - 1] ?? '');
  return {
    terms: termsOf(words, isFiller),
    streetTerms: termsOf(
      words,
      (word, at) => isFiller(word) || isNumber(word) || isSuffix(word, at),
    ),
    numbers: words
      .map((word, at) =>
        isSuffix(words[at + 1], at + 1) ? word + words[at + 1] : word,
      )
      .filter(isNumber),
  };
};

export const withOptionalWord = (query: PlaceQuery, at: number): PlaceQuery => {
  const relax = (terms: Term[]): Term[] =>
    terms.map((term, position) =>
      position === at ? { ...term, optional: true } : term,
    );
  return {
    ...query,
    terms: relax(query.terms),
    streetTerms: relax(query.streetTerms),
  };
};
