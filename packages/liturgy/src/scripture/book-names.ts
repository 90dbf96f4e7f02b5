import type { Language } from '../vocabulary';
import { books, findBook } from './books';
import { spanishBookNames } from './spanish-book-names';

// What stands before a chapter, which in Esther may be a letter.
const bookLabel = /(?:\b[1-3] )?[A-Z][a-z]+(?= (?:\d|[A-F]:))/g;

const ordinals: Record<Language, string[]> = {
  en: ['First', 'Second', 'Third'],
  es: ['Primera de', 'Segunda de', 'Tercera de'],
};

/** Writes `1 Jn 4:19-5:4` as "1 John 4:19-5:4" or "1 Juan 4:19-5:4". */
export function spellOutCitation(citation: string, language: Language): string {
  return citation.replace(bookLabel, (label) => bookName(label, language));
}

/** A citation's first book as people say it. A voice would read "1 John 4:19" as a number and a time. */
export function spokenBook(citation: string, language: Language): string | undefined {
  const label = citation.match(bookLabel)?.[0];
  if (!label) return undefined;

  const ordinal = (digit: string) => ordinals[language][Number(digit) - 1] ?? digit;

  return bookName(label, language).replace(/^\d/, ordinal);
}

function bookName(label: string, language: Language) {
  const id = findBook(label);
  const book = books.find((each) => each.id === id);
  if (!book) return label;

  return language === 'es' ? spanishBookNames[book.id] : book.name;
}
