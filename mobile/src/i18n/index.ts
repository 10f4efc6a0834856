import 'intl-pluralrules';

import { LANGUAGES, type Language } from '@badator/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as texts from './texts';

const FALLBACK_LANGUAGE: Language = 'es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Area in keyof typeof texts]: (typeof texts)[Area]['en'] };
  }
}

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((ours) => ours === languageCode))
    .find(Boolean) ?? FALLBACK_LANGUAGE;

const namespacesIn = (language: Language): Record<string, object> =>
  Object.fromEntries(
    Object.entries(texts).map(([area, versions]) => [area, versions[language]]),
  );

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, namespacesIn(language)]),
  ),
  lng: deviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React never reads a text as markup.
  interpolation: { escapeValue: false },
});
