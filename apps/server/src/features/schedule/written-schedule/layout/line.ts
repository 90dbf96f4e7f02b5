import { has, is, significant, unbracketed, type Kind, type Phrase } from '../phrases/phrase';
import { toPhrases } from '../phrases/to-phrases';

export interface Line {
  /** Counted from 1 in the text as it was given. Lines that were joined have the first one's. */
  number: number;
  text: string;
  phrases: Phrase[];
  /** A table's headings say nothing of the lines after the table. */
  isInTable?: boolean;
  /** Why the line's place in the layout keeps it from being read. */
  fault?: string;
}

export function lineOf(number: number, text: string): Line {
  return { number, text, phrases: toPhrases(text) };
}

export function holds(line: Line | undefined, ...kinds: Kind[]): boolean {
  return has(unbracketed(line?.phrases ?? []), ...kinds);
}

/** Whether the line holds the first of these kinds, and nothing but these kinds. */
export function holdsOnly(line: Line | undefined, kind: Kind, ...others: Kind[]): boolean {
  const phrases = significant(line?.phrases ?? []);
  return has(phrases, kind) && phrases.every((phrase) => is(phrase, kind, ...others));
}
