import { plainWords } from '../plain-words';
import type { Language } from '../vocabulary';

const leadingArticle: Record<Language, RegExp> = { en: /^(the|an?) /, es: /^(el|la|los|las) / };

export function sortKeyOf(title: string, language: Language): string {
  return plainWords(title).replace(leadingArticle[language], '');
}

export function alphabetically<Prayer extends { sortKey: string }>(prayers: Prayer[]): Prayer[] {
  return [...prayers].sort((a, b) => {
    if (a.sortKey === b.sortKey) return 0;

    return a.sortKey < b.sortKey ? -1 : 1;
  });
}
