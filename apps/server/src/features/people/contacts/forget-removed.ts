import { sql } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';

/** For this long, the unsubscribe link in their last mail works, also against later imports. */
const daysAfterLastMessage = 60;

const holdsNo = sql`(has_left or not email)`;

/** Erases the address of someone who never signed in, and whom no parish lists any longer. */
export function forgetRemovedContacts(context: Context): Promise<void> {
  const longAgo = minutesAgo(context.clock, daysAfterLastMessage * 24 * 60);
  const isUnneeded = sql<boolean>`
    not has_signed_in and not is_publisher and email_dead_at is null
    and not exists (select from contacts where user_id = users.id)
    and not exists (select from contacts where phone = users.phone)
    and not exists (select from memberships where user_id = users.id)
    and not exists (select from parish_choices where user_id = users.id and ${holdsNo})
    and not exists (select from group_choices where user_id = users.id and (${holdsNo} or was_removed))
    and not exists (select from stopped_numbers where user_id = users.id)
    and not exists (select from grants where user_id = users.id)
    and not exists (select from group_leaders where user_id = users.id)
    and not exists (select from activity where person_id = users.id)
    and not exists (
      select from deliveries join messages on messages.id = message_id
      where user_id = users.id and sent_at > ${longAgo}
    )`;

  return inTransaction(context, async ({ db }) => {
    const locked = await db
      .selectFrom('users')
      .select('id')
      .where(isUnneeded)
      .forUpdate()
      .skipLocked()
      .execute();

    // An import may have listed one of them just before the lock was taken.
    await db
      .deleteFrom('users')
      .where('id', '=', anyOf(locked.map(({ id }) => id)))
      .where(isUnneeded)
      .execute();
  });
}
