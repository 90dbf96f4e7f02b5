import type { Channel } from '@parish/contract';
import { sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { queues } from '../../../jobs';
import { selectAudience, type Audience } from './audience';

export const batchSize = 10;

const jobsPerStatement = 250;

/** A job: those deliveries of one batch that are still pending after so many attempts. */
export interface Batch {
  messageId: string;
  channel: Channel;
  batch: number;
  attempts: number;
}

/**
 * Call it in the transaction that stores the message. The audience never leaves PostgreSQL.
 * Whoever has a copy from another audience of the same sending is left out.
 */
export async function queueDeliveries(
  context: Context,
  message: Audience & { id: string },
  channel: Channel,
  idsInSending: string[] = [],
): Promise<void> {
  const { db } = context;

  // The lock skips an account that is being deleted, which would break the foreign key.
  const audience = selectAudience(db, message).forKeyShare('users');
  const haveCopy = db
    .selectFrom('deliveries')
    .select('userId')
    .where('messageId', '=', anyOf(idsInSending))
    .where('channel', '=', channel)
    .$narrowType<{ userId: string }>();
  const recipients = db
    .selectFrom(audience.as('audience'))
    .select('userId')
    .where(channel, '=', true)
    .except(haveCopy);

  const rows = db
    .selectFrom(recipients.as('recipients'))
    .select([
      'userId',
      sql.val(message.id).as('messageId'),
      sql.val(channel).as('channel'),
      sql`(row_number() over () - 1) / ${batchSize}`.as('batch'),
    ]);

  const { numInsertedOrUpdatedRows } = await db
    .insertInto('deliveries')
    .columns(['userId', 'messageId', 'channel', 'batch'])
    .expression(rows)
    .executeTakeFirstOrThrow();

  const batchCount = Math.ceil(Number(numInsertedOrUpdatedRows) / batchSize);
  const batchAt = (batch: number) => ({ messageId: message.id, channel, batch, attempts: 0 });

  for (let first = 0; first < batchCount; first += jobsPerStatement) {
    const length = Math.min(jobsPerStatement, batchCount - first);
    const batches = Array.from({ length }, (_, index) => batchAt(first + index));
    await queueBatches(context, batches);
  }
}

export async function queueBatches(
  { db, jobs }: Context,
  batches: Batch[],
  delaySeconds = 0,
): Promise<void> {
  const newJobs = batches.map((data) => ({
    data,
    startAfter: delaySeconds,
    // Every message's first batch goes before any message's second, so that a small parish
    // never waits for the end of a large one's broadcast.
    priority: -data.batch,
    group: { id: data.channel },
  }));

  await jobs.insert(queues.deliveries, newJobs, { db: fromKysely(db) });
}
