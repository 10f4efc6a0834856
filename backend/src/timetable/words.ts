const LETTERS_WITHOUT_BASE: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** The words of a name, without case, accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => LETTERS_WITHOUT_BASE[letter])
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Equal for two spellings of one name. */
export const fold = (text: string): string => wordsOf(text).join(' ');
