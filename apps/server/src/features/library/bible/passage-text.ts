import { latinResponses } from '@parish/liturgy/lectionary';
import {
  joinVerses,
  parseCitation,
  versesCited,
  type BibleExcerpt,
  type PassageVerse,
} from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { acclamations } from './cuts/acclamations';
import { refrains } from './cuts/refrains';
import { withMarksAtGaps } from './marks-at-gaps';
import { withPunctuationPaired } from './paired-punctuation';
import { psalmText } from './psalm-text';
import { withQuotationsPaired } from './quotation-marks';
import { readingText } from './reading-text';
import { sungWordsIn } from './sung-words';

export interface BiblePassage {
  citation: string;
  form: 'reading' | 'psalm' | 'response' | 'acclamation';
}

/** A passage as it is read or sung at Mass. Undefined if this Bible lacks any of it. */
export function passageText(
  passage: BiblePassage,
  bible: BibleExcerpt,
  language: Language,
): string | undefined {
  const citation = parseCitation(passage.citation);
  if (!citation) return latinResponses.get(passage.citation)?.[language];

  const ranges = versesCited(citation, bible);
  if (!ranges) return undefined;

  const text = cutToForm(passage, withMarksAtGaps(ranges, bible, language), language);

  return withQuotationsPaired(withPunctuationPaired(text, language), language);
}

function cutToForm(passage: BiblePassage, ranges: PassageVerse[][], language: Language): string {
  const citation = passage.citation.replace('cf. ', '');

  switch (passage.form) {
    case 'reading':
      return readingText(citation, ranges, language);
    case 'psalm':
      return psalmText(ranges, language);
    case 'response':
      return sungWordsIn(wholeVerses(ranges), refrains[citation]?.[language]);
    case 'acclamation':
      return sungWordsIn(wholeVerses(ranges), acclamations[citation]?.[language]);
  }
}

/** Each verse once, though "Jn 17:17b, 17a" cites it twice. */
function wholeVerses(ranges: PassageVerse[][]): string {
  const byPlace = new Map(ranges.flat().map((verse) => [verse.place, verse]));

  return joinVerses([...byPlace.values()]);
}
