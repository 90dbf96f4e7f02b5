import { usualRadiusKm } from '@parish/contract';
import { sql } from 'kysely';
import { phraseOf, searchPlaceOf, spelledOut, withoutFillers } from '../../../text/search-words';
import { nearnessTo, pointAt, type Position } from '../places/position';
import { isChurchOrCity, type Interpretation } from './interpret';
import { isNameWord } from './name-words';
import type { Sites } from './page';
import { matchesAll, nameTerm, wholeTerm } from './terms';
import type { Town } from './towns';

export function bestFirst(
  sites: Sites,
  asked: Interpretation,
  origin: Position | undefined,
): Sites {
  return origin ? nearestFirst(sites, asked, origin) : bestNamedFirst(sites, asked);
}

function nearestFirst(sites: Sites, asked: Interpretation, origin: Position): Sites {
  const words = withoutThreeLetters(asked.keywords);
  const { place, towns, townWords } = asked;
  let ranked = sites;

  // A named place ranks above nearness, except that a nearby church called "St. Paul" ranks above
  // that city.
  if (isChurchOrCity(asked)) {
    ranked = ranked.orderBy(sql`(${isCalled(townWords)} and ${isNear(origin)})`, 'desc');
  }

  const isInNamedTown = isIn(townWords.length > 0 ? towns : []);

  return ranked
    .orderBy(place ? isInNamedTown : sql`(${isNamed(words)} or ${isInNamedTown})`, 'desc')
    .orderBy(hasWholeWords(words), 'desc')
    .orderBy(nearnessTo(origin));
}

function bestNamedFirst(sites: Sites, asked: Interpretation): Sites {
  const { typed, keywords, place, towns } = asked;
  const name = isChurchOrCity(asked) ? asked.townWords : asked.nameWords;
  const phrase = phraseOf(place ? name : withoutFillers(typed));

  const ranked = (place ? sites.orderBy(rankOfTown(towns)) : sites)
    .orderBy(hasWholeWords(withoutThreeLetters(keywords)), 'desc')
    .orderBy(sql`search_name = ${phrase}`, 'desc')
    .orderBy(sql`starts_with(search_place, ${phraseOf(typed)})`, 'desc')
    .orderBy(sql`starts_with(search_name, ${phrase})`, 'desc')
    .orderBy(isNamed(name), 'desc')
    .orderBy(rankOfTown(towns));

  // The shortest name with all the words is the closest: St. Anne before St. Elizabeth Ann Seton.
  return (name.length > 0 ? ranked.orderBy(sql`length(search_name)`) : ranked)
    .orderBy('searchPlace')
    .orderBy('searchName');
}

/** Three letters may be initials or only a beginning, and neither is the better match. */
function withoutThreeLetters(words: string[]): string[] {
  return words.filter((word) => word.length !== 3 || isNameWord(spelledOut(word)));
}

export function isIn(towns: Town[]) {
  return sql<boolean>`${rankOfTown(towns)} is not null`;
}

export function isNamed(words: string[]) {
  return matchesAll(words.map(nameTerm));
}

/** Within a box around the centre, since the index knows boxes and not circles. */
export function isNear(centre: Position) {
  return sql<boolean>`point <@ cube_enlarge(${pointAt(centre)}, ${usualRadiusKm}, 3)`;
}

/** Puts St. Mary before any parish in Marysville or Maryland. */
function hasWholeWords(words: string[]) {
  return matchesAll(words.map(wholeTerm));
}

/** St. Louis and St. Louis de Montfort, but not St. Louise. */
function isCalled(words: string[]) {
  return sql`starts_with(search_name || ' ', ${`${phraseOf(words)} `})`;
}

/** Null, which sorts last, for a site in none of the towns. Spaces in a town's name do not count. */
function rankOfTown(towns: Town[]) {
  const places = towns.map(({ name, region }) =>
    searchPlaceOf({ city: name, region }).replaceAll(' ', ''),
  );

  return sql`array_position(${places}::text[], replace(search_place, ' ', ''))`;
}
