import { joinVerses, type PassageVerse } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { cutVerses } from './cut-verses';
import { psalmParts } from './cuts/psalm-parts';

/** A responsorial psalm or canticle, with a blank line between its stanzas. */
export function psalmText(ranges: PassageVerse[][], language: Language): string {
  const stanzas = cutVerses(ranges, ({ cited }) => psalmParts[cited]?.[language]);

  return stanzas.map(joinVerses).join('\n\n');
}
