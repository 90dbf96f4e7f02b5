import type { RegularTime, TimeCategory } from '@parish/contract';
import type { Clock, Half, Meaning, Span } from '../words/meaning';

export type Day = Pick<RegularTime, 'weekday' | 'week'>;

/** What a time is for. With no categories it is something else, and `reason` says what. */
export interface Subject {
  categories: TimeCategory[];
  reason?: string;
}

export interface WrittenTime {
  start: Clock;
  end: Clock | undefined;
}

/** "No Mass", "no 8:00 Mass" or "no evening Mass". */
export interface Absence {
  category: TimeCategory | undefined;
  clock: Clock | undefined;
  half: Half | undefined;
}

type Combined =
  | ({ kind: 'time' } & WrittenTime)
  /** `loose` days are "daily" or "weekend". */
  | { kind: 'days'; days: Day[]; loose: boolean }
  | ({ kind: 'subject' } & Subject)
  | ({ kind: 'absence' } & Absence)
  /** Words in place of a time: "by appointment", "until 5pm", or the relative "after the 8:00 Mass". */
  | { kind: 'remark'; isRelative?: boolean; until?: Clock }
  | { kind: 'place' }
  /** What stands in brackets. */
  | { kind: 'aside'; phrases: Phrase[] };

/** A token, or several that say one thing together. */
export type Phrase = (Meaning | Combined) & Span & { text: string };
export type Kind = Phrase['kind'];

/** Looks at one place in a line, and says what the `count` phrases from there mean together. */
export type Rule = (
  phrases: Phrase[],
  index: number,
) => { meaning: Meaning | Combined; count: number } | undefined;

export function is(phrase: Phrase | undefined, ...kinds: Kind[]): boolean {
  return phrase !== undefined && kinds.includes(phrase.kind);
}

export function has(phrases: Phrase[], ...kinds: Kind[]): boolean {
  return phrases.some((phrase) => kinds.includes(phrase.kind));
}

/** No phrase is longer than this many tokens. The bound keeps the reading of any line linear. */
export const longestPhrase = 16;

/** The first place from `index` on that holds none of these kinds. */
export function skip(phrases: Phrase[], index: number, ...kinds: Kind[]): number {
  let next = index;
  while (next < index + longestPhrase && is(phrases[next], ...kinds)) next++;
  return next;
}

/** Leaves out the signs and small words that only join the others. */
export function significant(phrases: Phrase[]): Phrase[] {
  return phrases.filter(
    (phrase) => !is(phrase, 'and', 'to', 'colon', 'stop', 'gap', 'filler', 'at'),
  );
}

/** The phrases with those in brackets among them. */
export function unbracketed(phrases: Phrase[]): Phrase[] {
  if (!has(phrases, 'aside')) return phrases;

  return phrases.flatMap((phrase) => (phrase.kind === 'aside' ? phrase.phrases : [phrase]));
}

/** The line's own wording from the first of these phrases to the last. */
export function wording(line: string, phrases: Span[]): string {
  return line.slice(phrases[0]?.from ?? 0, phrases.at(-1)?.to ?? 0);
}

export function spanOf(parts: Span[], line: string): Span & { text: string } {
  return { from: parts[0]?.from ?? 0, to: parts.at(-1)?.to ?? 0, text: wording(line, parts) };
}

export function isCapitalised(phrase: Phrase | undefined): boolean {
  return /^\p{Lu}/u.test(phrase?.text ?? '');
}
