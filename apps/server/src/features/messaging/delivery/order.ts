// On each channel, a person gets a parish's messages in the order in which they were sent.
// A bulletin waits for earlier messages, but nothing waits for a bulletin.
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import type { Channel } from '../../../db/tables';

// A message to several parishes counts as each one's, whichever of them a person's copy is under.
const sharesAParish = sql<boolean>`exists (
  select from messages as ours join messages as theirs using (parish_id)
  where ours.sending_id = messages.sending_id and theirs.sending_id = other_message.sending_id
)`;

/** For a query of `deliveries` and their `messages`. Nothing waits behind a held message. */
export const followsUnsentMessage = sql<boolean>`exists (
  select from deliveries as other
  join messages as other_message on other_message.id = other.message_id
  where other.user_id = deliveries.user_id
    and other.channel = deliveries.channel
    and other.state = 'pending'
    and other_message.kind = 'message'
    and other_message.number < messages.number
    and (other_message.held_at is null or other.claimed_by is not null)
    and (other_message.parish_id = messages.parish_id or ${sharesAParish})
)`;

/** Those of these people to whom a later message has gone, while this one was out of the line. */
export async function findOvertaken(
  { db }: Context,
  { messageId, channel }: { messageId: string; channel: Channel },
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];

  const rows = await db
    .selectFrom('deliveries as other')
    .innerJoin('messages as otherMessage', 'otherMessage.id', 'other.messageId')
    .innerJoin('messages', (join) => join.on('messages.id', '=', messageId))
    .select('other.userId')
    .distinct()
    .where('other.userId', '=', anyOf(userIds))
    .where('other.channel', '=', channel)
    .where((eb) =>
      eb('other.state', 'in', ['accepted', 'delivered']).or('other.claimedBy', 'is not', null),
    )
    .whereRef('otherMessage.number', '>', 'messages.number')
    .where('otherMessage.kind', '=', 'message')
    .where('messages.kind', '=', 'message')
    .where(sharesAParish)
    .$narrowType<{ userId: string }>()
    .execute();

  return rows.map(({ userId }) => userId);
}
