import type { Place } from '@parish/contract/office';
import timeZoneAt from '@photostructure/tz-lookup';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Position } from '../parishes/position';
import { findCentre } from '../parishes/search/by-zip';

export async function getPlace({ db }: Context, zip: string): Promise<Place> {
  const centre = await findCentre(db, zip);
  if (!centre) throw new Refusal('not_found', 'This ZIP code is not known');

  return { ...centre, timezone: timeZoneAt(centre.lat, centre.lng) };
}

export async function findCentres({ db }: Context, zips: string[]) {
  const mapped = await db
    .selectFrom('zipCodes')
    .selectAll()
    .where(sql<boolean>`zip = any(${zips})`)
    .execute();
  const centres = new Map<string, Position | undefined>(
    mapped.map(({ zip, ...centre }) => [zip, centre]),
  );

  for (const zip of zips) {
    if (!centres.has(zip) && /^\d{5}$/.test(zip)) centres.set(zip, await findCentre(db, zip));
  }
  return centres;
}
