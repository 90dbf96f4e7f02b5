import type { StaffParish } from '@parish/contract/office';
import type { Database } from '../../../db/database';
import { isSamePosition } from './position';
import { isInUnitedStates, timeZoneAfterMove } from './time-zone';
import { centreOf, isAtCentreOfAnyZip } from './zip-centres';

type Typed = Pick<StaffParish, 'postalCode' | 'lat' | 'lng' | 'timezone'>;

/**
 * A position that was derived from the ZIP is derived again, and so is a zone that was derived from
 * the position.
 */
export async function placeAfterEdit(db: Database, before: StaffParish, typed: Typed) {
  const positionGiven = isSamePosition(typed, before)
    ? before.positionGiven
    : !(await isAtCentreOfAnyZip(db, typed));

  const centre = positionGiven ? undefined : await centreOf(db, typed.postalCode);
  const from = centre ? typed : before;
  const to = centre ?? typed;

  // A position abroad may be a typo, which must not shift every Mass.
  const timezone = isInUnitedStates(to)
    ? timeZoneAfterMove(typed.timezone, from, to)
    : typed.timezone;

  return { lat: to.lat, lng: to.lng, timezone, positionGiven };
}
