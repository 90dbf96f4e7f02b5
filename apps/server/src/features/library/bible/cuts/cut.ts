import type { Language } from '@parish/liturgy/vocabulary';
import { withCapital } from '../sentences';

/**
 * A cut says which words of our Bibles are read. The letter in "Is 58:9a" cannot tell this, because
 * it counts the lines of another translation.
 *
 * - `Then you … Here I am.` keeps those words and all between them, with no further punctuation.
 * - `Then you …` keeps them and all that follows. `… Here I am.` keeps all that comes before.
 * - `When [Jesus] came …` reads our own word, in brackets, in place of what lies between.
 * - `Go and … nations + I am … age` keeps two parts.
 *
 * Give several words, so that another edition's verse is left whole and not cut wrongly. Every cut
 * in this folder is model-made, from memory of the Lectionary.
 */
export type Cut = string;

/** By citation. A language that needs no cut is left out. */
export type Cuts = Record<string, Partial<Record<Language, Cut>>>;

/** For part of a verse that is all there is of that verse in our Bible. */
export const whole: Cut = '…';

/** The parts of a text that a cut keeps, or undefined if the text lacks any of the cut's words. */
export function partsKept(text: string, cut: Cut): string[] | undefined {
  const parts = cut.split(' + ').map((part) => partKept(text, part));

  return parts.every((part) => part !== undefined) ? parts : undefined;
}

/** What is left of a verse, or undefined if the cut does not fit. In poetry, each part is a line. */
export function applyCut(text: string, cut: Cut): string | undefined {
  return partsKept(text, cut)?.join(text.includes('\n') ? '\n' : ' ');
}

function partKept(text: string, part: string): string | undefined {
  const pieces = part.split(/( ?\[.*?\] ?)/).filter(Boolean);
  let unread = text;
  let kept = '';

  for (const piece of pieces) {
    if (piece.includes('[')) {
      kept += piece.replace(/[[\]]/g, '');
      continue;
    }

    const span = findSpan(unread, piece);
    if (!span) return undefined;

    const words = unread.slice(span.start, span.end);
    const beginsSentence = /(?:[.:] |[“‘])$/.test(kept);
    kept += beginsSentence ? withCapital(words) : words;
    unread = unread.slice(span.end);
  }

  return kept;
}

interface Span {
  start: number;
  end: number;
}

function findSpan(text: string, words: string): Span | undefined {
  const [first = '', last = first] = words.split('…').map((end) => end.trim());

  const start = first ? findWords(text, first, 0)?.start : 0;
  if (start === undefined) return undefined;

  const end = last ? findWords(text, last, start)?.end : text.length;
  if (end === undefined) return undefined;

  return { start, end };
}

/** Finds whole words, also where a line breaks between them. */
function findWords(text: string, words: string, from: number): Span | undefined {
  const literal = words.replace(/[.?()]/g, '\\$&').replaceAll(' ', '\\s+');
  const match = new RegExp(`(?<![A-Za-zÀ-ÿ])${literal}(?![A-Za-zÀ-ÿ])`).exec(text.slice(from));
  if (!match) return undefined;

  const start = from + match.index;

  return { start, end: start + match[0].length };
}
