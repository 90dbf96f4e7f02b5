import { joinVerses, type BibleExcerpt, type PassageVerse } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { correctVerse } from './corrections';
import { closeAt, quotationsOpenAfter } from './quotation-marks';
import { withFullStop } from './sentences';

/** A speech that ends or begins in verses that a citation skips gets its mark beside the gap. */
export function withMarksAtGaps(
  ranges: PassageVerse[][],
  bible: BibleExcerpt,
  language: Language,
): PassageVerse[][] {
  const gaps = ranges.map((range, index) =>
    quotationsAcross(range.at(-1), ranges[index + 1]?.[0], bible, language),
  );

  return ranges.map((range, index) => {
    const begun = gaps[index - 1]?.begun ?? [];
    const ended = gaps[index]?.ended ?? [];

    return range.map((verse) => {
      let { text } = verse;
      if (verse === range[0] && !/^[“‘«]/.test(text)) {
        text = begun.map(({ openingMark }) => openingMark).join('') + text;
      }
      if (verse === range.at(-1) && ended.length > 0) {
        const sentence = withFullStop(text);
        text = closeAt(sentence, sentence.length, ended);
      }

      return { ...verse, text };
    });
  });
}

/** The quotations that end, and those that begin, between two verses. */
function quotationsAcross(
  last: PassageVerse | undefined,
  next: PassageVerse | undefined,
  bible: BibleExcerpt,
  language: Language,
) {
  if (!last || !next) return undefined;

  const verses = chaptersOf([last, next], bible, language);
  const start = verses.findIndex(({ place }) => place === last.place) + 1;
  const end = verses.findIndex(({ place }) => place === next.place);
  if (end <= start) return undefined;

  const before = quotationsOpenAfter(joinVerses(verses.slice(0, start)), language);
  const after = quotationsOpenAfter(joinVerses(verses.slice(0, end)), language);

  return {
    ended: before.filter((quotation, depth) => quotation.start !== after[depth]?.start),
    begun: after.filter((quotation, depth) => quotation.start !== before[depth]?.start),
  };
}

/** Only these chapters, so that the text does not depend on what else the excerpt holds. */
function chaptersOf(
  verses: PassageVerse[],
  bible: BibleExcerpt,
  language: Language,
): PassageVerse[] {
  const chapters = new Set(verses.map(({ place }) => place.replace(/:.*/, '')));

  return [...chapters].flatMap((name) => {
    const [book = '', number] = name.split(' ');

    return (bible.get(book) ?? [])
      .filter(({ chapter }) => chapter === Number(number))
      .map((verse) => ({ ...verse, place: `${name}:${String(verse.verse)}`, cited: '' }))
      .map((verse) => correctVerse(verse, language));
  });
}
