import { joinVerses, type PassageVerse } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { cutVerses } from './cut-verses';
import { readingParts } from './cuts/reading-parts';

/** A reading, with a paragraph for each range of its citation. */
export function readingText(ranges: PassageVerse[][], language: Language): string {
  const paragraphs = cutVerses(ranges, ({ cited }) => readingParts[cited]?.[language]);

  return paragraphs.map(joinVerses).join('\n\n');
}
