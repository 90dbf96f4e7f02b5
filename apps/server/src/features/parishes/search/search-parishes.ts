import type { FoundParishes, ParishSearchQuery } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { plainWords } from '../../../text/search-words';
import { findByWords } from './by-words';
import { findByZip } from './by-zip';
import { nothingFound, readPage, selectNearest } from './page';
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
