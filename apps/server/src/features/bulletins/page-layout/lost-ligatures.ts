import { englishWordsAmong } from './english-words';
import type { TextLine } from './items';

/** What a browser's PDF gives for a ligature that has no character of its own in the font. */
const lost = '\u0000';
const ligatures = ['ff', 'fi', 'fl', 'ffi', 'ffl', 'ft', 'ti', 'tt', 'tti', 'Th'];
const word = new RegExp(`[\\p{L}${lost}]+`, 'gu');

/** With more, the font has lost its letters and not only its ligatures. */
const mostSpoiledWords = 200;

/** Restores each lost ligature that only one English word accounts for. */
export function withLostLigatures(lines: TextLine[]): TextLine[] {
  const words = lines.flatMap(({ text }) => text.match(word) ?? []);
  const spoiled = [...new Set(words.filter((each) => each.includes(lost) && each !== lost))];
  if (spoiled.length > mostSpoiledWords) return lines;

  const english = englishWordsAmong(spoiled.flatMap(spellingsOf).map((each) => each.toLowerCase()));
  const restored = new Map<string, string>();

  for (const each of spoiled) {
    const [only, other] = spellingsOf(each).filter((whole) => english.has(whole.toLowerCase()));

    if (only && !other) restored.set(each, only);
  }
  return lines.map((line) => ({
    ...line,
    text: line.text.replaceAll(word, (each) => restored.get(each) ?? each),
  }));
}

function spellingsOf(spoiled: string): string[] {
  return ligatures.map((letters) => spoiled.replaceAll(lost, letters));
}
