import type { Database } from '../../../db/database';
import { searchColumnsOf } from '../../../text/search-words';
import type { Pair } from './pair';

const optionalFields = ['street', 'city', 'postalCode', 'phone', 'website', 'givingUrl'] as const;

/** Fills the kept parish's blanks, and puts it on the map if only the duplicate has a true position. */
export async function combineDetails(db: Database, { duplicate, kept }: Pair): Promise<void> {
  const blanks = optionalFields.filter((field) => !kept[field] && duplicate[field]);
  const gainsPosition = duplicate.positionGiven && !kept.positionGiven;
  if (blanks.length === 0 && !gainsPosition) return;

  const gained = Object.fromEntries(blanks.map((field) => [field, duplicate[field]]));
  const { lat, lng, positionGiven } = gainsPosition ? duplicate : kept;
  const { timezone } = gainsPosition && !kept.editedFields.includes('timezone') ? duplicate : kept;

  await db
    .updateTable('parishes')
    .set({ ...gained, ...searchColumnsOf({ ...kept, ...gained }) })
    .set({ lat, lng, positionGiven, timezone, version: kept.version + 1 })
    .where('id', '=', kept.id)
    .execute();
}
