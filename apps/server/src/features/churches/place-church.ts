import type { Church, ChurchDetails } from '@parish/contract';
import type { NewChurch } from '@parish/contract/office';
import type { Database } from '../../db/database';
import { Refusal } from '../../refusal';
import { findCentre } from '../parishes/search/by-zip';

/** The church with the position that was typed or, without one, at the centre of its ZIP. */
export async function placeChurch(db: Database, church: NewChurch): Promise<ChurchDetails> {
  const { lat, lng } = church;
  if (typeof lat === 'number' && typeof lng === 'number') return { ...church, lat, lng };

  const centre = await centreOf(db, church.postalCode);
  if (!centre) {
    throw new Refusal(
      'bad_input',
      'This ZIP code is not known. Correct it, or give a latitude and longitude.',
    );
  }
  return { ...church, ...centre };
}

/** A church that is left at the centre of its old ZIP follows a change of ZIP. */
export async function placeEditedChurch(db: Database, before: Church, edit: NewChurch) {
  const oldCentre = await centreOf(db, before.postalCode);
  const isAtOldCentre = edit.lat === oldCentre?.lat && edit.lng === oldCentre?.lng;

  return placeChurch(db, isAtOldCentre ? { ...edit, lat: null, lng: null } : edit);
}

async function centreOf(db: Database, postalCode: string) {
  const isZip = /^\d{5}(-\d{4})?$/.test(postalCode);

  return isZip ? findCentre(db, postalCode.slice(0, 5)) : undefined;
}
