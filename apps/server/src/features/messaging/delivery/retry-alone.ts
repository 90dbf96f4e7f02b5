import type { Context } from '../../../context';
import { queueBatches, type Batch } from './queue-deliveries';
import { retryDelaysInSeconds } from './record-attempts';

/**
 * Tries one delivery again, if it has retries left. It moves to a batch of its own, since a retry
 * of its old batch may be waiting, and the two jobs would both send it.
 */
export async function retryAlone(
  context: Context,
  { userId, messageId, channel, attempts }: Omit<Batch, 'batch'> & { userId: string },
): Promise<void> {
  const delay = retryDelaysInSeconds[attempts - 1];
  if (delay === undefined) return;

  const { lastBatch } = await context.db
    .selectFrom('deliveries')
    .select((eb) => eb.fn.max('batch').as('lastBatch'))
    .where((eb) => eb.and({ messageId, channel }))
    .executeTakeFirstOrThrow();
  const batch = lastBatch + 1;

  await context.db
    .updateTable('deliveries')
    .set({ state: 'pending', batch })
    .where((eb) => eb.and({ userId, messageId, channel }))
    .execute();

  await queueBatches(context, [{ messageId, channel, batch, attempts }], delay);
}
