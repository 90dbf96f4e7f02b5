import { channels } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { availableChannels } from '../channels/available-channels';
import { type Audience, selectAudience } from '../delivery/audience';
import { queueDeliveries } from '../delivery/queue-deliveries';

type StoredMessage = Audience & { id: string; number: number };

/** Gives everyone in the audiences of one sending a copy on each of their channels, and an inbox row. */
export async function distribute(transaction: Context, messages: StoredMessage[]): Promise<void> {
  const available = availableChannels(transaction);
  const ids = messages.map(({ id }) => id);

  for (const message of messages) {
    for (const channel of channels) {
      if (available[channel]) await queueDeliveries(transaction, message, channel, ids);
    }
  }

  // Last, so that someone who joins meanwhile gets no push for a message that they lack.
  for (const message of messages) {
    const otherIds = ids.filter((id) => id !== message.id);
    await fillInboxes(transaction, message, otherIds);
  }
}

/** A push names the message that it opens, so whoever gets one has that message in their inbox. */
async function fillInboxes({ db }: Context, message: StoredMessage, otherIds: string[]) {
  const haveAnother = db
    .selectFrom('inbox')
    .select('userId')
    .where('messageId', '=', anyOf(otherIds))
    .$narrowType<{ userId: string }>();
  const arePushedAnother = db
    .selectFrom('deliveries')
    .select('userId')
    .where('messageId', '=', anyOf(otherIds))
    .where('channel', '=', 'push')
    .$narrowType<{ userId: string }>();

  const readers = db
    .selectFrom(selectAudience(db, message).forKeyShare('users').as('audience'))
    .select('userId')
    .except([haveAnother, arePushedAnother]);
  const rows = db
    .selectFrom(readers.as('readers'))
    .select(['userId', sql.val(message.id).as('id'), sql.val(message.number).as('number')]);

  await db
    .insertInto('inbox')
    .columns(['userId', 'messageId', 'messageNumber'])
    .expression(rows)
    .execute();
}
