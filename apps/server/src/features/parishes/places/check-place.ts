import type { PlaceCheck, PlaceQuery } from '@parish/contract/office';
import type { Context } from '../../../context';
import { stateCodeOf } from '../../../text/states';
import { findConflict } from './find-conflict';
import { loadGazetteerAround } from './gazetteer';

/** Only a warning: some ZIPs do cross a state line, so a save is never refused over it. */
export async function checkPlace({ db }: Context, query: PlaceQuery): Promise<PlaceCheck> {
  const { city, postalCode, lat, lng } = query;
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const place = { city, region: stateCodeOf(query.region), postalCode, position };

  const gazetteer = await loadGazetteerAround(db, place);
  if (!gazetteer.findZip(postalCode)) return { doubt: `${postalCode} is not a known ZIP code` };

  return { doubt: findConflict(gazetteer, place)?.complaint ?? null };
}
