import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { approveRequests } from './request-answers';

/**
 * Puts contacts of the group's parish into it, and approves any who had asked. Call it in a
 * transaction. Those who left the group themselves stay out, and their ids are returned. They
 * may then rejoin without approval.
 */
export async function addContactsToGroup(
  transaction: Context,
  groupId: string,
  contactIds: string[],
): Promise<{ leftIds: string[] }> {
  const { db } = transaction;

  const contacts = await db
    .selectFrom('contacts')
    .innerJoin('groups', 'groups.parishId', 'contacts.parishId')
    .leftJoin('groupChoices', (join) =>
      join.onRef('groupChoices.userId', '=', 'contacts.userId').on('groupId', '=', groupId),
    )
    .select(['contacts.id', 'contacts.userId', 'hasLeft'])
    .select(
      sql<string | null>`(select id from users where phone = contacts.phone)`.as('numberUserId'),
    )
    .where('groups.id', '=', groupId)
    .where('contacts.id', '=', anyOf(contactIds))
    .execute();

  const addable = contacts.filter(({ hasLeft }) => !hasLeft);
  const userIds = addable.map(({ userId }) => userId);
  const numberUserIds = addable.flatMap(({ numberUserId }) => numberUserId ?? []);

  await extendParishNoes(transaction, groupId, [...userIds, ...numberUserIds]);
  await approveRequests(transaction, groupId, userIds);
  await storeMemberships(transaction, groupId, userIds);
  await copyToMobileNumbers(transaction, groupId, userIds);

  const left = contacts.filter(({ hasLeft }) => hasLeft);
  await db
    .updateTable('groupChoices')
    .set({ isInvited: true })
    .where('groupId', '=', groupId)
    .where('userId', '=', anyOf(left.map(({ userId }) => userId)))
    .execute();

  return { leftIds: left.map(({ id }) => id) };
}

/**
 * Otherwise staff could mail someone who refused the parish's mail, by putting them in a group. It
 * passes over members for whom being added again starts nothing.
 */
async function extendParishNoes({ db }: Context, groupId: string, userIds: string[]) {
  await sql`
    insert into group_choices (user_id, group_id, push, email)
    select user_id, groups.id, nullif(push, true),
      case when has_left or not parish_choices.email then false end
    from parish_choices join groups using (parish_id)
    where groups.id = ${groupId} and user_id = any(${userIds})
      and (has_left or not parish_choices.email or not push)
      and user_id not in (
        select user_id from memberships
        where group_id = ${groupId} and (added_with_email or not added_by_staff)
      )
    on conflict (user_id, group_id) do update
    set push = coalesce(excluded.push, group_choices.push),
      email = coalesce(excluded.email, group_choices.email)
  `.execute(db);
}

async function storeMemberships({ db, clock }: Context, groupId: string, userIds: string[]) {
  const isListedByEmail = sql`groups.parish_id in (
    select parish_id from contacts where user_id = users.id and email is not null
  )`;

  await sql`
    insert into memberships (user_id, group_id, status, joined_at, added_by_staff, added_with_email)
    select users.id, groups.id, 'member', ${clock.now()}, true, ${isListedByEmail}
    from users, groups where users.id = any(${userIds}) and groups.id = ${groupId}
    on conflict (user_id, group_id) do update
    set status = 'member', copied_from = null, added_with_email = excluded.added_with_email
  `.execute(db);
}

async function copyToMobileNumbers({ db, clock }: Context, groupId: string, userIds: string[]) {
  await sql`
    insert into memberships (user_id, group_id, status, joined_at, added_by_staff, copied_from)
    select users.id, groups.id, 'member', ${clock.now()}, true, contacts.user_id
    from contacts join groups using (parish_id) join users using (phone)
    where groups.id = ${groupId} and contacts.user_id = any(${userIds})
      and users.id not in (select user_id from group_choices where group_id = ${groupId} and has_left)
    on conflict do nothing
  `.execute(db);
}

/** Ends the memberships that staff gave these people. Those that they chose themselves stay. */
export function takeOutOfGroups({ db }: Context, parishId: string, userIds: string[]) {
  return db
    .deleteFrom('memberships')
    .where('userId', '=', anyOf(userIds))
    .where('groupId', 'in', db.selectFrom('groups').select('id').where('parishId', '=', parishId))
    .where('addedByStaff', '=', true)
    .where('copiedFrom', 'is', null)
    .returning('groupId')
    .execute();
}
