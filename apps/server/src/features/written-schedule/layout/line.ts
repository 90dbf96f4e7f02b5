import type { Phrase } from '../phrases/phrase';
import { toPhrases } from '../phrases/to-phrases';
import { tidy } from '../words/tokens';

export interface Line {
  /** Counted from 1 in the text as it was given. */
  number: number;
  text: string;
  phrases: Phrase[];
  /** A table's cell with its headings. It says nothing of the lines after it. */
  isCell?: boolean;
  /** Why the line's place in the layout keeps it from being read. */
  fault?: string;
}

export function lineOf(number: number, text: string): Line {
  return { number, text, phrases: toPhrases(text) };
}

/** The lines that hold a letter or a digit. */
export function toLines(text: string): Line[] {
  return text
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
    .map((each, index) => lineOf(index + 1, tidy(each)))
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text));
}
