import type { NotNull } from 'kysely';
import type { Context } from '../../../context';
import { currentUserId } from '../../people/accounts/fold-account';
import { selectMessages } from '../delivery/select-messages';
import { isGenuine, type Link } from '../delivery/unsubscribe-links';

/** Finds nothing for a link that was altered, or whose account is deleted or has another email. */
export async function findSubscription(context: Context, link: Link) {
  const userId = await currentUserId(context, link.userId);

  const found = await selectMessages(context.db)
    .innerJoin('users', (join) => join.on('users.id', '=', userId))
    .select(['users.id as userId', 'users.language', 'users.email', 'emailChanged'])
    .where('messages.id', '=', link.messageId)
    .where('users.email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirst();

  return found && isGenuine(context.settings, link, found) ? found : undefined;
}
