import { channels } from '@parish/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { beginSending } from './begin-sending';
import { queueTurnsFor } from './queue-deliveries';

/** Ends a message's hold, and puts its pending deliveries in line with all their tries. */
export function sendToRest(context: Context, messageId: string): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const { db, clock } = transaction;

    const { parishId, holdCause } = await db
      .selectFrom('messages')
      .select(['parishId', 'holdCause'])
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow();
    await beginSending(transaction, [parishId]);

    await db
      .updateTable('messages')
      .set({ heldAt: null, holdCause: null, resumedAt: clock.now() })
      .set(holdCause === 'dead_addresses' ? { goesDespiteDeadAddresses: true } : {})
      .where('id', '=', messageId)
      .execute();

    for (const channel of channels) {
      const { numUpdatedRows } = await db
        .updateTable('deliveries')
        .set({ dueAt: clock.now(), attempts: 0, setbacks: 0, reason: null, failure: null })
        .where((eb) => eb.and({ messageId, channel, state: 'pending' }))
        .where('userId', 'is not', null)
        .where('claimedBy', 'is', null)
        .executeTakeFirstOrThrow();

      await queueTurnsFor(transaction, channel, Number(numUpdatedRows));
    }
  });
}
