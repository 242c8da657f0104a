// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plurals.
import 'intl-pluralrules';
import { mapValues } from 'es-toolkit';
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { en } from './en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = addPlugin(initReactI18next);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
  // Nothing here becomes HTML: React Native draws text, and the PDF does its own escaping.
  interpolation: { escapeValue: false },
});
