import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { selectAudience, type Audience } from './audience';
import type { Recipient } from './notice';
import type { Batch } from './queue-deliveries';

const address = sql<string | null>`case deliveries.channel
  when 'push' then devices.token when 'email' then users.email when 'sms' then users.phone end`;

const isChannelOn = sql<boolean>`case deliveries.channel
  when 'push' then audience.push when 'email' then audience.email when 'sms' then audience.sms end`;

/** Splits a batch into those who may be sent to at this moment, and those who no longer may. */
export async function loadRecipients({ db }: Context, audience: Audience, batch: Batch) {
  const rows = await selectPending(db, audience, batch).execute();

  const recipients: Recipient[] = [];
  const optedOutIds: string[] = [];

  for (const { userId, language, to, isReachable } of rows) {
    if (isReachable && to) recipients.push({ userId, language, to });
    else optedOutIds.push(userId);
  }
  return { recipients, optedOutIds };
}

function selectPending(
  db: Database,
  { parishId, groupId }: Audience,
  { messageId, channel, batch, attempts }: Batch,
) {
  const audience = selectAudience(db, { parishId, groupId });
  const isReachable = db.selectFrom(audience.as('audience')).select(isChannelOn.as('isOn'));

  return db
    .selectFrom('deliveries')
    .innerJoin('users', 'users.id', 'deliveries.userId')
    .leftJoin('devices', (join) =>
      join.onRef('devices.userId', '=', 'users.id').on('deliveries.channel', '=', 'push'),
    )
    .select((eb) => [
      'users.id as userId',
      'users.language',
      address.as('to'),
      isReachable.where('audience.userId', '=', eb.ref('deliveries.userId')).as('isReachable'),
    ])
    .where('messageId', '=', messageId)
    .where('channel', '=', channel)
    .where('batch', '=', batch)
    .where('attempts', '=', attempts)
    .where('state', '=', 'pending');
}
