import type { PassageVerse } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { cutVerses } from './cut-verses';
import type { Cut } from './cuts/cut';
import { psalmOpenings } from './cuts/psalm-openings';
import { psalmParts } from './cuts/psalm-parts';
import { inStanzas } from './psalm-stanzas';
import { withQuotationsPaired } from './quotation-marks';
import { asSentence, withoutOuterQuotes } from './sung-words';

/** A responsorial psalm or canticle, with a blank line wherever the response is sung. */
export function psalmText(ranges: PassageVerse[][], language: Language): string {
  const stanzas = inStanzas(cutVerses(ranges, (verse) => cutOf(verse, ranges, language)));

  return stanzas
    .map((stanza) => stanza.map((range) => rangeText(range, language)).join('\n'))
    .join('\n\n');
}

function cutOf(verse: PassageVerse, ranges: PassageVerse[][], language: Language): Cut | undefined {
  const cited = verse.cited + impliedLetter(verse, ranges.flat());
  const opensRange = ranges.some(([first]) => first === verse);
  const opening = opensRange ? psalmOpenings[cited]?.[language] : undefined;

  return opening ?? psalmParts[cited]?.[language];
}

/** "Ps 98:2-3, 3-4" stands for "2-3a, 3b-4". */
function impliedLetter(verse: PassageVerse, psalm: PassageVerse[]): string {
  const mentions = psalm.filter(
    ({ cited, place }) => cited === verse.cited && place === verse.place,
  );
  if (mentions.length === 1) return '';

  return verse === mentions[0] ? 'a' : 'b';
}

/** Whole sentences, so that the response interrupts neither a sentence nor a quotation. */
function rangeText(verses: PassageVerse[], language: Language): string {
  const lines = verses.flatMap(linesOf).join('\n');
  const paired = withQuotationsPaired(asSentence(lines), language);

  return asSentence(withoutOuterQuotes(paired));
}

/** Our Bibles print some canticles as prose, which is given a line for each sentence. */
function linesOf({ text }: PassageVerse): string[] {
  return text.split(text.includes('\n') ? /\n+/ : /(?<=[.!?;]) /);
}
