import { books, findBook, hasOneChapter, type BookId } from './books';

export interface CitedVerse {
  /** A number, or a letter from A to F for one of the Greek additions to Esther. */
  chapter: number | string;
  verse: number;
  /** The letters that name part of a verse: `bc` in `18bc`. Empty for the whole verse. */
  part: string;
}

/** Both ends are included. A single verse is a range whose ends are the same. */
export interface CitedRange {
  book: BookId;
  from: CitedVerse;
  to: CitedVerse;
}

export interface Citation {
  /** True after "cf.": the liturgy rewords the passage. */
  adapted: boolean;
  /** In the order they are read. */
  ranges: CitedRange[];
}

const adaptedPattern = /^(?:cf\.|see) /i;
const bookPattern = /^((?:[1-3] )?[a-z]{2,}(?: [a-z]{2,})*)\.? (.+)$/i;
const versePattern = /^(?:([1-9]\d{0,2}|[A-F]) ?: ?)?([1-9]\d{0,2})?([a-k]*)$/;

/**
 * Reads a citation as the US lectionary writes it, such as `1 Sm 3:3b-10, 19`, `Gn 1:1-2:2`,
 * `Est C:12` or `1 Sm 3:9; Jn 6:68c`. Gives null unless every part of it is understood.
 */
export function parseCitation(text: string): Citation | null {
  const tidy = text.replace(/\s+/g, ' ').trim();
  const ranges: CitedRange[] = [];

  for (const item of tidy.replace(adaptedPattern, '').split(/[,;+&]| and /)) {
    const range = parseItem(item.trim(), ranges.at(-1));
    if (!range) return null;

    ranges.push(range);
  }

  return { adapted: adaptedPattern.test(tidy), ranges };
}

/** The same however a citation is spelled: "John 17:17b, a" or "Jn 17:17b, 17a". */
export function citationKey(text: string): string {
  const citation = parseCitation(text);
  if (!citation) return text;

  const place = ({ chapter, verse, part }: CitedVerse) => [chapter, verse].join(':') + part;
  const ranges = citation.ranges.map(({ book, from, to }) => `${book} ${place(from)}-${place(to)}`);

  return (citation.adapted ? 'cf. ' : '') + ranges.join(', ');
}

/** Such as `Is 58:9a`. */
export function verseName(book: BookId, { chapter, verse, part }: CitedVerse): string {
  const abbreviation = books.find(({ id }) => id === book)?.abbreviation ?? book;

  return `${abbreviation} ${chapter}:${verse}${part}`;
}

/** An item that names no book carries on from the one before it. */
function parseItem(item: string, previous: CitedRange | undefined): CitedRange | null {
  const [, label, verses = ''] = bookPattern.exec(item) ?? [];
  if (!label) return previous ? parseRange(previous.book, item, previous.to) : null;

  const book = findBook(label);
  if (!book) return null;

  return parseRange(book, verses, hasOneChapter(book) ? { chapter: 1 } : {});
}

function parseRange(book: BookId, text: string, previous: Partial<CitedVerse>): CitedRange | null {
  const [first = '', last = first, ...surplus] = text.split(/ ?[-–—] ?/);
  if (surplus.length > 0) return null;

  const from = parseVerse(first, previous);
  const to = from && parseVerse(last, from);
  if (!from || !to || !runsForwards(from, to)) return null;
  if (typeof from.chapter === 'string' && book !== 'ESG') return null;

  return { book, from, to };
}

/** The chapter may be left out, and so may the verse before a letter: `Jn 17:17b, a`. */
function parseVerse(text: string, previous: Partial<CitedVerse>): CitedVerse | null {
  const [matched, chapterText, verseText, part = ''] = versePattern.exec(text) ?? [];
  if (!matched || (chapterText && !verseText)) return null;

  const chapter = chapterText ? parseChapter(chapterText) : previous.chapter;
  const verse = verseText ? Number(verseText) : previous.verse;
  if (chapter === undefined || verse === undefined) return null;

  return { chapter, verse, part };
}

function parseChapter(text: string): number | string {
  return /\d/.test(text) ? Number(text) : text;
}

function runsForwards(from: CitedVerse, to: CitedVerse): boolean {
  if (from.chapter === to.chapter) return from.verse <= to.verse;
  if (typeof from.chapter === 'string' || typeof to.chapter === 'string') return false;

  return from.chapter < to.chapter;
}
