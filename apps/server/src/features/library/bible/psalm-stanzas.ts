import type { PassageVerse } from '@parish/liturgy/scripture';
import { versesSungAlone } from './cuts/verses-sung-alone';

/** One or more of a citation's ranges. */
type Stanza = PassageVerse[][];

/** Such a verse is enough for a stanza, yet has more room for a lone verse than two verses have. */
const lengthOfVerseSungAlone = 1.75;

/**
 * Our citations have a comma where the Lectionary joins two ranges, as in "5-6a and 9b". So a range
 * of one verse or less is sung with its shorter neighbour, unless the psalm goes verse by verse.
 */
export function inStanzas(ranges: PassageVerse[][]): Stanza[] {
  const stanzas = ranges.map((range) => [range]);

  return ranges.every(isOneVerse) ? stanzas : withShortOnesJoined(stanzas);
}

function withShortOnesJoined(stanzas: Stanza[]): Stanza[] {
  const short = stanzas.findIndex(isTooShort);
  if (short === -1 || stanzas.length === 1) return stanzas;

  const lengths = stanzas.map(lengthInVerses);
  const before = lengths[short - 1] ?? Infinity;
  const after = lengths[short + 1] ?? Infinity;
  const first = before < after ? short - 1 : short;
  const joined = stanzas.slice(first, first + 2).flat();

  return withShortOnesJoined(stanzas.toSpliced(first, 2, joined));
}

function isTooShort(stanza: Stanza): boolean {
  return stanza.flat().length === 1 && lengthInVerses(stanza) <= 1;
}

/** One of the lectionary's verses may be two in our Bibles. */
function isOneVerse(range: PassageVerse[]): boolean {
  return range.every(({ cited }) => cited === range[0]?.cited && !isHalfVerse(cited));
}

function lengthInVerses(stanza: Stanza): number {
  return stanza.flat().reduce((length, { cited }) => length + lengthOfVerse(cited), 0);
}

function lengthOfVerse(cited: string): number {
  const [chapter = '', verse = ''] = cited.split(':');
  if (versesSungAlone[chapter]?.includes(verse)) return lengthOfVerseSungAlone;

  return isHalfVerse(cited) ? 0.5 : 1;
}

function isHalfVerse(cited: string): boolean {
  return /\d[a-z]$/.test(cited);
}
