// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n() {
  const i18n = createInstance();

  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native draws strings as text, so escaping would show as "&#39;".
    interpolation: { escapeValue: false },
  });

  return i18n;
}
