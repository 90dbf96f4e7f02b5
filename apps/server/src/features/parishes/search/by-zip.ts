import type { FoundParish } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { prepare, type Given } from '../../../db/prepared';
import { nearnessTo, type Position } from '../position';
import { matches } from './by-words';
import { selectFound } from './select-found';

/** The parishes in a ZIP, then the nearest outside it: parish boundaries do not follow ZIPs. */
export async function findByZip(
  db: Database,
  zip: string,
  position: Position | undefined,
): Promise<FoundParish[]> {
  const centre = await findCentre(db, zip);
  if (!centre) return selectFound(db, position).where(matches(zip)).orderBy('searchName').execute();

  return findInAndAround(db, {
    zip,
    zipLat: centre.lat,
    zipLng: centre.lng,
    ...(position ?? centre),
  });
}

const findInAndAround = prepare(
  (db, given: Given<Position & { zip: string; zipLat: number; zipLng: number }>) => {
    const isInZip = matches(given('zip'));
    const nearness = nearnessTo({ lat: given('zipLat'), lng: given('zipLng') });
    const nearest = selectFound(db, undefined).clearSelect().select('id').orderBy(nearness);

    return selectFound(db, { lat: given('lat'), lng: given('lng') })
      .where(sql<boolean>`(${isInZip} or id = any(array${nearest}))`)
      .orderBy(isInZip, 'desc')
      .orderBy(nearness);
  },
);

/**
 * The Census maps no ZIP that is only post-office boxes or one campus. The closest number
 * with the same first three digits shares its sorting office, and stands in for it.
 */
export async function findCentre(db: Database, zip: string): Promise<Position | undefined> {
  const office = zip.slice(0, 3);
  const [centre] = await findClosestZip(db, { zip, first: `${office}00`, last: `${office}99` });

  return centre;
}

const findClosestZip = prepare((db, given: Given<{ zip: string; first: string; last: string }>) =>
  db
    .selectFrom('zipCodes')
    .select(['lat', 'lng'])
    .where((where) => where.between('zip', given('first'), given('last')))
    .orderBy(sql`abs(zip::int - ${given('zip')}::int)`)
    .limit(sql.lit(1)),
);
