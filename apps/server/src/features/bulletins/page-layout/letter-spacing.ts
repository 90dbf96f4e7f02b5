import { shareOf } from './lists';

const fewestLetters = 3;
const leastShareAlone = 0.6;

/** Whether most of these parts of a line are single characters. */
export function isLetterSpaced(parts: string[]): boolean {
  return (
    parts.length >= fewestLetters && shareOf(parts, (part) => part.length === 1) >= leastShareAlone
  );
}

/**
 * PDF.js reports a letter-spaced heading as "M A S S T I M E S". The drawn glyphs have only the
 * spaces that were typed, so the result looks each text up there, in the file's order.
 */
export function createRespacer(drawnText: string) {
  const places = [...drawnText.matchAll(/\S/g)].map(({ index }) => index);
  const drawnLetters = drawnText.replaceAll(/\s/g, '');
  let passed = 0;

  return function respace(text: string): string {
    const letters = text.replaceAll(/\s/g, '');

    if (!isLetterSpaced(text.split(' ')) && !/^\S \S$/.test(text)) {
      if (drawnLetters.startsWith(letters, passed)) passed += letters.length;
      return text;
    }

    const start = drawnLetters.indexOf(letters, passed);
    if (start < 0) return text;

    passed = start + letters.length;
    return drawnText.slice(places[start], places[passed]).trim();
  };
}
