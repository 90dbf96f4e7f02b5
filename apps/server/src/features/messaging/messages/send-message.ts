import { channels, type NewMessage, type SentMessage } from '@parish/contract';
import { sql } from 'kysely';
import { checkScope, type Scope } from '../../../auth/scope';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { availableChannels } from '../channels/available-channels';
import { type Audience, checkAudience, selectAudience } from '../delivery/audience';
import { queueDeliveries } from '../delivery/queue-deliveries';
import { findSentMessage } from './sent-messages';

/** The message, its inbox rows, its deliveries and their jobs commit together or not at all. */
export async function sendMessage(
  context: Context,
  author: Author & { scope: Scope },
  parishId: string,
  { id, groupId = null, title, body }: NewMessage,
): Promise<SentMessage> {
  checkScope(author.scope, groupId);

  const earlier = await findSentMessage(context, author.scope, parishId, id);
  if (earlier) return earlier;

  await checkAudience(context, { parishId, groupId });

  await inTransaction(context, async (transaction) => {
    const message = await transaction.db
      .insertInto('messages')
      .values({
        id,
        sendingId: id,
        parishId,
        groupId,
        title,
        body,
        sentBy: author.userId,
        byLeader: author.scope !== 'parish',
        sentAt: context.clock.now(),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(['id', 'number', 'parishId', 'groupId'])
      .executeTakeFirst();
    if (!message) return;

    await distribute(transaction, message);
    await recordActivity(transaction, author, {
      parishId,
      action: 'sent the message',
      subject: title,
    });
  });

  const sent = await findSentMessage(context, author.scope, parishId, id);
  if (!sent) throw new Refusal('conflict', 'id is already in use');
  return sent;
}

// Inbox rows are written last, so that someone who joins meanwhile gets no push for a message that
// they lack.
async function distribute(context: Context, message: Audience & { id: string; number: number }) {
  const { db } = context;
  const available = availableChannels(context);

  for (const channel of channels) {
    if (available[channel]) await queueDeliveries(context, message, channel);
  }

  const rows = db
    .selectFrom(selectAudience(db, message).forKeyShare('users').as('audience'))
    .select(['userId', sql.val(message.id).as('id'), sql.val(message.number).as('number')]);

  await db
    .insertInto('inbox')
    .columns(['userId', 'messageId', 'messageNumber'])
    .expression(rows)
    .execute();
}
