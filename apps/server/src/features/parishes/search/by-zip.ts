import type { FoundParishes } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { nearnessTo, type Position } from '../details/position';
import { isAmongNearest, readPage, selectSites, type Search } from './page';
import { matches } from './terms';

/** The parishes in a ZIP, then the nearest outside it: parish boundaries do not follow ZIPs. */
export async function findByZip(search: Search, zip: string): Promise<FoundParishes> {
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

/**
 * A ZIP may be newer than our list. The closest number with the same first three digits shares
 * its sorting office, and stands in for it.
 */
export function findCentre(db: Database, zip: string): Promise<Position | undefined> {
  const office = zip.slice(0, 3);

  return db
    .selectFrom('zipCodes')
    .select(['lat', 'lng'])
    .where((where) => where.between('zip', `${office}00`, `${office}99`))
    .orderBy(sql`abs(zip::int - ${zip}::int)`)
    .limit(1)
    .executeTakeFirst();
}
