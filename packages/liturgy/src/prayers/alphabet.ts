import type { Language } from '../vocabulary';

const leadingArticle: Record<Language, RegExp> = { en: /^(the|an?) /, es: /^(el|la|los|las) / };

// People ask for "the prayer to Saint Michael", whose title is only the saint's name.
const wordsBeforeName = /^(the |la )?(prayer (to|of)( the)?|oracion (a|al|de|del)) /;

/** Lower-case words, without accents or punctuation. */
function plainWords(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function sortKeyOf(title: string, language: Language): string {
  return plainWords(title).replace(leadingArticle[language], '');
}

export function alphabetically<Prayer extends { sortKey: string }>(prayers: Prayer[]): Prayer[] {
  return [...prayers].sort((a, b) => {
    if (a.sortKey === b.sortKey) return 0;

    return a.sortKey < b.sortKey ? -1 : 1;
  });
}

/** Those whose title holds every typed word, then those whose text holds the phrase. */
export function searchPrayers<Prayer extends { title: string; text: string }>(
  prayers: Prayer[],
  typed: string,
): Prayer[] {
  const phrase = plainWords(typed).replace(/\bst /g, 'saint ');
  if (phrase === '') return prayers;

  const nameWords = phrase.replace(wordsBeforeName, '').split(' ');

  const byTitle = prayers.filter((prayer) => {
    // Without its spaces, "Padre nuestro" is also found as "padrenuestro".
    const title = plainWords(prayer.title).replaceAll(' ', '');

    return nameWords.every((word) => title.includes(word));
  });
  const byText = prayers.filter(
    (prayer) => !byTitle.includes(prayer) && ` ${plainWords(prayer.text)}`.includes(` ${phrase}`),
  );

  return [...byTitle, ...byText];
}
