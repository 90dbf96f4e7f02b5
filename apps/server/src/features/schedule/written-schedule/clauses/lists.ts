import { has, is, significant, unbracketed, type Phrase } from '../phrases/phrase';
import type { Clock } from '../words/meaning';
import { areListed, beforeSequel, isNamedDays, standsAlone, type Clause } from './clause';

const mostShared = 12;

/** In "8 and 10 on Sundays" the day is of both times. In "8, 10 (Spanish)" the language is not. */
export function shareTrails(clauses: Clause[], line: Phrase[]) {
  // A line that marks its English Masses leaves none of its times without a language.
  const marksEnglish = unbracketed(line).some(
    (phrase) => phrase.kind === 'language' && phrase.code === 'en',
  );

  let next: Clause | undefined;
  for (const clause of clauses.toReversed()) {
    if (next && is(next.anchor, 'time')) clause.shared = sharedWords(clause, next, marksEnglish);
    next = clause;
  }
}

function sharedWords(clause: Clause, next: Clause, marksEnglish: boolean): Phrase[] {
  const offered = beforeSequel([...next.trail, ...next.shared])
    .filter((word) => !standsAlone(word))
    .slice(0, mostShared);
  const isListed = areListed(clause, next);

  const lacksDays = !has(unbracketed([...clause.lead, ...clause.trail]), 'days');
  const isOneSentence = significant(next.lead).length === 0 && !has(next.lead, 'stop');
  const sharesDays = (isListed || (lacksDays && isOneSentence)) && !has(offered, 'vigil');

  return offered.filter((word) => {
    const inner = unbracketed([word]);

    if (word.kind === 'days' && word.loose && has(offered, 'subject')) return isListed;
    if (is(word, 'days', 'except')) return sharesDays;
    if (!isListed) return false;
    if (is(word, 'subject')) return hasEnd(clause) === hasEnd(next);
    // "8, 10, 5pm (Sept-May)" adds an evening Mass for a part of the year.
    if (has(inner, 'doubt')) return !(is(word, 'aside') && isEvening(next) && !isEvening(clause));
    if (has(inner, 'language'))
      return (marksEnglish || is(offered[0], 'colon')) && !has(inner, 'days');
    return is(word, 'place', 'colon');
  });
}

function hasEnd({ anchor }: Clause): boolean {
  return anchor.kind === 'time' && anchor.end !== undefined;
}

function isEvening({ anchor }: Clause): boolean {
  return anchor.kind === 'time' && anchor.start.half === 'pm' && anchor.start.hour % 12 >= 4;
}

const longestList = 10;

/** The starts of the times before and after a clause that are for the same day and subject. */
export function neighbours(clauses: Clause[], index: number): { earlier: Clock[]; later: Clock[] } {
  let first = index;
  while (first > index - longestList && continuesList(clauses[first - 1], clauses[first])) first--;

  let last = index;
  while (last < index + longestList && continuesList(clauses[last], clauses[last + 1])) last++;

  return {
    earlier: startsOf(clauses.slice(first, index)),
    later: startsOf(clauses.slice(index + 1, last + 1)),
  };
}

function continuesList(previous: Clause | undefined, clause: Clause | undefined): boolean {
  if (!previous || !clause || has(clause.lead, 'days', 'subject', 'doubt', 'language'))
    return false;

  // A vigil is listed before the morning that follows it.
  const isVigil = has(unbracketed([...previous.lead, ...previous.trail]), 'vigil');
  return !isVigil && !unbracketed(previous.trail).some(isNamedDays);
}

function startsOf(clauses: Clause[]): Clock[] {
  return clauses.flatMap(({ anchor }) => (anchor.kind === 'time' ? [anchor.start] : []));
}
