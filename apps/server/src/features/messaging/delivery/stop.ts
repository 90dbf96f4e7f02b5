import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { inTransaction } from '../../../db/in-transaction';
import type { DeliveryFailure } from '../../../db/tables';
import { lockSending } from './begin-sending';

/** Fails what has not gone. What a provider is being handed at this moment may still arrive. */
export function stopMessage(context: Context, messageId: string): Promise<void> {
  return inTransaction(context, async ({ db, clock }) => {
    await db
      .updateTable('messages')
      .set({ stoppedAt: clock.now(), heldAt: null, holdCause: null })
      .where('id', '=', messageId)
      .where('stoppedAt', 'is', null)
      .execute();

    await failUnsent(db, messageId, 'stopped');
  });
}

/**
 * Call it in the transaction that withdraws an edition. Unlike a stop it is not final: once the
 * edition is public again, staff can send its email to those whom it missed.
 */
export async function withdrawEmail(
  transaction: Context,
  { id, parishId }: { id: string; parishId: string },
): Promise<void> {
  const { db } = transaction;
  await lockSending(transaction, [parishId]);

  await db
    .updateTable('messages')
    .set({ heldAt: null, holdCause: null })
    .where('id', '=', id)
    .execute();

  await failUnsent(db, id, 'withdrawn');
}

/** Call it in the transaction that closes the parish. */
export async function stopParishMessages(transaction: Context, parishId: string): Promise<void> {
  await lockSending(transaction, [parishId]);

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

async function failUnsent(db: Database, messageId: string, failure: DeliveryFailure) {
  await db
    .updateTable('deliveries')
    .set({ state: 'failed', failure, dueAt: null })
    .where('messageId', '=', messageId)
    .where('state', '=', 'pending')
    .where('claimedBy', 'is', null)
    .execute();
}
