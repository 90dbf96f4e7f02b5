import { withoutLigatures } from './characters';
import { shareOf } from './lists';

const fewestLetters = 3;
const leastShareAlone = 0.6;

/** In characters. Text that is drawn off the page is not reported, and has to be passed over. */
const furthestSkip = 5_000;

/** Whether most of these parts of a line are single characters. */
export function isLetterSpaced(parts: string[]): boolean {
  return (
    parts.length >= fewestLetters && shareOf(parts, (part) => part.length === 1) >= leastShareAlone
  );
}

/**
 * PDF.js takes any small gap for a space, and reports a letter-spaced heading as "M A S S T I M E S".
 * The drawn glyphs have the spaces that were typed, so the result looks each text up there, in turn.
 */
export function createRespacer(glyphs: string) {
  const drawn = withoutLigatures(glyphs);
  const places = [...drawn.matchAll(/\S/g)].map(({ index }) => index);
  const drawnLetters = drawn.replaceAll(/\s/g, '');
  let passed = 0;

  return function respace(text: string): string {
    const letters = text.replaceAll(/\s/g, '');
    const skipped = drawnLetters.slice(passed, passed + furthestSkip).indexOf(letters);
    if (skipped < 0) return text;

    const start = passed + skipped;
    passed = start + letters.length;

    const typed = drawn.slice(places[start], places[passed]).trim();
    const isSpread = isLetterSpaced(text.split(' ')) || /^\S \S$/.test(text);

    return isSpread || hasStraySpace(text, typed) ? typed : text;
  };
}

/** Kerning can split a word. Other spaces that were not typed are tabs, or gaps in place of spaces. */
function hasStraySpace(reported: string, typed: string): boolean {
  const at = reported.split('').findIndex((character, index) => character !== typed[index]);
  const isOnlyDifference = reported.slice(0, at) + reported.slice(at + 1) === typed;

  return (
    isOnlyDifference && typed.includes(' ') && /\p{Ll} \p{Ll}/u.test(reported.slice(at - 1, at + 2))
  );
}
