export const LANGUAGES = ['es', 'eu', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Translated = Record<Language, string>;

/** The text in `language`, else in Spanish, else in any language that has it. */
export const inLanguage = (
  text: Partial<Translated>,
  language: Language,
): string =>
  [language, ...LANGUAGES]
    .map((candidate) => text[candidate])
    .find((version) => version?.trim()) ?? '';
