import type { FoundParishes } from '@parish/contract';
import { sql } from 'kysely';
import { phraseOf, spelledOut } from '../../../text/search-words';
import { nearnessTo } from '../places/position';
import { interpret, type Interpretation } from './interpret';
import { isCommonWord } from './name-words';
import { nothingFound, readPage, selectNearest, selectSites, type Search } from './page';
import { bestFirst, isIn, isNamed, isNear } from './ranking';
import { anyOf, beginningTerms, matches, matchesAll, wholeTerm } from './terms';
import { keywordsOf, typedWords, withoutHalfTypedFiller } from './typed-words';
import { findLikelyWords } from './typos';

/** Tries ever looser ways to match. The first that finds anything gives the whole list. */
export async function findByWords(search: Search, typed: string[]): Promise<FoundParishes> {
  const asked = await interpret(search, typed);

  for (const find of [findEveryWord, findNearPlace, findDespiteTypos, findSomeWords]) {
    const firstPage = await find({ ...search, offset: 0 }, asked);

    if (firstPage.parishes.length > 0) return search.offset === 0 ? firstPage : find(search, asked);
  }
  return nothingFound;
}

/** The strictest way to match, as a condition on parishes. No words match every parish. */
export function matchesWords(text: string) {
  return matchesAll(beginningTerms(keywordsOf(typedWords(text))));
}

/** Every keyword begins a word of the name, city, state or ZIP. */
function findEveryWord(search: Search, asked: Interpretation) {
  const { keywords, nameWords, towns, townWords, hasState } = asked;
  let sites = selectSites(search.db).where(matchesAll(beginningTerms(keywords)));

  // "Hope, AR" is neither Our Lady of Hope in Arizona nor a church in Hopewell.
  if (hasState && nameWords.length === 0) {
    sites = sites
      .where(
        'region',
        'in',
        towns.map(({ region }) => region),
      )
      .where((where) => where.or([isIn(towns), isNamed(townWords)]));
  }
  return readPage(search, bestFirst(sites, asked, search.origin));
}

/** A town may have no church of its own, and a church's address may name the next town. */
async function findNearPlace(search: Search, { place, nameWords, towns }: Interpretation) {
  if (!place) return nothingFound;

  // The town's own church may be listed by a shorter name: St. Jude for St. Jude Thaddeus.
  const isShortened = sql`starts_with(${phraseOf(nameWords)}, search_name || ' ')`;
  const namesakes = selectSites(search.db)
    .where(isNear(place))
    .where(sql<boolean>`(${isNamed(nameWords)} or ${isIn(towns)} and ${isShortened})`)
    .orderBy(nearnessTo(place));
  const sites = nameWords.length > 0 ? namesakes : selectNearest(search, place);

  return { ...(await readPage(search, sites, place)), nearestTo: place.name };
}

async function findDespiteTypos(search: Search, { typed }: Interpretation) {
  const { db, origin } = search;
  const finished = withoutHalfTypedFiller(typed);
  const keywords = keywordsOf(finished);
  if (keywords.length === 0) return nothingFound;

  const likely: string[][] = [];
  for (const word of keywords) likely.push(await findLikelyWords(db, word));

  const terms = beginningTerms(keywords).map((term, index) =>
    anyOf([term, ...(likely[index] ?? []).map(wholeTerm)]),
  );
  const corrected = finished.map((word) => likely[keywords.indexOf(word)]?.[0] ?? word);
  const sites = selectSites(db).where(matchesAll(terms));

  return readPage(search, bestFirst(sites, await interpret(search, corrected), origin));
}

/** A long word counts for more than a short one, as it is likely to be the rarer. */
async function findSomeWords(search: Search, asked: Interpretation) {
  const { keywords, nameWords, place } = asked;
  if (!keywords.some(isTelling)) return nothingFound;

  const points = [...new Set(keywords)].map(
    (word) => sql`(${matches(wholeTerm(word))})::int * ${isTelling(word) ? word.length : 1}`,
  );
  const score = sql.join(points, sql` + `);
  const sites = selectSites(search.db).where(hasAnyOf(keywords));

  // Part of the name in the named place is better than all of it far away.
  const ranked = place
    ? sites
        .orderBy(sql`(${isNear(place)} and ${hasAnyOf(nameWords)})`, 'desc')
        .orderBy(score, 'desc')
        .orderBy(nearnessTo(place))
    : bestFirst(sites.orderBy(score, 'desc'), asked, search.origin);

  return { ...(await readPage(search, ranked)), partial: true };
}

function hasAnyOf(words: string[]) {
  return matches(anyOf(words.filter(isTelling).map(wholeTerm)));
}

function isTelling(word: string): boolean {
  return word.length > 2 && !isCommonWord(spelledOut(word));
}
