import type { Context } from '../../context';
import { selectAudience, type Audience } from './audience';
import type { Recipient } from './notice';
import type { Batch } from './queue-deliveries';

const addressColumns = { push: 'devices.token', email: 'users.email', sms: 'users.phone' } as const;

/** Splits a batch into those who may be sent to at this moment, and those who no longer may. */
export async function loadRecipients({ db }: Context, audience: Audience, batch: Batch) {
  const { channel } = batch;

  const isReachable = db.selectFrom(selectAudience(db, audience).as('audience')).select(channel);

  const rows = await db
    .selectFrom('deliveries')
    .innerJoin('users', 'users.id', 'deliveries.userId')
    .leftJoin('devices', (join) =>
      join.onRef('devices.userId', '=', 'users.id').on('deliveries.channel', '=', 'push'),
    )
    .select((eb) => [
      'deliveries.userId',
      'users.language',
      eb.ref(addressColumns[channel]).as('to'),
      isReachable.where('audience.userId', '=', eb.ref('deliveries.userId')).as('isReachable'),
    ])
    .where((eb) => eb.and({ ...batch, state: 'pending' }))
    .execute();

  const recipients: Recipient[] = [];
  const optedOutIds: string[] = [];

  for (const row of rows) {
    if (row.isReachable && row.to) recipients.push({ ...row, to: row.to });
    else optedOutIds.push(row.userId);
  }
  return { recipients, optedOutIds };
}
