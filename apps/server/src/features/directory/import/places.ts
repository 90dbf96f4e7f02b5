import type { Place } from '@parish/contract/office';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { timeZoneAt } from '../../parishes/places/time-zone';
import { findCentre } from '../../parishes/places/zip-centres';

export async function getPlace({ db }: Context, zip: string): Promise<Place> {
  const centre = await findCentre(db, zip);
  if (!centre) throw new Refusal('not_found', 'This ZIP code is not known');

  return { ...centre, timezone: timeZoneAt(centre) };
}
