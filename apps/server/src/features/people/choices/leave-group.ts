import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { changeAccount } from '../accounts/change-account';
import { storeGroupChoice } from './choose-channels';

/** Also withdraws a request to join. Staff cannot put back the person's email or their number. */
export function leaveGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    const copyIds = await listCopyHolderIds(transaction, [userId], groupId);
    for (const copyId of copyIds) await leaveGroup(transaction, copyId, groupId);

    const ended = await endMembership(transaction, userId, groupId);
    if (!ended) return;

    await storeGroupChoice(transaction, userId, groupId, { hasLeft: true });
    if (ended.copiedFrom) await leaveGroup(transaction, ended.copiedFrom, groupId);
  });
}

export function withdrawRequest(context: Context, userId: string, groupId: string): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    await refuseIfApproved(transaction, userId, groupId);
    await leaveGroup(transaction, userId, groupId);
  });
}

/** For whoever ends a request from a screen that may be old. Call it within `changeAccount`. */
export async function refuseIfApproved({ db }: Context, userId: string, groupId: string) {
  const membership = await db
    .selectFrom('memberships')
    .select('status')
    .where((eb) => eb.and({ userId, groupId }))
    .forUpdate()
    .executeTakeFirst();

  if (membership?.status === 'member') {
    throw new Refusal('already_approved', 'This request has already been approved');
  }
}

/**
 * Staff remove a member, who from then on needs their approval to join, or decline a request.
 * Resolves to the status that ended, if there was one.
 */
export function removeFromGroup(context: Context, userId: string, groupId: string) {
  return changeAccount(context, userId, async (transaction) => {
    const copyIds = await listCopyHolderIds(transaction, [userId], groupId);
    for (const copyId of copyIds) await removeFromGroup(transaction, copyId, groupId);

    const ended = await endMembership(transaction, userId, groupId);

    if (ended?.status === 'member') {
      await storeGroupChoice(transaction, userId, groupId, { wasRemoved: true });
    }
    return ended?.status;
  });
}

/** Does for many members what `removeFromGroup` does for one. Call it in a transaction. */
export async function removeMembersFromGroup(
  transaction: Context,
  userIds: string[],
  groupId: string,
): Promise<void> {
  const { db } = transaction;

  const everyone = [...userIds, ...(await listCopyHolderIds(transaction, userIds, groupId))];

  // These go one at a time, so that the end of each agreement to texts is logged.
  const withTexts = await db
    .selectFrom('groupChoices')
    .select('userId')
    .where((eb) => eb.and({ groupId, sms: true }))
    .where('userId', '=', anyOf(everyone))
    .execute();
  for (const { userId } of withTexts) await removeFromGroup(transaction, userId, groupId);

  await sql`
    with removed as (
      delete from memberships where group_id = ${groupId} and user_id = any(${everyone})
      returning user_id, group_id
    )
    insert into group_choices (user_id, group_id, was_removed)
    select user_id, group_id, true from removed
    on conflict (user_id, group_id) do update set was_removed = true
  `.execute(db);
}

/** The users of these people's mobile numbers, whose memberships are copies of theirs. */
async function listCopyHolderIds({ db }: Context, userIds: string[], groupId: string) {
  const copies = await db
    .selectFrom('memberships')
    .select('userId')
    .where('groupId', '=', groupId)
    .where('copiedFrom', '=', anyOf(userIds))
    .execute();

  return copies.map(({ userId }) => userId);
}

/** An agreement to the group's texts ends with the membership. */
async function endMembership({ db }: Context, userId: string, groupId: string) {
  await db
    .updateTable('groupChoices')
    .set({ sms: null })
    .where((eb) => eb.and({ userId, groupId, sms: true }))
    .execute();

  return db
    .deleteFrom('memberships')
    .where((eb) => eb.and({ userId, groupId }))
    .returning(['status', 'copiedFrom'])
    .executeTakeFirst();
}
