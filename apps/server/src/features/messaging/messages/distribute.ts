import { type Audience, channels } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import type { MessageKind } from '../../../db/tables';
import { availableChannels } from '../channels/available-channels';
import { selectAudience } from '../delivery/audience';
import { queueDeliveries } from '../delivery/queue-deliveries';

type StoredMessage = Audience & { id: string; number: number; kind: MessageKind };

/**
 * Gives everyone in the audiences of one sending a copy on each of their channels, and an inbox row.
 * `outOfTexts` holds the ids of the parishes whose texts must not go.
 */
export async function distribute(
  transaction: Context,
  messages: StoredMessage[],
  outOfTexts: Set<string>,
): Promise<void> {
  const available = availableChannels(transaction);
  const ids = messages.map(({ id }) => id);
  const withTexts = messages.filter(({ parishId }) => !outOfTexts.has(parishId));
  const withoutTexts = messages.filter(({ parishId }) => outOfTexts.has(parishId));

  for (const channel of channels) {
    if (!available[channel]) continue;

    // A person's copy comes from the first audience that has them.
    const inOrder = channel === 'sms' ? [...withTexts, ...withoutTexts] : messages;
    for (const message of inOrder) await queueDeliveries(transaction, message, channel, ids);
  }
  for (const { id } of withoutTexts) await withholdTexts(transaction, id);

  // Last, so that someone who joins meanwhile gets no push for a message that they lack.
  for (const message of messages) {
    const otherIds = ids.filter((id) => id !== message.id);
    await fillInboxes(transaction, message, otherIds);
  }
}

/** They are stored as failed, so that the report names whom they missed. */
async function withholdTexts({ db }: Context, messageId: string) {
  await db
    .updateTable('deliveries')
    .set({ state: 'failed', failure: 'over_allowance', dueAt: null })
    .where((eb) => eb.and({ messageId, channel: 'sms' }))
    .execute();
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

  // An account alone does not count, or the report would tell which contacts have one.
  const hasApp = sql<boolean>`exists (
    select from favorites where user_id = readers.user_id and parish_id = ${message.parishId}
  ) or exists (
    select from memberships join users on users.id = user_id
    where user_id = readers.user_id and group_id = ${message.groupId}
      and has_signed_in and not added_by_staff
  )`;
  const rows = db
    .selectFrom(readers.as('readers'))
    .select(['userId', sql.val(message.id).as('id'), sql.val(message.number).as('number')])
    .select(hasApp.as('hasApp'));

  await db
    .insertInto('inbox')
    .columns(['userId', 'messageId', 'messageNumber', 'hasApp'])
    .expression(rows)
    .execute();
}
