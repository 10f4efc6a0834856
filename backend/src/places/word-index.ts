import { forEachPaced, mapPaced } from '../common/pacer.js';
import { addTo, entryOf } from '../timetable/collections.js';
import { equivalentsOf, inBasqueSpelling } from './lexicon.js';
import { isNumber, searchWordsOf, type Term } from './query.js';
import { Vocabulary } from './vocabulary.js';

/** What is held against a match. A whole word of the place's own name costs nothing. */
const COST = { setting: 3, prefix: 2, variant: 2, absent: 4, typo: 8 };
const NO_MATCH = 255;
/** Shorter words are taken as typed: too many others are one letter away. */
const MIN_LOOSE_LENGTH = 4;
/** Marks a respelt word in the index, so that "bil" does not begin "Villaro". */
const RESPELT = '~';

interface Indexed {
  names: readonly string[];
  /** Weaker clues, such as a street's town. */
  setting: readonly string[];
}

interface SearchOptions {
  limit: number;
  typos: boolean;
  /** The setting alone is not enough. */
  byName?: boolean;
}

/** With "E.H.U." also as one word, and each word also as Basque would spell it. */
const indexWordsOf = (text: string): string[] => {
  const words = searchWordsOf(
    `${text} ${text.replace(/(?<=\p{L})['’.·-]/gu, '')}`,
  );
  return [...new Set(words)].flatMap((word) => {
    const respelt = inBasqueSpelling(word);
    return respelt === word ? word : [word, RESPELT + respelt];
  });
};

/** Negative when the item lacks a word that it needs. */
const totalCost = (
  terms: readonly Term[],
  costs: readonly Uint8Array[],
  position: number,
): number => {
  let total = 0;
  for (let at = 0; at < terms.length; at++) {
    const cost = costs[at][position];
    if (cost === NO_MATCH && !terms[at].optional) return -1;
    total += cost === NO_MATCH ? COST.absent : cost;
  }
  return total;
};

/** Finds the items that hold all of a query's words, in any order. */
export class WordIndex<T> {
  private constructor(
    private readonly items: readonly T[],
    private readonly vocabulary: Vocabulary,
    /** By word: twice the position of each item that has it, plus 1 if in its setting. */
    private readonly postings: readonly (readonly number[])[],
  ) {}

  /** Among equal matches, the earlier of `items` comes first. */
  static async of<T>(
    items: readonly T[],
    describe: (item: T) => Indexed,
  ): Promise<WordIndex<T>> {
    const byWord = new Map<string, number[]>();
    const wordsByText = new Map<string, string[]>();
    const post = (texts: readonly string[], posting: number): void => {
      const words = texts.flatMap((text) =>
        entryOf(wordsByText, text, () => indexWordsOf(text)),
      );
      for (const word of new Set(words)) addTo(byWord, word, posting);
    };
    await forEachPaced(items, (item, position) => {
      const { names, setting } = describe(item);
      post(names, position * 2);
      post(setting, position * 2 + 1);
    });
    const vocabulary = new Vocabulary(byWord.keys());
    const postings = await mapPaced(vocabulary.words, (word) => [
      ...(byWord.get(word) ?? []),
    ]);
    return new WordIndex(items, vocabulary, postings);
  }

  /** The best matches, in groups of equal quality, best first. */
  search(
    terms: readonly Term[],
    { limit, typos, byName }: SearchOptions,
  ): T[][] {
    const named = new Uint8Array(this.items.length);
    // While it stands alone, a number may be the start of a stop's code.
    const costs = terms.map((term) =>
      this.costsOf(term, named, typos, terms.length > 1 && isNumber(term.word)),
    );
    const leading = costs[terms.findIndex(({ optional }) => !optional)] ?? [];

    const groups: T[][] = [];
    for (let position = 0; position < leading.length; position++) {
      if (leading[position] === NO_MATCH || (byName && !named[position]))
        continue;
      const total = totalCost(terms, costs, position);
      if (total < 0) continue;
      const group = (groups[total] ??= []);
      if (group.length < limit) group.push(this.items[position]);
    }
    return groups.filter(Boolean);
  }

  /** By item, the cost of its best word for the term. Marks in `named` those that have it in a name. */
  private costsOf(
    { word, optional }: Term,
    named: Uint8Array,
    typos: boolean,
    wholeOnly: boolean,
  ): Uint8Array {
    const costs = new Uint8Array(this.items.length).fill(NO_MATCH);
    for (const [spelling, spellingCost] of this.spellingsOf(word, typos)) {
      const [from, to] = this.vocabulary.rangeOf(spelling);
      for (let at = from; at < to; at++) {
        const isWhole = this.vocabulary.words[at].length === spelling.length;
        if (!isWhole && wholeOnly) break;
        const wordCost = spellingCost + (isWhole ? 0 : COST.prefix);
        for (const posting of this.postings[at]) {
          const position = posting >> 1;
          const inSetting = posting & 1;
          costs[position] = Math.min(
            costs[position],
            wordCost + inSetting * COST.setting,
          );
          if (!inSetting && !optional) named[position] = 1;
        }
      }
    }
    return costs;
  }

  private spellingsOf(word: string, typos: boolean): Map<string, number> {
    const spellings = new Map<string, number>();
    if (word.length >= MIN_LOOSE_LENGTH && !isNumber(word)) {
      const respelt = inBasqueSpelling(word);
      for (const meant of typos ? this.vocabulary.correctionsOf(word) : []) {
        spellings.set(meant, COST.typo);
      }
      for (const variant of [
        respelt,
        RESPELT + respelt,
        ...equivalentsOf(word),
      ]) {
        spellings.set(variant, COST.variant);
      }
    }
    return spellings.set(word, 0);
  }
}
