import type { Channel, Channels } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { isVisibleTo, joinedOrInvitedGroupIds } from '../../people/groups/visibility';
import { selectGroupChannels } from '../../people/lists/channels';
import { selectParishList } from '../../people/lists/select-lists';
import type { LinkHolder } from './link-holder';

/** The whole parish's messages, or one group's. */
export interface List {
  groupId: string | null;
  groupName: string | null;
  isWaiting: boolean;
  /** The channels that have a box on the page. */
  offered: Channel[];
  channels: Channels;
}

export type Choices = Awaited<ReturnType<typeof loadChoices>>;

export async function loadChoices(context: Context, holder: LinkHolder) {
  const parish = await loadParishList(context, holder);
  const groups = await loadGroupLists(context, holder);

  return {
    lists: parish ? [parish, ...groups] : groups,
    openGroups: await loadOpenGroups(context, holder),
  };
}

async function loadParishList({ db }: Context, holder: LinkHolder): Promise<List | undefined> {
  const row = await db
    .selectFrom(selectParishList(db, holder.parishId).as('listed'))
    .select(['isMember', 'push', 'email', 'sms'])
    .where('userId', '=', holder.userId)
    .executeTakeFirst();
  if (!row) return undefined;

  const { isMember, ...channels } = row;
  const offered = offeredChannels(holder, channels).filter(
    (channel) => channel !== 'push' || isMember,
  );

  return { groupId: null, groupName: null, isWaiting: false, offered, channels };
}

async function loadGroupLists({ db }: Context, holder: LinkHolder): Promise<List[]> {
  const rows = await selectGroupChannels(db)
    .select(['groups.id as groupId', 'groups.name as groupName', 'status'])
    .where('memberships.userId', '=', holder.userId)
    .where('groups.parishId', '=', holder.parishId)
    .where('archived', '=', false)
    .where(isVisibleTo(holder.userId))
    .orderBy(sql`lower(groups.name)`)
    .execute();

  return rows.map(({ groupId, groupName, status, ...channels }) => ({
    groupId,
    groupName,
    isWaiting: status === 'requested',
    offered: offeredChannels(holder, channels),
    channels,
  }));
}

/** A group is not open to someone whom staff removed from it. Any is open to one invited back. */
function loadOpenGroups({ db }: Context, { userId, parishId }: LinkHolder) {
  const joined = db.selectFrom('memberships').select('groupId').where('userId', '=', userId);
  const removedFrom = db
    .selectFrom('groupChoices')
    .select('groupId')
    .where((eb) => eb.and({ userId, wasRemoved: true }));

  return db
    .selectFrom('groups')
    .select(['id', 'name', 'description'])
    .where((eb) => eb.and({ parishId, archived: false }))
    .where((eb) => eb('byApproval', '=', false).or('id', 'in', joinedOrInvitedGroupIds(userId)))
    .where('id', 'not in', joined.union(removedFrom))
    .orderBy(sql`lower(name)`)
    .execute();
}

/** Mail gets forwarded, and only the person can agree to texts. So a mailed link can only end them. */
function offeredChannels(holder: LinkHolder, current: Channels): Channel[] {
  const { email, phone, hasDevice, wasMailed } = holder;
  const channels: Channel[] = [];

  if (email) channels.push('email');
  if (phone && (current.sms || !wasMailed)) channels.push('sms');
  if (hasDevice) channels.push('push');

  return channels;
}
