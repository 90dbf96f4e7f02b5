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

    return mayHaveFalseSpaces(text) ? drawn.slice(places[start], places[passed]).trim() : text;
  };
}

/** In other text, a space that was not typed is a tab, or the gap between two justified words. */
function mayHaveFalseSpaces(text: string): boolean {
  const isSpreadPair = /^(\p{Lu} \p{Lu}|\d \d|\S [,.])$/u.test(text);
  const isKernedBeforeHyphen = /\p{Ll} \p{Ll}-$/u.test(text);

  return isLetterSpaced(text.split(' ')) || isSpreadPair || isKernedBeforeHyphen;
}
