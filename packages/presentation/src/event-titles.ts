import type { Occurrence, TimeCategory } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { languageNames } from './language-names';

export const timeCategoryNames = {
  en: { mass: 'Mass', confession: 'Confession', adoration: 'Adoration' },
  es: { mass: 'Misa', confession: 'Confesión', adoration: 'Adoración' },
} satisfies Record<Language, Record<TimeCategory, string>>;

/** A pasted or listed time is titled with its category's English name, which can be translated. */
export function titleIn({ title, category }: Occurrence, language: Language): string {
  if (category === 'event') return title;

  const isBare = title === timeCategoryNames.en[category];

  return isBare ? timeCategoryNames[language][category] : title;
}

/** "Mass (Spanish)", for a list that has no other place for the language. */
export function titleWithLanguage(occurrence: Occurrence, language: Language): string {
  const title = titleIn(occurrence, language);
  const names: Partial<Record<string, string>> = languageNames[language];
  const name = occurrence.language && names[occurrence.language];

  return name && !title.toLowerCase().includes(name.toLowerCase()) ? `${title} (${name})` : title;
}
