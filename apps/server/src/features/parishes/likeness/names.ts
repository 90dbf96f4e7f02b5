import { plainWords, spelledOut, withoutFillers } from '../../../text/search-words';

/** Words that two listings of the same church may differ by. */
const dispensable = ['saint', 'mission', 'mision', 'chapel', 'capilla', 'community', 'catolica'];

/** Names are alike when one holds the other, as "St. Peter–St. Denis" holds "St. Peter". */
export function compareNames(a: string, b: string): 'same' | 'alike' | 'different' {
  const [ownA, ownB] = [wordsOf(withoutBrackets(a)), wordsOf(withoutBrackets(b))];

  if (holds(ownA, ownB) && holds(ownB, ownA)) return 'same';
  return holds(wordsOf(a), ownB) || holds(wordsOf(b), ownA) ? 'alike' : 'different';
}

/** Equal for names that count as the same, for when there are too many to compare pair by pair. */
export function nameKeyOf(name: string): string {
  return [...new Set(wordsOf(withoutBrackets(name)))].sort().join(' ');
}

function holds(words: string[], part: string[]): boolean {
  return part.length > 0 && part.every((word) => words.includes(word));
}

/** Brackets give a church's rite, or the parish that it belongs to. */
function withoutBrackets(name: string): string {
  return name.replace(/\([^)]*\)?|\[[^\]]*\]?/g, ' ');
}

function wordsOf(name: string): string[] {
  return withoutFillers(plainWords(name))
    .map(spelledOut)
    .filter((word) => !dispensable.includes(word));
}
