import { languages, type Language } from '@parish/liturgy/vocabulary';

/** The language chosen in Profile, or else the first of the phone's that the app supports. */
export function appLanguage(chosen: Language | null, phoneLanguageTags: string[]): Language {
  if (chosen) return chosen;

  for (const tag of phoneLanguageTags) {
    const spoken = languages.find((language) => language === tag.split('-')[0]);
    if (spoken) return spoken;
  }

  return 'en';
}

/** The app's current language, which i18next knows only as a string. */
export function languageOf(i18n: { language: string }): Language {
  return languages.find((language) => language === i18n.language) ?? 'en';
}
