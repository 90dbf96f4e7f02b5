import { type Channels, type Group, limits, type Membership } from '@parish/contract';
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
    const group = await transaction.db
      .selectFrom('groups')
      .select(['id', 'archived', 'byApproval'])
      .where('id', '=', groupId)
      .where(isVisibleTo(userId))
      .forShare()
      .executeTakeFirst();
    if (!group) throw new Refusal('not_found', 'No group has this id');
    if (group.archived) throw new Refusal('group_archived', 'This group has been archived');

    const current = await findMembership(transaction, userId, groupId);
    if (!current) await beginMembership(transaction, userId, group);

    return setGroupChannels(transaction, userId, groupId, changes);
  });
}

/** It never joins, so a screen left open cannot bring back someone who is out of the group. */
export function setGroupChannels(
  context: Context,
  userId: string,
  groupId: string,
  changes: Partial<Channels>,
): Promise<Membership> {
  return changeAccount(context, userId, async (transaction) => {
    const membership = await findMembership(transaction, userId, groupId);
    if (!membership) throw new Refusal('not_in_group', 'You are not in this group');

    await chooseChannels(transaction, userId, membership, changes);

    return { ...membership, ...changes, joinedAt: membership.joinedAt.toISOString() };
  });
}

async function beginMembership(
  transaction: Context,
  userId: string,
  { id: groupId, byApproval }: Pick<Group, 'id' | 'byApproval'>,
) {
  const { db, clock } = transaction;
  await checkRoomForGroup(transaction, userId);

  const before = await db
    .selectFrom('groupChoices')
    .select(['wasRemoved', 'isInvited'])
    .where((eb) => eb.and({ userId, groupId }))
    .executeTakeFirst();
  const needsApproval = (byApproval || before?.wasRemoved) && !before?.isInvited;
  const status = needsApproval ? 'requested' : 'member';

  // A request keeps its name, in case the account's is cleared while it waits.
  const enteredName = needsApproval ? await requireName(transaction, userId) : null;

  await db
    .updateTable('groupChoices')
    .set({ hasLeft: false, isInvited: false })
    .where((eb) => eb.and({ userId, groupId }))
    .execute();
  await db
    .insertInto('memberships')
    .values({ userId, groupId, status, enteredName, joinedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function requireName({ db }: Context, userId: string): Promise<string> {
  const { displayName } = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!displayName) throw new Refusal('name_required', 'Give your name before you ask to join');

  return displayName;
}

/** Groups that staff gave do not count, or one parish could keep someone from joining any. */
async function checkRoomForGroup(context: Context, userId: string): Promise<void> {
  const memberships = await selectMemberships(context, userId)
    .where((eb) => eb.and({ archived: false, addedByStaff: false }))
    .execute();

  if (memberships.length >= limits.groupsPerAccount) {
    throw new Refusal('memberships_full', 'Leave a group to join another');
  }
}

function findMembership(context: Context, userId: string, groupId: string) {
  return selectMemberships(context, userId).where('groups.id', '=', groupId).executeTakeFirst();
}

function selectMemberships({ db }: Context, userId: string) {
  return selectGroupChannels(db)
    .innerJoin('parishes', 'parishes.id', 'groups.parishId')
    .select(['memberships.userId', 'memberships.groupId', 'groups.parishId', 'status', 'joinedAt'])
    .select(['groups.name as groupName', 'parishes.name as parishName'])
    .where('memberships.userId', '=', userId)
    .where(isVisibleTo(userId));
}
