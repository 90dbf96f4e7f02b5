import type { Place } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Position } from '../parishes/position';
import { findCentre } from '../parishes/search/by-zip';
import { usTimeZoneAt } from './us-time-zone';

export async function getPlace({ db }: Context, zip: string): Promise<Place> {
  const centre = await findCentre(db, zip);
  if (!centre) throw new Refusal('not_found', 'This ZIP code is not known');

  return { ...centre, timezone: usTimeZoneAt(centre.lat, centre.lng) };
}

/** By ZIP. One that is not known has no position. */
export type Centres = Map<string, Position | undefined>;

/** Looks up those of the ZIPs that `centres` does not have yet. */
export async function addCentres({ db }: Context, centres: Centres, zips: string[]): Promise<void> {
  const newZips = zips.filter((zip) => !centres.has(zip) && /^\d{5}$/.test(zip));
  if (newZips.length === 0) return;

  const mapped = await db
    .selectFrom('zipCodes')
    .selectAll()
    .where(sql<boolean>`zip = any(${newZips})`)
    .execute();
  for (const { zip, lat, lng } of mapped) centres.set(zip, { lat, lng });

  for (const zip of newZips) {
    if (!centres.has(zip)) centres.set(zip, await findCentre(db, zip));
  }
}
