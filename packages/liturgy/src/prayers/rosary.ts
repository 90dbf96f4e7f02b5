import { dayOfWeek } from '../dates';
import type { Language, Season } from '../vocabulary';
import { mysteries, mysterySets, type MysterySet } from './guided/mysteries';
import { names } from './guided/names';

const days: Record<MysterySet, Record<Language, string>> = {
  joyful: {
    en: 'Monday and Saturday; in Advent, also Sunday',
    es: 'lunes y sábados; en Adviento, también los domingos',
  },
  luminous: { en: 'Thursday', es: 'jueves' },
  sorrowful: {
    en: 'Tuesday and Friday; in Lent, also Sunday',
    es: 'martes y viernes; en Cuaresma, también los domingos',
  },
  glorious: { en: 'Wednesday and other Sundays', es: 'miércoles y los demás domingos' },
};

const fromMonday: MysterySet[] = [
  'joyful',
  'sorrowful',
  'glorious',
  'luminous',
  'sorrowful',
  'joyful',
];
const onSundaysOf: Partial<Record<Season, MysterySet>> = { advent: 'joyful', lent: 'sorrowful' };

/** The week of Rosarium Virginis Mariae, 38, with the older custom for Sundays of Advent and Lent. */
export function mysterySetOn(date: string, season: Season): MysterySet {
  const onSunday = onSundaysOf[season] ?? 'glorious';

  return fromMonday[dayOfWeek(date) - 1] ?? onSunday;
}

export function mysteriesOn(date: string, season: Season, language: Language) {
  const set = mysterySetOn(date, season);

  return { title: names[language].mysteries(set), text: numbered(set, language) };
}

export function mysteryStanzas(language: Language): string[] {
  return mysterySets.map(
    (set) =>
      `${names[language].mysteries(set)} (${days[set][language]})\n${numbered(set, language)}`,
  );
}

function numbered(set: MysterySet, language: Language) {
  return mysteries[set]
    .map((mystery, index) => `${index + 1}. ${mystery[language].title}`)
    .join('\n');
}
