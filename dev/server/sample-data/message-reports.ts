import { randomUUID } from 'node:crypto';
import { minutesAgo } from '@parish/server/clock';
import type { Context } from '@parish/server/context';
import { sendMessage } from '@parish/server/features/messaging/messages/send-message';
import { noAuthor } from '@parish/stand-ins/server/no-author';

interface Pantry {
  id: string;
  parishId: string;
}

/** Gives the Food Pantry a message that missed two volunteers, and one that is held. */
export async function addSampleMessageReports(context: Context): Promise<void> {
  const { db, clock } = context;

  const pantry = await db
    .selectFrom('groups')
    .innerJoin('parishes', 'parishes.id', 'groups.parishId')
    .leftJoin('messages', 'messages.groupId', 'groups.id')
    .select(['groups.id', 'groups.parishId'])
    .where('parishes.name', '=', 'St. Mary of the Prairie')
    .where('groups.name', '=', 'Food Pantry')
    .where('groups.archived', '=', false)
    .where('messages.id', 'is', null)
    .executeTakeFirst();
  if (!pantry) return;

  await addPastMessage(context, pantry, 'failed', {
    title: 'New shelves arrive on Friday',
    body: 'We need four pairs of hands at ten to carry them in.',
  });

  const heldId = await addPastMessage(context, pantry, 'pending', {
    title: 'The truck is late today',
    body: 'Come at two instead of noon.',
  });
  await db
    .updateTable('messages')
    .set({ heldAt: clock.now(), holdCause: 'late' })
    .where('id', '=', heldId)
    .execute();
}

/** Its deliveries are written directly, so that nothing goes to the outbox. */
async function addPastMessage(
  context: Context,
  pantry: Pantry,
  stateOfFirstTwo: 'failed' | 'pending',
  words: { title: string; body: string },
) {
  const { db } = context;
  const sentAt = minutesAgo(context.clock, 90);
  const noSenders = { mailer: undefined, smsSender: undefined, pushSender: undefined };
  const inThePast = { ...context, ...noSenders, clock: { ...context.clock, now: () => sentAt } };
  const messageId = randomUUID();

  await sendMessage(inThePast, { ...noAuthor, scope: 'parish' }, pantry.parishId, {
    id: messageId,
    groupId: pantry.id,
    ...words,
  });

  const volunteers = await db
    .selectFrom('memberships')
    .innerJoin('contacts', 'contacts.userId', 'memberships.userId')
    .select('contacts.userId')
    .where('groupId', '=', pantry.id)
    .where('parishId', '=', pantry.parishId)
    .execute();

  for (const [index, { userId }] of volunteers.entries()) {
    const state = index < 2 ? stateOfFirstTwo : 'accepted';

    await db
      .insertInto('deliveries')
      .values({ userId, messageId, channel: 'email', batch: 0, state })
      .execute();
  }
  return messageId;
}
