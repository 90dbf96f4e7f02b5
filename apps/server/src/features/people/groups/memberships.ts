import { type Channels, groupDefaultChannels, limits, type Membership } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { changeAccount, changeChannels } from '../accounts/change-account';

/** An archived group keeps its members, unlisted, for the day when it is brought back. */
export async function listMemberships(context: Context, userId: string): Promise<Membership[]> {
  const rows = await selectMemberships(context, userId)
    .where('archived', '=', false)
    .orderBy('parishes.name')
    .orderBy('groups.name')
    .execute();

  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

/** Joins the group or asks to. For someone who already has, it changes only the channels. */
export function setMembership(
  context: Context,
  userId: string,
  groupId: string,
  changes: Partial<Channels>,
): Promise<Membership> {
  return changeAccount(context, userId, async (transaction, account) => {
    const { db, clock } = transaction;

    const group = await db
      .selectFrom('groups')
      .select(['archived', 'byApproval'])
      .where('id', '=', groupId)
      .forShare()
      .executeTakeFirst();
    if (!group) throw new Refusal('not_found', 'No group has this id');
    if (group.archived) throw new Refusal('group_archived', 'This group has been archived');

    const membership = selectMemberships(transaction, userId).where('groupId', '=', groupId);
    const current = await membership.executeTakeFirst();
    if (!current) await checkRoomForGroup(transaction, userId);

    const channels = changeChannels(account, current ?? groupDefaultChannels, changes);
    const status = group.byApproval ? 'requested' : 'member';

    await db
      .insertInto('memberships')
      .values({ userId, groupId, status, joinedAt: clock.now(), ...channels })
      .onConflict((conflict) => conflict.columns(['userId', 'groupId']).doUpdateSet(channels))
      .execute();

    const saved = await membership.executeTakeFirstOrThrow();
    return { ...saved, joinedAt: saved.joinedAt.toISOString() };
  });
}

/** Also withdraws or declines a request to join. Resolves to whether there was either. */
export function endMembership(context: Context, userId: string, groupId: string): Promise<boolean> {
  return changeAccount(context, userId, async ({ db }) => {
    const { numDeletedRows } = await db
      .deleteFrom('memberships')
      .where('userId', '=', userId)
      .where('groupId', '=', groupId)
      .executeTakeFirstOrThrow();

    return numDeletedRows > 0;
  });
}

async function checkRoomForGroup(context: Context, userId: string): Promise<void> {
  const memberships = await listMemberships(context, userId);

  if (memberships.length >= limits.groupsPerAccount) {
    throw new Refusal('memberships_full', 'Leave a group to join another');
  }
}

function selectMemberships({ db }: Context, userId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'groupId')
    .innerJoin('parishes', 'parishes.id', 'parishId')
    .select(['userId', 'groupId', 'parishId', 'status', 'joinedAt', 'push', 'email', 'sms'])
    .select(['groups.name as groupName', 'parishes.name as parishName'])
    .where('userId', '=', userId);
}
