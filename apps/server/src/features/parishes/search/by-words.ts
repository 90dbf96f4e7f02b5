import type { FoundParish } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { prepare, type Given, type Operand } from '../../../db/prepared';
import { nearnessTo, type Position, type PositionOperand } from '../position';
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
  const found = await findBestFirst(db, words.map(toTerm), typed, position);
  if (found.length > 0) return found;

  return findDespiteTypos(db, withoutHalfTypedFiller(words), position);
}

/** The same test as a condition, without the allowance for typos. No words match every parish. */
export function matchesWords(text: string) {
  const words = withoutFillers(plainWords(text));

  return words.length > 0 ? matches(allOf(words.map(toTerm))) : sql<boolean>`true`;
}

async function findDespiteTypos(db: Database, words: string[], position: Position | undefined) {
  const terms: string[] = [];
  const likeliest: string[] = [];

  for (const [index, word] of words.entries()) {
    const likely = await findLikelyWords(db, word);
    terms.push([toTerm(word, index, words), ...likely].join(' | '));
    likeliest.push(likely[0] ?? word);
  }

  return findBestFirst(db, terms, likeliest, position);
}

function findBestFirst(
  db: Database,
  terms: string[],
  typed: string[],
  position: Position | undefined,
) {
  const words = withoutFillers(typed);
  const wanted = allOf(terms);
  const wholeWords = allOf(words.map(spelledOut));

  if (position) return findNearestMatches(db, { wanted, wholeWords, ...position });

  return findBestNamed(db, { wanted, wholeWords, name: phraseOf(words), place: phraseOf(typed) });
}

const findNearestMatches = prepare(
  (db, given: Given<Position & { wanted: string; wholeWords: string }>) => {
    const position = { lat: given('lat'), lng: given('lng') };

    return selectMatches(db, given('wanted'), given('wholeWords'), position).orderBy(
      nearnessTo(position),
    );
  },
);

const findBestNamed = prepare(
  (db, given: Given<{ wanted: string; wholeWords: string; name: string; place: string }>) =>
    selectMatches(db, given('wanted'), given('wholeWords'))
      .orderBy(sql`starts_with(${given('name')}, search_name)`, 'desc')
      .orderBy(sql`starts_with(search_place, ${given('place')})`, 'desc')
      .orderBy(sql`starts_with(search_name, ${given('name')})`, 'desc')
      .orderBy('searchPlace')
      .orderBy('searchName'),
);

/** Whole words come first: "St. Mary" before any parish in Marysville or Maryland. */
function selectMatches(
  db: Database,
  wanted: Operand<string>,
  wholeWords: Operand<string>,
  position?: PositionOperand,
) {
  return selectFound(db, position).where(matches(wanted)).orderBy(matches(wholeWords), 'desc');
}

/** A word in PostgreSQL's text search language. Plain words hold none of its operators. */
function toTerm(word: string, index: number, words: string[]): string {
  const full = spelledOut(word);
  if (full === word) return `${word}:*`;

  // "St" is Saint, except at the very end, where it may yet become Stephen or Stockton.
  return index === words.length - 1 ? `${full} | ${word}:*` : `${full} | ${word}`;
}

function allOf(terms: string[]): string {
  return terms.map((term) => `(${term})`).join(' & ');
}

export function matches(query: Operand<string>) {
  return sql<boolean>`search_words @@ ${query}::tsquery`;
}
