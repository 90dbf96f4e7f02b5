import type { Audience } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import type { DeliveryFailure } from '../../../db/tables';
import { findWithdrawn } from '../../people/lists/withdrawn-addresses';
import { selectAudience } from './audience';
import type { Batch } from './claims';
import type { Recipient } from './notice';

const address = sql<string | null>`case deliveries.channel
  when 'push' then devices.token when 'email' then users.email when 'sms' then users.phone end`;

const isChannelOn = sql<boolean>`case deliveries.channel
  when 'push' then audience.push when 'email' then audience.email when 'sms' then audience.sms end`;

/**
 * Splits a batch into those who may be sent to at this moment, those who no longer may, and those
 * whom staff listed under a withdrawn address.
 */
export async function loadRecipients(context: Context, audience: Audience, batch: Batch) {
  const rows = await selectClaimed(context.db, audience, batch).execute();

  const unasked = rows.filter(({ askedForEmail }) => batch.channel === 'email' && !askedForEmail);
  const withdrawn = await findWithdrawn(
    context,
    unasked.flatMap(({ to }) => to ?? []),
  );

  const recipients: Recipient[] = [];
  const unreachable = new Map<string, DeliveryFailure>();
  const suppressedIds: string[] = [];

  for (const { userId, language, to, isReachable, emailDeadAt } of rows) {
    if (batch.channel === 'email' && emailDeadAt) unreachable.set(userId, 'dead_address');
    else if (!isReachable || !to) unreachable.set(userId, 'said_no');
    else if (withdrawn.has(to)) suppressedIds.push(userId);
    else recipients.push({ userId, language, to });
  }
  return { recipients, unreachable, suppressedIds };
}

function selectClaimed(
  db: Database,
  { parishId, groupId }: Audience,
  { jobId, messageId, channel, number }: Batch,
) {
  const audience = selectAudience(db, { parishId, groupId });

  // The limit makes PostgreSQL look up each of the batch, rather than build the whole audience.
  const person = db
    .selectFrom(audience.as('audience'))
    .select([isChannelOn.as('isReachable'), 'askedForEmail'])
    .where('audience.userId', '=', sql.ref<string>('deliveries.userId'))
    .limit(1);

  return db
    .selectFrom('deliveries')
    .innerJoin('users', 'users.id', 'deliveries.userId')
    .leftJoin('devices', (join) =>
      join.onRef('devices.userId', '=', 'users.id').on('deliveries.channel', '=', 'push'),
    )
    .leftJoinLateral(person.as('person'), (join) => join.onTrue())
    .select(['users.id as userId', 'users.language', address.as('to')])
    .select(['isReachable', 'askedForEmail', 'users.emailDeadAt'])
    .where('messageId', '=', messageId)
    .where('channel', '=', channel)
    .where('batch', '=', number)
    .where('claimedBy', '=', jobId);
}
