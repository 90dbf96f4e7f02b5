import { latinResponses } from '@parish/liturgy/lectionary';
import {
  joinVerses,
  parseCitation,
  versesCited,
  type BibleExcerpt,
  type PassageVerse,
} from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { correctVerse } from './corrections';
import { acclamations } from './cuts/acclamations';
import { refrains } from './cuts/refrains';
import { withMarksAtGaps } from './marks-at-gaps';
import { withPunctuationPaired } from './paired-punctuation';
import { psalmText } from './psalm-text';
import { withQuotationsPaired } from './quotation-marks';
import { readingText } from './reading-text';
import { sungWordsIn } from './sung-words';
import { withUsualTypography } from './typography';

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
  const citation = plainCitation(passage.citation);
  const ranges = versesBeforeCuts(citation, bible, language);
  if (!ranges) return latinResponses.get(citation)?.[language];

  const text = cutToForm({ ...passage, citation }, ranges, language);
  const paired = withPunctuationPaired(withQuotationsPaired(text, language), language);

  return withUsualTypography(paired, language);
}

/** The corrected verses under each range of a citation, which are what a cut must fit. */
export function versesBeforeCuts(
  cited: string,
  bible: BibleExcerpt,
  language: Language,
): PassageVerse[][] | undefined {
  const citation = parseCitation(cited);
  const ranges = citation && versesCited(citation, bible);
  if (!ranges) return undefined;

  const corrected = ranges.map((verses) => verses.map((verse) => correctVerse(verse, language)));

  return withMarksAtGaps(corrected, bible, language);
}

function plainCitation(citation: string): string {
  // The lectionary cites the acclamation "This is my beloved Son" by its number in the Vulgate.
  return citation === 'Mk 9:6' ? 'Mk 9:7' : citation.replace('cf. ', '');
}

function cutToForm(
  { citation, form }: BiblePassage,
  ranges: PassageVerse[][],
  language: Language,
): string {
  switch (form) {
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
