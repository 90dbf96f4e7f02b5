import type { Context } from '../../../context';
import { currentUserId } from '../../people/accounts/fold-account';
import { optIn, optOut } from '../../people/contacts/opt-outs';
import type { Audience } from '../delivery/audience';
import { selectMessages } from '../delivery/select-messages';
import { isGenuine, type Link } from '../delivery/unsubscribe-links';

/** Finds nothing for a link that was altered, or whose account is deleted or has another email. */
export async function findSubscription(context: Context, link: Link) {
  const userId = await currentUserId(context, link.userId);

  const found = await selectMessages(context.db)
    .innerJoin('users', (join) => join.on('users.id', '=', userId))
    .select(['users.id as userId', 'users.language', 'users.email', 'emailChanged'])
    .where('messages.id', '=', link.messageId)
    .executeTakeFirst();

  return found && isGenuine(context.settings, link, found) ? found : undefined;
}

/** Sets the same Email switch that the app shows for that parish or group. */
export async function setEmail(
  context: Context,
  { userId, parishId, groupId }: Audience & { userId: string },
  email: boolean,
): Promise<void> {
  const { db } = context;

  if (groupId !== null) {
    await db
      .updateTable('memberships')
      .set({ email })
      .where((eb) => eb.and({ userId, groupId }))
      .execute();
    return;
  }

  const favorite = await db
    .updateTable('favorites')
    .set({ email })
    .where((eb) => eb.and({ userId, parishId }))
    .returning('userId')
    .executeTakeFirst();

  // A contact has no such switch.
  if (email) await optIn(context, { userId, parishId });
  else if (!favorite) await optOut(context, { userId, parishId }, 'unsubscribed');
}
