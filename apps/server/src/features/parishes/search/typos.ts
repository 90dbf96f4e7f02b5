import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** The words of parishes' names and places that are a slip of the thumb from this one, closest first. */
export async function findLikelyWords(db: Database, typed: string): Promise<string[]> {
  if (typed.length < 4 || /\d/.test(typed)) return [];

  const edits = sql<number>`levenshtein_less_equal(word, ${typed}, 2)`;

  // A slip spoils a word's beginning or its end, not both, and each of those has an index.
  const candidates = await db
    .selectFrom('searchVocabulary')
    .select(['word', edits.as('edits')])
    .where(
      sql<boolean>`(starts_with(word, left(${typed}, 1)) or right(word, 2) = right(${typed}, 2))`,
    )
    .where(edits, '<=', 2)
    .orderBy('edits')
    .orderBy('word')
    .execute();

  return candidates
    .filter(({ word, edits }) => edits <= 1 || typed.length >= 8 || hasSameLetters(word, typed))
    .map(({ word }) => word);
}

/** Swapping two letters is one slip, but counts as two edits. */
function hasSameLetters(a: string, b: string): boolean {
  return [...a].sort().join('') === [...b].sort().join('');
}
