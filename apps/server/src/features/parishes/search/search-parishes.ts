import type { FoundParishes, ParishSearchQuery } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { plainWords } from '../../../text/search-words';
import { nearnessTo } from '../places/position';
import { findCentre } from '../places/zip-centres';
import { findByWords } from './by-words';
import {
  isAmongNearest,
  nothingFound,
  readPage,
  selectNearest,
  selectSites,
  type Search,
} from './page';
import { matches } from './terms';
import { isZip, keywordsOf, typedWords } from './typed-words';

export async function searchParishes(
  { db }: Context,
  { q, lat, lng, nearParishId, cursor }: ParishSearchQuery,
): Promise<FoundParishes> {
  if (q !== undefined && plainWords(q).length === 0) return nothingFound;

  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const origin = position ?? (await findParishPosition(db, nearParishId));
  const search = { db, position, origin, offset: Number(cursor ?? 0) };

  const typed = typedWords(q ?? '');
  const keywords = keywordsOf(typed).join(' ');

  if (isZip(keywords)) return findByZip(search, keywords);
  if (keywords !== '') return findByWords(search, typed);

  // There are no words, or only such as "mass near me".
  return origin ? readPage(search, selectNearest(search, origin)) : nothingFound;
}

async function findParishPosition(db: Database, id: string | undefined) {
  if (id === undefined) return undefined;

  return db.selectFrom('parishes').select(['lat', 'lng']).where('id', '=', id).executeTakeFirst();
}

/** The parishes in a ZIP, then the nearest outside it: parish boundaries do not follow ZIPs. */
async function findByZip(search: Search, zip: string): Promise<FoundParishes> {
  const { db } = search;
  const isInZip = matches(`${zip}:B`);

  const centre = await findCentre(db, zip);
  if (!centre) return readPage(search, selectSites(db).where(isInZip).orderBy('searchName'));

  const inAndAround = selectSites(db)
    .where((where) => where.or([isInZip, isAmongNearest(search, centre)]))
    .orderBy(isInZip, 'desc')
    .orderBy(nearnessTo(centre));

  return readPage(search, inAndAround, centre);
}
