import { has, is, significant, type Phrase } from '../phrases/phrase';

/** One time, remark or absence, with the words before and after it that are about it. */
export interface Clause {
  lead: Phrase[];
  anchor: Phrase;
  trail: Phrase[];
  /** Words after a later time of the same list that hold for this one too. */
  shared: Phrase[];
}

export function isAnchor(phrase: Phrase): boolean {
  return is(phrase, 'time', 'remark', 'absence');
}

export function isSeparator(phrase: Phrase | undefined): boolean {
  return is(phrase, 'and', 'stop', 'gap', 'then');
}

/** Days by name, unlike "daily". */
export function isNamedDays(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'days' && !phrase.loose;
}

/** Brackets that are read by themselves: "(Confessions at 4:00)", "(or by appointment)". */
export function standsAlone(phrase: Phrase): boolean {
  if (phrase.kind !== 'aside') return false;

  // "5pm (4pm in winter)" shows that the 5pm too holds for only part of the year.
  const { phrases } = phrase;
  const isSeasonal = phrases.some((each) => each.kind === 'doubt' && each.doubt === 'season');
  if (isSeasonal && !has(phrases, 'days', 'subject') && !is(phrases[0], 'and')) return false;

  const isAlternative = is(phrases[0], 'and') && has(phrases, 'remark');
  const isException = has(phrases, 'absence') && has(phrases, 'days');
  return has(phrases, 'time') || isAlternative || isException;
}

/** Whether two times stand in one list with nothing between them, as in "8, 10:30". */
export function areListed(first: Clause, second: Clause): boolean {
  const between = [...first.trail, ...second.lead];
  const areTimes = is(first.anchor, 'time') && is(second.anchor, 'time');

  return areTimes && significant(between).length === 0 && !has(between, 'stop');
}

/** All that a clause says of its anchor, but for brackets that are read by themselves. */
export function wordsOf(clause: Clause): Phrase[] {
  return [...clause.lead, ...clause.trail, ...clause.shared].filter((word) => !standsAlone(word));
}

/** The words before "followed by" or "with". Those after it are about something else. */
export function beforeSequel(words: Phrase[]): Phrase[] {
  const sequel = words.findIndex((word) => is(word, 'then', 'with'));
  return sequel < 0 ? words : words.slice(0, sequel);
}

/** Whether the words name something other than Mass. */
export function namesOtherSubject(words: Phrase[]): boolean {
  return words.some((word) => word.kind === 'subject' && !word.categories.includes('mass'));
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
