import { inLanguage, type Notice, type Translated } from '@badator/contract';

/** In epoch seconds; `from` is included and `to` is not. An open end is infinite. */
export interface Span {
  from: number;
  to: number;
}

export const ALWAYS: Span = { from: -Infinity, to: Infinity };

/** One alert, or one entry of the owner's file, before equal ones are merged. */
export interface NoticeDraft extends Pick<
  Notice,
  'category' | 'title' | 'body' | 'lineIds' | 'stopIds' | 'source'
> {
  /** Only the owner's own ids: a publisher's may change at every poll. */
  id?: string;
  /** Those of `lineIds` that are affected from end to end. */
  wholeLineIds: string[];
  spans: Span[];
}

export const inEveryLanguage = (text: Partial<Translated>): Translated => ({
  es: inLanguage(text, 'es'),
  eu: inLanguage(text, 'eu'),
  en: inLanguage(text, 'en'),
});
