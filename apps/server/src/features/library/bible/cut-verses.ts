import type { PassageVerse } from '@parish/liturgy/scripture';
import { applyCut, type Cut } from './cuts/cut';

/**
 * Cuts each verse that has a cut. A verse that has none, or whose cut does not fit this edition, is
 * read whole where it is first cited. A range that is left with no verse is dropped.
 */
export function cutVerses(
  ranges: PassageVerse[][],
  cutOf: (verse: PassageVerse) => Cut | undefined,
): PassageVerse[][] {
  const cited = ranges.flat();

  function cutText(verse: PassageVerse): string | undefined {
    const cut = cutOf(verse);

    return cut === undefined ? undefined : applyCut(verse.text, cut);
  }

  function textRead(verse: PassageVerse): string {
    const parts = cited.filter(({ place }) => place === verse.place);
    const text = cutText(verse);
    if (text !== undefined && parts.every((part) => cutText(part) !== undefined)) return text;

    return verse === parts[0] ? verse.text : '';
  }

  return ranges
    .map((verses) => verses.map((verse) => ({ ...verse, text: textRead(verse) })))
    .map((verses) => verses.filter(({ text }) => text))
    .filter((verses) => verses.length > 0);
}
