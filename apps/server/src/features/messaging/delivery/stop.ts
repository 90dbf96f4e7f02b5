import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';

/** Fails what has not gone. What a provider is being handed at this moment may still arrive. */
export function stopMessage(context: Context, messageId: string): Promise<void> {
  return inTransaction(context, async ({ db, clock }) => {
    await db
      .updateTable('messages')
      .set({ stoppedAt: clock.now(), heldAt: null, holdCause: null })
      .where('id', '=', messageId)
      .where('stoppedAt', 'is', null)
      .execute();

    await db
      .updateTable('deliveries')
      .set({ state: 'failed', failure: 'stopped', dueAt: null })
      .where('messageId', '=', messageId)
      .where('state', '=', 'pending')
      .where('claimedBy', 'is', null)
      .execute();
  });
}

/** Call it in the transaction that closes the parish. */
export async function stopParishMessages(transaction: Context, parishId: string): Promise<void> {
  await lockSending(transaction, parishId);

  const going = await transaction.db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'deliveries.messageId')
    .select('messages.id')
    .distinct()
    .where('parishId', '=', parishId)
    .where('state', '=', 'pending')
    .where('userId', 'is not', null)
    .execute();

  for (const { id } of going) await stopMessage(transaction, id);
}

/**
 * Refuses a closed parish. Call it first in a transaction that sends: its lock makes a parish's
 * messages commit in the order of their numbers, and wholly before or after its closing.
 */
export async function beginSending(transaction: Context, parishIds: string[]): Promise<void> {
  // Sorted, so that two senders cannot each hold a lock that the other needs.
  for (const parishId of parishIds.toSorted()) await lockSending(transaction, parishId);

  const closed = await transaction.db
    .selectFrom('parishes')
    .select('name')
    .where('id', 'in', parishIds)
    .where('closedAt', 'is not', null)
    .executeTakeFirst();

  if (closed) throw new Refusal('parish_closed', `${closed.name} is closed, and can send nothing`);
}

function lockSending({ db }: Context, parishId: string): Promise<void> {
  return takeAdvisoryLock(db, `sending:${parishId}`);
}
