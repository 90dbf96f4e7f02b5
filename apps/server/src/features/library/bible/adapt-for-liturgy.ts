import type { BibleVerse, BookId } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { replaceDivineName } from './divine-name';

/** A direction to the Temple's musicians. Outside these two books, Selah is a town. */
const selah = /(?: Meditation\.| Higayón\.)? ?—? ?Selah\.?/g;
const booksWithMusic: BookId[] = ['PSA', 'HAB'];

/** They mark the Greek additions to Esther, which the Church reads as it does the rest. */
const brackets = /[[\]]/g;

/** Takes out of a book what is printed in a Bible and never read aloud at Mass. */
export function adaptForLiturgy(
  language: Language,
  book: BookId,
  printed: BibleVerse[],
): BibleVerse[] {
  const verses = language === 'en' && book === 'MAT' ? printed.map(withWoesInUsualOrder) : printed;

  return verses.map((verse, index) => {
    const text = replaceDivineName(verse.text.normalize().replace(brackets, ''), language, {
      place: `${book} ${String(verse.chapter)}:${String(verse.verse)}`,
      previousText: verses[index - 1]?.text ?? '',
    });

    return {
      ...verse,
      text: booksWithMusic.includes(book) ? text.replace(selah, '').trim() : text,
    };
  });
}

/** The English Bible swaps Matthew 23:13 and 14. The Spanish one and the lectionary do not. */
function withWoesInUsualOrder(verse: BibleVerse): BibleVerse {
  if (verse.chapter !== 23) return verse;
  if (verse.verse === 13) return { ...verse, verse: 14, through: 14 };
  if (verse.verse === 14) return { ...verse, verse: 13, through: 13 };

  return verse;
}
