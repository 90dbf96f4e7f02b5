import { limits, type Place } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { matchesWords } from '../parishes/search/by-words';
import { findCentre } from '../parishes/search/by-zip';
import { phraseOf, plainWords } from '../parishes/search/words';
import { stateNames } from '../parishes/states';

const plainPhrase = (text: string) => phraseOf(plainWords(text));

/** What a typed city or ZIP may mean. A whole name hides the longer names that begin with it. */
export async function findPlaces(db: Database, text: string): Promise<Place[]> {
  const zip = /\b(\d{5})([- ]?\d{4})?$/.exec(text)?.[1];
  if (zip) {
    const centre = await findCentre(db, zip);
    return centre ? [{ name: zip, ...centre }] : [];
  }

  const typed = plainPhrase(text);
  if (typed === '') return [];

  const towns = await findTowns(db, text, typed);
  const whole = towns.filter(({ spellings }) => spellings.includes(typed));
  const begun = towns.filter(({ spellings }) => spellings.some((each) => each.startsWith(typed)));

  return (whole.length > 0 ? whole : begun.slice(0, limits.searchResults)).map(
    ({ place }) => place,
  );
}

/** Towns that may be the one typed, in alphabetical order. A town's centre is that of its churches. */
async function findTowns(db: Database, text: string, typed: string) {
  const initial = typed.slice(0, 1);

  const ofParishes = db
    .selectFrom('parishes')
    .select(['city', 'region', 'lat', 'lng'])
    .where(matchesWords(text))
    .where('searchPlace', '^@', initial);
  const ofChurches = db
    .selectFrom('churches')
    .select(['city', 'region', 'lat', 'lng'])
    .where('city', 'ilike', `${initial}%`);

  const rows = await db
    .selectFrom(ofParishes.unionAll(ofChurches).as('sites'))
    .select(['city', 'region', sql<number>`avg(lat)`.as('lat'), sql<number>`avg(lng)`.as('lng')])
    .groupBy(['city', 'region'])
    .orderBy('city')
    .orderBy('region')
    .execute();

  // "St. Paul" and "Saint Paul" are one town.
  const distinct = new Map(rows.map((row) => [plainPhrase(`${row.city} ${row.region}`), row]));

  return [...distinct.values()].map(({ city, region, lat, lng }) => ({
    place: { name: `${city}, ${region}`, lat, lng },
    spellings: [city, `${city} ${region}`, `${city} ${stateNames[region] ?? ''}`].map(plainPhrase),
  }));
}
