import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { Position } from './position';

/** Takes a ZIP+4 too. Any other postal code has no centre. */
export async function centreOf(db: Database, postalCode: string): Promise<Position | undefined> {
  const isZip = /^\d{5}(-\d{4})?$/.test(postalCode);

  return isZip ? findCentre(db, postalCode.slice(0, 5)) : undefined;
}

/** A position at the exact centre of a ZIP was filled in by us, and not typed. */
export async function isAtCentreOfAnyZip(db: Database, { lat, lng }: Position): Promise<boolean> {
  const zip = await db
    .selectFrom('zipCodes')
    .select('zip')
    .where('lat', '=', lat)
    .where('lng', '=', lng)
    .executeTakeFirst();

  return zip !== undefined;
}

/**
 * A ZIP may be newer than our list. It falls back to the closest number with the same first three
 * digits, which shares its sorting office.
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
