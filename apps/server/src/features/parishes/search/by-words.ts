import type { FoundParish } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { nearnessTo, type Position } from '../position';
import { selectFound } from './select-found';
import { findLikelyWords } from './typos';
import { phraseOf, plainWords, spelledOut, withoutFillers, withoutHalfTypedFiller } from './words';

/** Every typed word must begin a word of the parish's name, city, state or ZIP. */
export async function findByWords(
  db: Database,
  text: string,
  position: Position | undefined,
): Promise<FoundParish[]> {
  const typed = plainWords(text);
  if (typed.length === 0) return [];

  const words = withoutFillers(typed);
  const found = await selectBestFirst(db, typed, position)
    .where(hasAll(words.map(toTerm)))
    .execute();
  if (found.length > 0) return found;

  return findDespiteTypos(db, withoutHalfTypedFiller(words), position);
}

/** The same test as a condition, without the allowance for typos. No words match every parish. */
export function matchesWords(text: string) {
  const words = withoutFillers(plainWords(text));

  return words.length > 0 ? hasAll(words.map(toTerm)) : sql<boolean>`true`;
}

async function findDespiteTypos(db: Database, words: string[], position: Position | undefined) {
  const terms: string[] = [];
  const likeliest: string[] = [];

  for (const [index, word] of words.entries()) {
    const likely = await findLikelyWords(db, word);
    terms.push([toTerm(word, index, words), ...likely].join(' | '));
    likeliest.push(likely[0] ?? word);
  }

  return selectBestFirst(db, likeliest, position).where(hasAll(terms)).execute();
}

function selectBestFirst(db: Database, typed: string[], position: Position | undefined) {
  const words = withoutFillers(typed);
  const name = phraseOf(words);

  // Whole words come first: "St. Mary" before any parish in Marysville or Maryland.
  const query = selectFound(db, position).orderBy(hasAll(words.map(spelledOut)), 'desc');
  if (position) return query.orderBy(nearnessTo(position));

  return query
    .orderBy(sql`starts_with(${name}, search_name)`, 'desc')
    .orderBy(sql`starts_with(search_place, ${phraseOf(typed)})`, 'desc')
    .orderBy(sql`starts_with(search_name, ${name})`, 'desc')
    .orderBy('searchPlace')
    .orderBy('searchName');
}

/** A word in PostgreSQL's text search language. Plain words hold none of its operators. */
function toTerm(word: string, index: number, words: string[]): string {
  const full = spelledOut(word);
  if (full === word) return `${word}:*`;

  // "St" is Saint, except at the very end, where it may yet become Stephen or Stockton.
  return index === words.length - 1 ? `${full} | ${word}:*` : `${full} | ${word}`;
}

function hasAll(terms: string[]) {
  const query = terms.map((term) => `(${term})`).join(' & ');
  return sql<boolean>`search_words @@ ${query}::tsquery`;
}
