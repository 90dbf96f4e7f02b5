import type { Context } from '../../../context';
import { changeAccount } from '../accounts/change-account';
import { storeGroupChoice } from './choose-channels';

/** Also withdraws a request to join. Staff cannot put the person back. */
export function leaveGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    const ended = await endMembership(transaction, userId, groupId);
    if (!ended) return;

    await storeGroupChoice(transaction, userId, groupId, { hasLeft: true });
    if (ended.copiedFrom) await leaveGroup(transaction, ended.copiedFrom, groupId);
  });
}

/**
 * Staff remove a member, who from then on needs their approval to join, or decline a request.
 * Resolves to the status that ended, if there was one.
 */
export function removeFromGroup(context: Context, userId: string, groupId: string) {
  return changeAccount(context, userId, async (transaction) => {
    const copies = await transaction.db
      .selectFrom('memberships')
      .select('userId')
      .where((eb) => eb.and({ groupId, copiedFrom: userId }))
      .execute();
    for (const copy of copies) await removeFromGroup(transaction, copy.userId, groupId);

    const ended = await endMembership(transaction, userId, groupId);

    if (ended?.status === 'member') {
      await storeGroupChoice(transaction, userId, groupId, { wasRemoved: true });
    }
    return ended?.status;
  });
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
