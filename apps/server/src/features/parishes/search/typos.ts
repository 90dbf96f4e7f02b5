import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** The words of parishes' names and places for which this one may be a typo, closest first. */
export async function findLikelyWords(db: Database, typed: string): Promise<string[]> {
  if (typed.length < 4 || /\d/.test(typed)) return [];

  const candidates = await findWithinTwoEdits(db, typed);
  if (candidates.some(({ edits }) => edits === 0)) return [];

  return candidates
    .filter(({ word, edits }) => edits <= 1 || typed.length >= 8 || hasSameLetters(word, typed))
    .map(({ word }) => word);
}

function findWithinTwoEdits(db: Database, typed: string) {
  const edits = sql<number>`levenshtein_less_equal(word, ${typed}, 2)`;
  const initial = sql`left(${typed}, 1)`;

  // A typo changes a word's beginning or its end, not both, and each of those has an index.
  const hasSameBeginning = sql`word >= ${initial} and word < chr(ascii(${initial}) + 1)`;
  const hasSameEnd = sql`right(word, 2) = right(${typed}, 2)`;

  return db
    .selectFrom('searchVocabulary')
    .select(['word', edits.as('edits')])
    .where(sql<boolean>`(${hasSameBeginning} or ${hasSameEnd})`)
    .where(edits, '<=', 2)
    .orderBy('edits')
    .orderBy('word')
    .execute();
}

/** Swapping two letters is one typo, but counts as two edits. */
function hasSameLetters(a: string, b: string): boolean {
  return [...a].sort().join('') === [...b].sort().join('');
}
