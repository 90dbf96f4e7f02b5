import type { BookId } from './books';
import type { Citation, CitedRange } from './citation';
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
 * A citation's text, each of its ranges a paragraph or stanza. Part of a verse gives the whole
 * verse, once. Null if the Bible lacks any of it, since half a reading would pass for the whole.
 */
export function cutPassage(citation: Citation, bible: BibleExcerpt): string | null {
  const printed = new Set<BibleVerse>();
  const paragraphs: string[] = [];

  for (const range of citation.ranges) {
    const verses = versesIn(range, bible.get(range.book) ?? []);
    if (!verses) return null;

    let paragraph = '';
    for (const verse of verses) {
      if (!printed.has(verse)) paragraph += verse.separator + verse.text;
      printed.add(verse);
    }

    if (paragraph) paragraphs.push(withQuotationsClosed(paragraph.trim()));
  }

  return paragraphs.length > 0 ? paragraphs.join('\n\n') : null;
}

function versesIn(range: CitedRange, book: BibleVerse[]): BibleVerse[] | null {
  const spans = locate(range);
  if (!spans) return null;

  const verses: BibleVerse[] = [];

  for (const span of spans) {
    const first = book.findIndex((verse) => isAt(verse, span.from));
    const last = book.findIndex((verse) => isAt(verse, span.to));
    if (first === -1 || last === -1) return null;

    verses.push(...book.slice(first, last + 1));
  }

  return verses.filter(
    ({ chapter, verse, text }) => text && !versesNotRead.has(`${range.book} ${chapter}:${verse}`),
  );
}

function isAt({ chapter, verse, through }: BibleVerse, place: Place): boolean {
  return chapter === place.chapter && verse <= place.verse && place.verse <= through;
}

/** A passage often begins or ends in the middle of a speech. */
function withQuotationsClosed(paragraph: string): string {
  // Spanish begins each further paragraph of a speech with a closing mark.
  const text = paragraph.replace(/^[”’»]+/, '');
  const marks = text.match(/[“”]/g) ?? [];

  return (marks.at(0) === '”' ? '“' : '') + text + (marks.at(-1) === '“' ? '”' : '');
}
