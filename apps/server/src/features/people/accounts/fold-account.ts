import { limits } from '@parish/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../../context';
import { moveRows } from '../../../db/move-rows';
import type { DB, Users } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { combinedChoices } from '../lists/noes';

/** Each table whose rows follow their user, with the columns that tell one user's rows apart. */
export const foldedTables: { [Table in keyof DB]?: (keyof DB[Table])[] } = {
  favorites: ['parishId'],
  starredPrayers: ['prayerId'],
  memberships: ['groupId'],
  grants: ['parishId'],
  groupLeaders: ['groupId'],
  formerStaff: ['parishId'],
  claims: ['parishId'],
  contacts: ['id'],
  parishChoices: ['parishId'],
  groupChoices: ['groupId'],
  inbox: ['messageId'],
  deliveries: ['messageId', 'channel'],
  pushTickets: ['id'],
  smsConsents: ['id'],
  stoppedNumbers: ['phone'],
  messageLinks: ['tokenHash'],
  joinForms: ['id'],
  foldedAccounts: ['formerId'],
};

/** Moves all that `other` has to the user, and deletes `other`, which signs its phones out. */
export async function foldAccount(
  transaction: Context,
  other: Selectable<Users>,
  userId: string,
): Promise<void> {
  const { db } = transaction;

  await placeFavoritesLast(transaction, other.id, userId);
  await matchCopies(transaction, other.id, userId);
  await combineWhatBothHave(transaction, other.id, userId);

  for (const [table, key] of Object.entries(foldedTables)) {
    await moveRows(db, { table, key, owner: 'userId', from: other.id, to: userId });

    // The remaining rows duplicate the user's. No foreign key deletes these, so they would count
    // twice.
    await sql`delete from ${sql.table(table)} where user_id = ${other.id}`.execute(db);
  }

  await db.updateTable('messages').set({ sentBy: userId }).where('sentBy', '=', other.id).execute();
  await db
    .updateTable('messageDrafts')
    .set({ savedBy: userId })
    .where('savedBy', '=', other.id)
    .execute();
  await db
    .updateTable('bulletins')
    .set({ scheduledBy: userId })
    .where('scheduledBy', '=', other.id)
    .execute();
  for (const column of ['authorId', 'personId'] as const) {
    await db.updateTable('activity').set(column, userId).where(column, '=', other.id).execute();
  }

  await db
    .updateTable('users')
    .set({
      displayName: sql`coalesce(display_name, ${other.displayName})`,
      isPublisher: sql`is_publisher or ${other.isPublisher}`,
      isFormerPublisher: sql`is_former_publisher or ${other.isFormerPublisher}`,
      declinedSmsOffer: sql`declined_sms_offer or ${other.declinedSmsOffer}`,
    })
    .where('id', '=', userId)
    .execute();

  await db.insertInto('foldedAccounts').values({ formerId: other.id, userId }).execute();
  await db.deleteFrom('users').where('id', '=', other.id).execute();
}

/** The id of the account into which this one was folded, or else the same id. */
export async function currentUserId({ db }: Context, userId: string): Promise<string> {
  const folded = await db
    .selectFrom('foldedAccounts')
    .select('userId')
    .where('formerId', '=', userId)
    .executeTakeFirst();

  return folded?.userId ?? userId;
}

async function placeFavoritesLast({ db }: Context, otherId: string, userId: string) {
  const favorites = await db
    .selectFrom('favorites')
    .select(['parishId', 'position'])
    .where('userId', 'in', [userId, otherId])
    .execute();

  if (new Set(favorites.map(({ parishId }) => parishId)).size > limits.favoriteParishes) {
    throw new Refusal(
      'favorites_full',
      'Together the accounts have over ten favorites. Remove some',
    );
  }

  const firstFree = Math.max(0, ...favorites.map(({ position }) => position + 1));
  await db
    .updateTable('favorites')
    .set((favorite) => ({ position: favorite('position', '+', firstFree) }))
    .where('userId', '=', otherId)
    .execute();
}

/** Two accounts that got one message through different audiences have the same message. */
async function matchCopies({ db }: Context, otherId: string, userId: string) {
  await sql`
    update inbox theirs set message_id = mine.message_id
    from inbox mine
    join messages my_copy on my_copy.id = mine.message_id
    join messages their_copy on their_copy.sending_id = my_copy.sending_id
    where mine.user_id = ${userId} and theirs.user_id = ${otherId}
      and theirs.message_id = their_copy.id
  `.execute(db);

  await sql`
    update deliveries theirs set message_id = mine.message_id
    from deliveries mine
    join messages my_copy on my_copy.id = mine.message_id
    join messages their_copy on their_copy.sending_id = my_copy.sending_id
    where mine.user_id = ${userId} and theirs.user_id = ${otherId}
      and theirs.message_id = their_copy.id and theirs.channel = mine.channel
  `.execute(db);
}

/**
 * Where both accounts have a row for the same thing, the user's is kept. From the other it takes
 * a no, a choice that it had not made, an approval, the higher role and a read mark. A pending claim
 * replaces one that was decided.
 */
async function combineWhatBothHave({ db }: Context, otherId: string, userId: string) {
  const both = sql`mine.user_id = ${userId} and theirs.user_id = ${otherId}`;

  await sql`
    update parish_choices mine
    set ${combinedChoices}, mark = coalesce(mine.mark, theirs.mark),
      marked_email = coalesce(mine.marked_email, theirs.marked_email)
    from parish_choices theirs
    where ${both} and theirs.parish_id = mine.parish_id
  `.execute(db);

  await sql`
    update group_choices mine
    set ${combinedChoices}, was_removed = mine.was_removed or theirs.was_removed
    from group_choices theirs
    where ${both} and theirs.group_id = mine.group_id
  `.execute(db);

  await sql`
    update memberships mine
    set status = case when theirs.status = 'member' then 'member' else mine.status end,
      added_with_email = mine.added_with_email or theirs.added_with_email,
      copied_from = null
    from memberships theirs
    where ${both} and theirs.group_id = mine.group_id
  `.execute(db);

  await sql`
    update grants mine
    set role = case when theirs.role = 'admin' then 'admin' else mine.role end,
      was_used = mine.was_used or theirs.was_used
    from grants theirs
    where ${both} and theirs.parish_id = mine.parish_id
  `.execute(db);

  await sql`
    update group_leaders mine set was_used = mine.was_used or theirs.was_used
    from group_leaders theirs
    where ${both} and theirs.group_id = mine.group_id
  `.execute(db);

  await sql`
    delete from claims mine using claims theirs
    where ${both} and theirs.parish_id = mine.parish_id
      and theirs.status = 'waiting' and mine.status <> 'waiting'
  `.execute(db);

  await sql`
    update inbox mine
    set read_at = coalesce(mine.read_at, theirs.read_at),
      has_app = mine.has_app or theirs.has_app,
      is_backfilled = mine.is_backfilled and theirs.is_backfilled
    from inbox theirs
    where ${both} and theirs.message_id = mine.message_id
  `.execute(db);
}
