import type { Audience, Channel } from '@parish/contract';
import { sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import type { MessageKind } from '../../../db/tables';
import { queues } from '../../../jobs';
import { selectAudience } from './audience';

export const batchSize = 10;

/** Past any message's last batch, so that a bulletin is behind every message in the line. */
const firstBatchOfBulletin = 1_000_000;

/** At most this many deliveries can be sent twice after a worker's crash. */
const maxInFlight = 50;

export const turnsPerWorker = maxInFlight / batchSize;

/** One fewer for each channel, so that a provider that hangs leaves room for the others. */
export const turnsPerChannel = turnsPerWorker - 1;

/** A job: send what is due on this channel, for a moment. */
export interface Turn {
  channel: Channel;
}

/**
 * Call it in the transaction that stores the message. The audience never leaves PostgreSQL.
 * Whoever has a copy from another audience of the same sending is left out.
 */
export async function queueDeliveries(
  context: Context,
  message: Audience & { id: string; kind: MessageKind },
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

  const firstBatch = message.kind === 'message' ? 0 : firstBatchOfBulletin;
  const rows = db
    .selectFrom(recipients.as('recipients'))
    .select([
      'userId',
      sql.val(message.id).as('messageId'),
      sql.val(channel).as('channel'),
      sql.val(context.clock.now()).as('dueAt'),
      sql`${firstBatch} + (row_number() over () - 1) / ${batchSize}`.as('batch'),
    ]);

  const { numInsertedOrUpdatedRows } = await db
    .insertInto('deliveries')
    .columns(['userId', 'messageId', 'channel', 'dueAt', 'batch'])
    .expression(rows)
    .executeTakeFirstOrThrow();

  await queueTurnsFor(context, channel, Number(numInsertedOrUpdatedRows));
}

export function queueTurnsFor(context: Context, channel: Channel, deliveryCount: number) {
  return queueTurns(
    context,
    channel,
    Math.min(Math.ceil(deliveryCount / batchSize), turnsPerChannel),
  );
}

export async function queueTurns({ db, jobs }: Context, channel: Channel, count: number) {
  if (count === 0) return;

  const data: Turn = { channel };
  // On this kind of queue, a key limits nothing. It serves to find the channel's turns.
  const turn = { data, singletonKey: channel, group: { id: channel } };
  const turns = Array.from({ length: count }, () => turn);

  await jobs.insert(queues.deliveries, turns, { db: fromKysely(db) });
}
