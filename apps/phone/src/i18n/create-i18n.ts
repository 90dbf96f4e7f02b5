// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language } from '@parish/liturgy/vocabulary';
import { localeOf } from '@parish/presentation';
import { createInstance } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();

  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native draws strings as text, so escaping would show as "&#39;".
    interpolation: { escapeValue: false },
  });

  // Spanish writes a weekday with a capital only at the start of a line.
  i18n.services.formatter?.add('midSentence', (date: string) => date.toLowerCase());

  // Left to itself, i18next would write a thousand as Spain does.
  i18n.services.formatter?.addCached(
    'number',
    (lng = language) => new Intl.NumberFormat(localeOf(lng)).format,
  );

  return i18n;
}
