import type { Language } from '../vocabulary';
import { alphabetically, sortKeyOf } from './alphabet';
import { en } from './en';
import { es } from './es';
import { prayerBook } from './prayer-book';

const wordings = { en, es };

export function traditionalPrayers(language: Language) {
  const prayers = prayerBook.map(({ id, artworkId }) => {
    const { title, stanzas } = wordings[language][id];

    return {
      id,
      title,
      text: stanzas.join('\n\n'),
      artworkId,
      sortKey: sortKeyOf(title, language),
    };
  });

  return alphabetically(prayers);
}

export function isTraditionalPrayer(id: string): boolean {
  return prayerBook.some((prayer) => prayer.id === id);
}
