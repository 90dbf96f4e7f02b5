import type { CalendarDay, Language } from '@parish/liturgy/vocabulary';

const alleluia: Record<Language, string> = {
  en: 'Alleluia, alleluia.',
  es: 'Aleluya, aleluya.',
};

const lentenAcclamation: Record<Language, string> = {
  en: 'Praise to you, Lord Jesus Christ, King of endless glory!',
  es: 'Honor y gloria a ti, Señor Jesús.',
};

/** Alleluia is not sung from Ash Wednesday until the Easter Vigil, even on a solemnity. */
export function plainAcclamation(day: CalendarDay, language: Language): string {
  const isBeforeVigil = day.season === 'triduum' && ['thursday', 'friday'].includes(day.weekday);

  return day.season === 'lent' || isBeforeVigil ? lentenAcclamation[language] : alleluia[language];
}
