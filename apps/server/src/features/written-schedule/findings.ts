import { isSeparator, type Clause } from './clauses/clause';
import type { Line } from './layout/line';

import type { Label } from './meaning/labels';
import type { Outline } from './meaning/outline';
import type { Verdict } from './meaning/verdict';
import { is, type Phrase } from './phrases/phrase';

/** What was made of one part of a line. */
export interface Finding {
  line: Line;
  phrases: Phrase[];
  outline: Outline;
  verdict: Verdict | { kind: 'heading'; labels: Label[] };
}

const danglingWord = /^(on|from|the|every|el|los|de)$/i;

/** A clause's phrases, without the signs at either end. A leading "or" stays. */
export function phrasesOf({ lead, anchor, trail }: Clause): Phrase[] {
  const phrases = [...lead, anchor, ...trail];
  const first = phrases.findIndex((phrase) => /[\p{L}\d]/u.test(phrase.text));
  const last = phrases.findLastIndex(
    (phrase) =>
      !isSeparator(phrase) && !is(phrase, 'to', 'colon', 'at') && !danglingWord.test(phrase.text),
  );

  return phrases.slice(first, last + 1);
}
