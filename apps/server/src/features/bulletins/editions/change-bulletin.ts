import type { Bulletin } from '@parish/contract';
import type { Updateable } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { Bulletins } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { getBulletin } from './read-bulletins';

/** Runs a change in a transaction that locks the bulletin's row. */
export function changeBulletin<Result>(
  context: Context,
  id: string,
  change: (transaction: Context, bulletin: Bulletin) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (transaction) => {
    const { db } = transaction;
    await db.selectFrom('bulletins').select('id').where('id', '=', id).forUpdate().execute();

    return change(transaction, await getBulletin(transaction, id));
  });
}

export function checkVersion(bulletin: Bulletin, version: number): void {
  if (bulletin.version !== version) {
    throw new Refusal('edited_meanwhile', 'Someone else has just changed this bulletin');
  }
}

export async function writeNextVersion(
  context: Context,
  { id, version }: Bulletin,
  columns: Updateable<Bulletins>,
): Promise<Bulletin> {
  await context.db
    .updateTable('bulletins')
    .set({ ...columns, version: version + 1, updatedAt: context.clock.now() })
    .where('id', '=', id)
    .execute();

  return getBulletin(context, id);
}

export function recordBulletinActivity(
  context: Context,
  author: Author,
  { parishId, title }: Pick<Bulletin, 'parishId' | 'title'>,
  action: string,
): Promise<void> {
  return recordActivity(context, author, { parishId, action, subject: title });
}
