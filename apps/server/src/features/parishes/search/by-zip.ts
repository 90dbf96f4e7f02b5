import type { FoundParishes } from '@parish/contract';
import { nearnessTo } from '../places/position';
import { findCentre } from '../places/zip-centres';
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
