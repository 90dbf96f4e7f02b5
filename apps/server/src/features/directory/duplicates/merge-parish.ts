import type { Parish } from '@parish/contract';
import { reasonToKeep } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { inTransaction } from '../../../db/in-transaction';
import { moveRows } from '../../../db/move-rows';
import { Refusal } from '../../../refusal';
import { searchColumnsOf } from '../../../text/search-words';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { directoryKeyOf } from '../../parishes/details/directory-key';
import { currentParishIds } from '../../parishes/details/former-ids';
import { getParish } from '../../parishes/details/get-parish';
import { retireShortName } from '../../parishes/details/short-names';
import { tryBlockImports } from '../import/run-import';
import { combineFavorites } from './combine-favorites';
import { combineTimes } from './combine-times';
import { inheritDistinctions } from './distinct';
import { lockPair, type Pair } from './pair';
import { movedTables } from './parish-tables';

/** Moves the duplicate's data to the kept parish, redirects its id there, and deletes it. */
export function mergeParish(
  context: Context,
  author: Author,
  duplicateId: string,
  keptId: string,
): Promise<Parish> {
  if (duplicateId === keptId)
    throw new Refusal('bad_input', 'A parish cannot be merged into itself');

  return inTransaction(context, async (transaction) => {
    const { db } = transaction;

    // An import that has already matched its rows would store the duplicate again.
    if (!(await tryBlockImports(db))) {
      throw new Refusal('conflict', 'An import is under way. Merge when it has finished');
    }

    const pair = await lockPair(db, duplicateId, keptId);
    if (pair) await merge(transaction, author, pair);

    // A retry after a lost reply finds no pair, which is not an error.
    const [mergedInto] = await currentParishIds(db, [duplicateId]);
    if (mergedInto !== keptId) {
      throw new Refusal('not_found', 'One of these parishes is gone. It may have just been merged');
    }
    return getParish(transaction, keptId);
  });
}

async function merge(transaction: Context, author: Author, pair: Pair) {
  const { db } = transaction;
  const { duplicate, kept } = pair;

  const obstacle = reasonToKeep(duplicate);
  if (obstacle) throw new Refusal('conflict', obstacle);
  if (kept.closedAt) throw new Refusal('conflict', `${kept.name} is closed. Reopen it first`);

  await combineDetails(db, pair);
  await combineClergy(db, pair);
  await combineTimes(transaction, pair);
  await combineFavorites(db, duplicate.id, kept.id);
  await inheritDistinctions(db, duplicate.id, kept.id);
  await keepOutOfImports(db, pair);
  await retireShortName(db, duplicate.id);

  for (const [table, key] of Object.entries(movedTables)) {
    await moveRows(db, { table, key, owner: 'parishId', from: duplicate.id, to: kept.id });
  }

  await db
    .insertInto('mergedParishes')
    .values({ formerId: duplicate.id, parishId: kept.id })
    .execute();
  await db.deleteFrom('parishes').where('id', '=', duplicate.id).execute();

  await recordActivity(transaction, author, {
    parishId: kept.id,
    action: 'merged in the duplicate listing',
    subject: duplicate.name,
  });
}

/** Later imports match the duplicate's row to the kept parish, and take nothing from it. */
async function keepOutOfImports(db: Database, { duplicate, kept }: Pair) {
  const merged = { parishId: kept.id, standing: 'merged' } as const;

  await db.updateTable('directoryNames').set(merged).where('parishId', '=', duplicate.id).execute();
  await db
    .insertInto('directoryNames')
    .values({ kind: 'key', name: directoryKeyOf(duplicate), ...merged })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const optionalFields = [
  'street',
  'city',
  'postalCode',
  'phone',
  'email',
  'website',
  'givingUrl',
  'livestreamUrl',
  'sickCallPhone',
  'officeHours',
  'photoId',
] as const;

/** Fills the kept parish's blanks, and puts it on the map if only the duplicate has a true position. */
async function combineDetails(db: Database, { duplicate, kept }: Pair): Promise<void> {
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

/** Two listings of one parish name the same people, so the lists are not joined. */
async function combineClergy(db: Database, { duplicate, kept }: Pair): Promise<void> {
  const clergy = JSON.stringify(duplicate.clergy);
  if (clergy === '[]') return;

  await db
    .updateTable('parishes')
    .set({ clergy, version: kept.version + 1 })
    .where('id', '=', kept.id)
    .where('clergy', '=', '[]')
    .execute();
}
