import { has, unbracketed } from '../phrases/phrase';
import type { Clock } from '../words/meaning';
import { isNamedDays, type Clause } from './clause';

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
