import { limits, type FoundParish } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { nearnessTo, type Position } from '../position';
import { selectFound } from './select-found';

/** The parishes in a ZIP, then the nearest outside it: parish boundaries do not follow ZIPs. */
export async function findByZip(
  db: Database,
  zip: string,
  position: Position | undefined,
): Promise<FoundParish[]> {
  const centre = await findCentre(db, zip);
  const found = selectFound(db, position ?? centre);
  const isInZip = sql<boolean>`search_words @@ ${zip}::tsquery`;

  if (!centre) return found.where(isInZip).orderBy('searchName').execute();

  const [inside, outside] = await Promise.all([
    found.where(isInZip).orderBy(nearnessTo(centre)).execute(),
    found
      .where((where) => where.not(isInZip))
      .orderBy(nearnessTo(centre))
      .execute(),
  ]);

  return [...inside, ...outside].slice(0, limits.searchResults);
}

/**
 * The Census maps no ZIP that is only post-office boxes or one campus. The closest number
 * with the same first three digits shares its sorting office, and stands in for it.
 */
export function findCentre(db: Database, zip: string): Promise<Position | undefined> {
  return db
    .selectFrom('zipCodes')
    .select(['lat', 'lng'])
    .where('zip', 'like', `${zip.slice(0, 3)}%`)
    .orderBy(sql`abs(zip::int - ${zip}::int)`)
    .limit(1)
    .executeTakeFirst();
}
