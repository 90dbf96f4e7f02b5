import type { Language } from '../vocabulary';

const leadingArticle: Record<Language, RegExp> = { en: /^(the|an?) /, es: /^(el|la|los|las) / };

/** Lower-case words, without accents, ligatures or punctuation. */
export function plainWords(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('æ', 'ae')
    .replaceAll('œ', 'oe')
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
