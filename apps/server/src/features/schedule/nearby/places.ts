import { limits, usualRadiusKm, type Place } from '@parish/contract';
import { placeOf } from '@parish/presentation';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../../db/database';
import { phraseOf, plainWords, spelledOut, townKeyOf } from '../../../text/search-words';
import { stateNames } from '../../../text/states';
import { findCentre } from '../../parishes/places/zip-centres';
import { matchesAll } from '../../parishes/search/terms';
import {
  findNamedTowns,
  findTownsBeginning,
  placeOfTown,
  type Town,
} from '../../parishes/search/towns';
import { isZip, typedWords } from '../../parishes/search/typed-words';

/** What a typed town or ZIP may mean. A whole name hides the longer names that begin with it. */
export async function findPlaces(db: Database, text: string): Promise<Place[]> {
  const typed = typedWords(text);
  if (typed.length === 0) return [];

  const zip = typed.findLast(isZip);
  if (zip) {
    const centre = await findCentre(db, zip);
    return centre ? [{ name: zip, ...centre }] : [];
  }

  const listed = await findListedTowns(db, typed);
  const listedWhole = listed.filter(({ spellings }) => spellings.includes(phraseOf(typed)));

  // Fillers may come before a town, unless they begin the name of a listed one: Las Placitas.
  const named = await findNamedTowns(db, typed);
  const isWhole = listedWhole.length > 0 ? named?.wordBefore === '' : named?.nameWords.length === 0;
  const towns = named && isWhole ? named.towns : [];
  if (towns.length > 0 || listedWhole.length > 0) return choose(db, towns, listedWhole);

  const begun = await findTownsBeginning(db, typed, limits.searchResults);
  return (await choose(db, begun, listed)).slice(0, limits.searchResults);
}

/** Towns with no church in reach are offered only if none of the towns has one. */
async function choose(db: Database, towns: Town[], listed: { place: Place }[]): Promise<Place[]> {
  const withChurches = [
    ...(await keepThoseWithChurchInReach(db, towns.map(placeOfTown))),
    ...listed.map(({ place }) => place),
  ];
  if (withChurches.length === 0) return towns.map(placeOfTown);

  // "St. Paul" and "Saint Paul" are one town.
  const keys = withChurches.map(({ name }) => townKeyOf(name));
  return withChurches.filter(({ name }, index) => keys.indexOf(townKeyOf(name)) === index);
}

function keepThoseWithChurchInReach(db: Database, places: Place[]): Promise<Place[]> {
  const given = sql<Place & { rank: number }>`(
    select * from json_to_recordset(${JSON.stringify(places.map((place, rank) => ({ ...place, rank })))})
    as (name text, lat float8, lng float8, rank int)
  )`;
  const centre = sql`globe_point(place.lat, place.lng)`;
  const sitesInReach = db
    .selectFrom('searchSites')
    .select('id')
    .where(sql<boolean>`point <@ cube_enlarge(${centre}, ${usualRadiusKm}, 3)`);

  return db
    .selectFrom(given.as('place'))
    .select(['name', 'lat', 'lng'])
    .where((where) => where.exists(sitesInReach))
    .orderBy('rank')
    .execute();
}

/**
 * The towns in churches' addresses that begin with the words, each at the centre of its churches.
 * The list of towns lacks Puerto Rico, and most places without a post office.
 */
async function findListedTowns(db: Database, typed: string[]) {
  const rows = await db
    .selectFrom('searchSites')
    .select(['city', 'region', sql<number>`avg(lat)`.as('lat'), sql<number>`avg(lng)`.as('lng')])
    .where(matchesAll(typed.map((word) => `${word}:*B | ${spelledOut(word)}:B`)))
    .where('searchPlace', '^@', phraseOf(typed.slice(0, 1)))
    .groupBy(['city', 'region'])
    .orderBy('city')
    .orderBy('region')
    .$narrowType<{ city: NotNull; region: NotNull }>()
    .execute();

  const towns = rows.map(({ city, region, lat, lng }) => ({
    place: { name: placeOf({ city, region }), lat, lng },
    spellings: [city, `${city} ${region}`, `${city} ${stateNames[region] ?? ''}`]
      .map(plainWords)
      .map(phraseOf),
  }));

  return towns.filter(({ spellings }) =>
    spellings.some((each) => each.startsWith(phraseOf(typed))),
  );
}
