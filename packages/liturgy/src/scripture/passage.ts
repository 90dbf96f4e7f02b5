import type { BookId } from './books';
import { verseName, type Citation, type CitedRange } from './citation';
import { locate, type Place } from './numbering';
import { versesNotRead } from './renumberings';

export interface BibleVerse {
  chapter: number;
  verse: number;
  /** The same as `verse`, unless the translators ran several together: 16 in "15-16". */
  through: number;
  /** What parts it from the verse before: a space, a line break or a blank line. */
  separator: string;
  /** Empty where the translators keep a verse's number and leave out its words. */
  text: string;
}

export interface PassageVerse extends Pick<BibleVerse, 'separator' | 'text'> {
  /** In our Bibles' numbering: `PSA 51:1`. */
  place: string;
  /** As the lectionary cites it: `Ps 51:3a`. Empty inside a range that runs into another chapter. */
  cited: string;
}

/** Each book's verses, in order. It need hold only the chapters that `chaptersCited` names. */
export type BibleExcerpt = ReadonlyMap<string, BibleVerse[]>;

/** The chapters that hold a citation's verses, in our Bibles' numbering. */
export function chaptersCited(citation: Citation): { book: BookId; chapter: number }[] {
  return citation.ranges.flatMap((range) => {
    const chapters = new Set<number>();

    for (const { from, to } of locate(range) ?? []) {
      for (let chapter = from.chapter; chapter <= to.chapter; chapter++) chapters.add(chapter);
    }

    return [...chapters].map((chapter) => ({ book: range.book, chapter }));
  });
}

/**
 * The whole verses under each of a citation's ranges. Null if the Bible lacks any of them, since half
 * a reading would pass for the whole.
 */
export function versesCited(citation: Citation, bible: BibleExcerpt): PassageVerse[][] | null {
  const ranges: PassageVerse[][] = [];

  for (const range of citation.ranges) {
    const verses = versesIn(range, bible.get(range.book) ?? []);
    if (!verses) return null;

    if (verses.length > 0) ranges.push(verses);
  }

  return ranges.length > 0 ? ranges : null;
}

/** Keeps the lines and paragraphs between the verses. */
export function joinVerses(verses: PassageVerse[]): string {
  return verses
    .map(({ separator, text }) => separator + text)
    .join('')
    .trim();
}

function versesIn(range: CitedRange, book: BibleVerse[]): PassageVerse[] | null {
  const spans = locate(range);
  if (!spans) return null;

  // Two of the lectionary's verses may be one of ours, which then has the later one's name.
  const names = new Map<BibleVerse, string>();

  for (const span of spans) {
    const first = book.findIndex((verse) => isAt(verse, span.from));
    const last = book.findIndex((verse) => isAt(verse, span.to));
    if (first === -1 || last === -1) return null;

    for (const verse of book.slice(first, last + 1)) {
      if (verse === book[first]) names.set(verse, verseName(range.book, span.cited.from));
      else if (verse === book[last]) names.set(verse, verseName(range.book, span.cited.to));
      else names.set(verse, '');
    }
  }

  return [...names]
    .map(([{ chapter, verse, separator, text }, cited]) => ({
      place: `${range.book} ${chapter}:${verse}`,
      cited,
      separator,
      text,
    }))
    .filter(({ place, text }) => text && !versesNotRead.has(place));
}

function isAt({ chapter, verse, through }: BibleVerse, place: Place): boolean {
  return chapter === place.chapter && verse <= place.verse && place.verse <= through;
}
