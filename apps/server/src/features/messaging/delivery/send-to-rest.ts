import { channels } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { batchSize, queueTurnsFor } from './queue-deliveries';
import { beginSending } from './stop';

/** Ends a message's hold or stop, and puts its pending deliveries in line with all their tries. */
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
      .set({ heldAt: null, holdCause: null, stoppedAt: null, resumedAt: clock.now() })
      .set(holdCause === 'dead_addresses' ? { goesDespiteDeadAddresses: true } : {})
      .where('id', '=', messageId)
      .execute();

    for (const channel of channels) {
      const { numAffectedRows } = await sql`
        update deliveries
        set batch = rest.batch, due_at = ${clock.now()},
          attempts = 0, setbacks = 0, reason = null, failure = null
        from (
          select user_id, (row_number() over () - 1) / ${batchSize} as batch from deliveries
          where message_id = ${messageId} and channel = ${channel} and state = 'pending'
        ) as rest
        where message_id = ${messageId} and channel = ${channel}
          and deliveries.user_id = rest.user_id and state = 'pending' and claimed_by is null
      `.execute(db);

      await queueTurnsFor(transaction, channel, Number(numAffectedRows));
    }
  });
}
