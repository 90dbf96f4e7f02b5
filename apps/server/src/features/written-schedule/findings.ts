import { isSeparator, type Clause } from './clauses/clause';
import type { Line } from './layout/line';
import type { Verdict } from './meaning/judge-clause';
import type { Outline } from './meaning/outline';
import { is, type Phrase } from './phrases/phrase';

/** What was made of one part of a line. */
export interface Finding {
  line: Line;
  phrases: Phrase[];
  outline: Outline;
  verdict: Verdict;
}

/** A clause's phrases, without the signs at either end. A leading "or" stays. */
export function phrasesOf({ lead, anchor, trail }: Clause): Phrase[] {
  const phrases = [...lead, anchor, ...trail];
  const first = phrases.findIndex((phrase) => /[\p{L}\d]/u.test(phrase.text));
  const last = phrases.findLastIndex(
    (phrase) => !isSeparator(phrase) && !is(phrase, 'to', 'colon'),
  );

  return phrases.slice(first, last + 1);
}
