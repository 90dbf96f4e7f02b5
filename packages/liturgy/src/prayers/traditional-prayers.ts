import type { Language } from '../vocabulary';
import { alphabetically, sortKeyOf } from './alphabet';
import type { BookPrayer } from './book-prayer';
import { occasionDetails, type Occasion } from './occasions';
import { prayerBook } from './prayer-book';

/** The paintings that the app's own tables name. A phone keeps their details for use offline. */
export const bundledArtworkIds = new Set(
  [...prayerBook, ...Object.values(occasionDetails)].map(({ artworkId }) => artworkId),
);

export function traditionalPrayers(language: Language) {
  const prayers = prayerBook.map((prayer) => {
    const { id, artworkId, occasions } = prayer;
    const { title, stanzas } = prayer[language];

    return {
      id,
      title,
      text: textOf(stanzas),
      artworkId,
      occasions,
      sortKey: sortKeyOf(title, language),
    };
  });

  return alphabetically(prayers);
}

export function findInBook(id: string): BookPrayer | undefined {
  return prayerBook.find((prayer) => prayer.id === id);
}

export function isTraditionalPrayer(id: string): boolean {
  return findInBook(id) !== undefined;
}

export function traditionalOccasions(id: string): Occasion[] {
  return findInBook(id)?.occasions ?? [];
}

/** Undefined for a prayer that the publisher added, and for one that has no Latin. */
export function traditionalWording(id: string, language: Language | 'la') {
  const wording = findInBook(id)?.[language];

  return wording && { title: wording.title, source: wording.source, text: textOf(wording.stanzas) };
}

function textOf(stanzas: string[]): string {
  return stanzas.join('\n\n');
}
