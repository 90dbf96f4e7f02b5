import type { TimeCategory } from '@parish/contract';
import { wordsOf, type Clause } from '../clauses/clause';
import { has, is, unbracketed, type Phrase } from '../phrases/phrase';
import type { Doubt } from '../words/meaning';
import { aboutTheTime } from './days';

/** Whether a time with this doubt is not even worth a standing note. */
export function rulesOut(doubt: Doubt): boolean {
  return doubt === 'date' || doubt === 'feast' || doubt === 'notHeld';
}

export function isSpecialDay(phrase: Phrase): boolean {
  return phrase.kind === 'doubt' && ['holyDay', 'feast', 'date'].includes(phrase.doubt);
}

/** Whether the words hold a stretch of the year, such as "June 1 - Labor Day". */
export function isSeason(words: Phrase[]): boolean {
  const isBound = (word?: Phrase) => word?.kind === 'doubt' && word.doubt !== 'holyDay';

  return words.some((word, index) => {
    const [joiner, end] = [words[index + 1], words[index + 2]];
    // "Christmas Eve - December 24" is one day.
    const isNamedDate =
      word.kind === 'doubt' && word.doubt === 'feast' && !/\p{L}/u.test(joiner?.text ?? '');
    return isBound(word) && is(joiner, 'to') && isBound(end) && !isNamedDate;
  });
}

/** What in these words shows that a time is not a plain weekly one. */
export function doubtIn(words: Phrase[]): Doubt | undefined {
  if (isSeason(words)) return 'season';

  const doubts = words.flatMap((word, index) => {
    if (word.kind !== 'doubt') return [];

    // A time for "Sundays and holy days", or "except holidays", is still weekly.
    const before = words.slice(Math.max(0, index - 4), index);
    const isAddition =
      is(before.at(-1), 'and') && before.at(-1)?.text !== ',' && is(before.at(-2), 'days');
    const isException = has(before, 'except', 'absence') && isSpecialDay(word);
    return isException || (isAddition && word.doubt === 'holyDay') ? [] : [word.doubt];
  });

  return doubts.find(rulesOut) ?? doubts[0];
}

/** The doubt about a clause: the one above it, or one in the words after it. */
export function doubtOf(
  clause: Clause,
  above: Doubt | undefined,
  categories: TimeCategory[],
): Doubt | undefined {
  if (above && rulesOut(above)) return above;

  const after = [...aboutTheTime(clause.trail), ...unbracketed(clause.shared)];
  if (above || has(after, 'doubt')) return doubtIn(after) ?? above;

  const denies = (word: Phrase) =>
    word.kind === 'absence' && (!word.category || categories.includes(word.category));
  return unbracketed(wordsOf(clause)).some(denies) ? 'notHeld' : undefined;
}
