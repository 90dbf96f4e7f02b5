import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { Refusal } from '../../../refusal';

/**
 * Refuses a closed parish. Call it first in a transaction that sends: its lock makes a parish's
 * messages commit in the order of their numbers, and wholly before or after its closing.
 */
export async function beginSending(transaction: Context, parishIds: string[]): Promise<void> {
  await lockSending(transaction, parishIds);

  const closed = await transaction.db
    .selectFrom('parishes')
    .select('name')
    .where('id', 'in', parishIds)
    .where('closedAt', 'is not', null)
    .executeTakeFirst();

  if (closed) throw new Refusal('parish_closed', `${closed.name} is closed, and can send nothing`);
}

/** Whatever sends, holds or stops a parish's messages takes this lock, and so they take turns. */
export async function lockSending({ db }: Context, parishIds: string[]): Promise<void> {
  // Sorted, so that two callers cannot each hold a lock that the other needs.
  for (const parishId of parishIds.toSorted()) await takeAdvisoryLock(db, `sending:${parishId}`);
}
