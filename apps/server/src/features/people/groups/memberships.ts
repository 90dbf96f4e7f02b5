import { type Channels, limits, type Membership } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { changeAccount } from '../accounts/change-account';
import { chooseChannels } from '../choices/choose-channels';
import { selectGroupChannels } from '../lists/channels';
import { isVisibleTo } from './visibility';

/** An archived group keeps its members, unlisted, for the day when it is brought back. */
export async function listMemberships(context: Context, userId: string): Promise<Membership[]> {
  const rows = await selectMemberships(context, userId)
    .where('archived', '=', false)
    .where(isVisibleTo(userId))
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
  return changeAccount(context, userId, async (transaction) => {
    const { db, clock } = transaction;

    const group = await db
      .selectFrom('groups')
      .select(['parishId', 'archived', 'byApproval'])
      .where('id', '=', groupId)
      .where(isVisibleTo(userId))
      .forShare()
      .executeTakeFirst();
    if (!group) throw new Refusal('not_found', 'No group has this id');
    if (group.archived) throw new Refusal('group_archived', 'This group has been archived');

    const membership = selectMemberships(transaction, userId).where(
      'memberships.groupId',
      '=',
      groupId,
    );
    const current = await membership.executeTakeFirst();
    if (!current) await checkRoomForGroup(transaction, userId);

    const before = await db
      .selectFrom('groupChoices')
      .select(['wasRemoved', 'isInvited'])
      .where((eb) => eb.and({ userId, groupId }))
      .executeTakeFirst();
    const needsApproval = (group.byApproval || before?.wasRemoved) && !before?.isInvited;
    const status = needsApproval ? 'requested' : 'member';

    await db
      .updateTable('groupChoices')
      .set({ hasLeft: false, isInvited: false })
      .where((eb) => eb.and({ userId, groupId }))
      .execute();
    await db
      .insertInto('memberships')
      .values({ userId, groupId, status, joinedAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await chooseChannels(transaction, userId, { parishId: group.parishId, groupId }, changes);

    const saved = await membership.executeTakeFirstOrThrow();
    return { ...saved, joinedAt: saved.joinedAt.toISOString() };
  });
}

async function checkRoomForGroup(context: Context, userId: string): Promise<void> {
  const memberships = await listMemberships(context, userId);

  if (memberships.length >= limits.groupsPerAccount) {
    throw new Refusal('memberships_full', 'Leave a group to join another');
  }
}

function selectMemberships({ db }: Context, userId: string) {
  return selectGroupChannels(db)
    .innerJoin('parishes', 'parishes.id', 'groups.parishId')
    .select(['memberships.userId', 'memberships.groupId', 'groups.parishId', 'status', 'joinedAt'])
    .select(['groups.name as groupName', 'parishes.name as parishName'])
    .where('memberships.userId', '=', userId);
}
