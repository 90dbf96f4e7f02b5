import type { ChurchDetails } from '@parish/contract';
import type { NewChurch } from '@parish/contract/office';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { centreOf, isAtCentreOfAnyZip } from '../places/zip-centres';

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

/** A position at the very centre of a ZIP was never typed, so it follows a change of ZIP. */
export async function placeEditedChurch(db: Database, edit: NewChurch) {
  const { lat, lng } = edit;
  const hasPosition = typeof lat === 'number' && typeof lng === 'number';
  const wasPlacedByZip = hasPosition && (await isAtCentreOfAnyZip(db, { lat, lng }));

  return placeChurch(db, wasPlacedByZip ? { ...edit, lat: null, lng: null } : edit);
}
