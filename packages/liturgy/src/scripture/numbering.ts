import type { BookId } from './books';
import type { CitedRange, CitedVerse } from './citation';
import {
  psalmsWithOneHeadingVerse,
  psalmsWithTwoHeadingVerses,
  renumberings,
} from './renumberings';

export interface Place {
  chapter: number;
  verse: number;
}

/** Consecutive verses in our Bibles' numbering. Both ends are included. */
export interface Span {
  from: Place;
  to: Place;
}

interface CitedSpan extends Span {
  /** The same two ends, in the lectionary's numbering. */
  cited: { from: CitedVerse; to: CitedVerse };
}

/** Where our Bibles have the verses that the lectionary cites, or null where that is not known. */
export function locate({ book, from, to }: CitedRange): CitedSpan[] | null {
  if (from.chapter !== to.chapter) {
    const first = locateVerse(book, from);
    const last = locateVerse(book, to);

    return first && last && [{ from: first.from, to: last.to, cited: { from, to } }];
  }

  // Verse by verse, because within a chapter the two may not even agree on the order.
  const spans: CitedSpan[] = [];
  const firstVerse = Math.max(from.verse, headingVerses(book, from.chapter) + 1);

  for (let verse = firstVerse; verse <= to.verse; verse++) {
    const part = [from, to].find((end) => end.verse === verse)?.part ?? '';
    const cited = { chapter: from.chapter, verse, part };
    const span = locateVerse(book, cited);
    if (!span) return null;

    spans.push({ ...span, cited: { from: cited, to: cited } });
  }

  return spans;
}

function locateVerse(book: BookId, { chapter, verse, part }: CitedVerse): Span | null {
  // Esther C runs on from 4:17. The other additions are not read at Mass.
  if (typeof chapter === 'string') return chapter === 'C' ? spanAt(4, 17 + verse) : null;

  const rule = renumberings.find(
    (candidate) =>
      candidate.book === book &&
      candidate.chapter === chapter &&
      candidate.verses[0] <= verse &&
      verse <= candidate.verses[1] &&
      (candidate.part === undefined || candidate.part === part),
  );
  if (!rule) return spanAt(chapter, verse - headingVerses(book, chapter));

  const [startChapter, startVerse] = rule.startAt;

  return spanAt(startChapter, startVerse + verse - rule.verses[0], rule.splitInTwo ? 2 : 1);
}

function headingVerses(book: BookId, chapter: number | string): number {
  if (book !== 'PSA' || typeof chapter === 'string') return 0;
  if (psalmsWithTwoHeadingVerses.has(chapter)) return 2;

  return psalmsWithOneHeadingVerse.has(chapter) ? 1 : 0;
}

function spanAt(chapter: number, verse: number, length = 1): Span {
  return { from: { chapter, verse }, to: { chapter, verse: verse + length - 1 } };
}
