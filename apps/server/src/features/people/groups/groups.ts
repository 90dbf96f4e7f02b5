import {
  type Group,
  type GroupEdit,
  limits,
  type NewGroup,
  type StaffGroup,
} from '@parish/contract';
import { sql } from 'kysely';
import pg from 'pg';
import type { z } from 'zod';
import { inScope, type Scope } from '../../../auth/scope';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import type { MembershipStatus } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { approveRequests } from '../lists/request-answers';
import { joinedOrInvitedGroupIds } from './visibility';

const groupColumns = [
  'id',
  'parishId',
  'name',
  'description',
  'byApproval',
  'isPrivate',
  'archived',
] as const;

const staffGroupColumns = [
  ...groupColumns,
  'email',
  'version',
  countOf('member').as('memberCount'),
  countOf('requested').as('requestCount'),
] as const;

const byName = sql`lower(name), id`;

export async function listGroups(context: Context, parishId: string): Promise<Group[]> {
  await getParish(context, parishId);

  return context.db
    .selectFrom('groups')
    .select(groupColumns)
    .where('parishId', '=', parishId)
    .where('archived', '=', false)
    .where('isPrivate', '=', false)
    .orderBy(byName)
    .execute();
}

export function listPrivateGroups({ db }: Context, userId: string): Promise<Group[]> {
  return db
    .selectFrom('groups')
    .select(groupColumns)
    .where('id', 'in', joinedOrInvitedGroupIds(userId))
    .where('isPrivate', '=', true)
    .where('archived', '=', false)
    .orderBy(byName)
    .execute();
}

export function listStaffGroups(
  { db }: Context,
  parishId: string,
  scope: Scope,
): Promise<StaffGroup[]> {
  return db
    .selectFrom('groups')
    .select(staffGroupColumns)
    .where('parishId', '=', parishId)
    .where(inScope(scope, 'groups.id'))
    .orderBy('archived')
    .orderBy(byName)
    .execute();
}

export function createGroup(
  context: Context,
  author: Author,
  parishId: string,
  group: z.output<typeof NewGroup>,
): Promise<StaffGroup> {
  return changeParish(context, parishId, async ({ db }) => {
    const others = db.selectFrom('groups').where('parishId', '=', parishId);
    if ((await countRows(others)) >= limits.groupsPerParish) {
      throw new Refusal(
        'groups_full',
        `A parish can have ${limits.groupsPerParish} groups at most`,
      );
    }

    await recordActivity({ ...context, db }, author, {
      parishId,
      action: 'created the group',
      subject: group.name,
    });

    return db
      .insertInto('groups')
      .values({ ...group, parishId, byApproval: group.isPrivate === true || group.byApproval })
      .returning(staffGroupColumns)
      .executeTakeFirstOrThrow()
      .catch(refuseIfNameTaken);
  });
}

export function editGroup(
  context: Context,
  author: Author,
  groupId: string,
  { version, ...edit }: z.output<typeof GroupEdit>,
): Promise<StaffGroup> {
  return inTransaction(context, async (transaction) => {
    const { db } = transaction;

    const current = await db
      .selectFrom('groups')
      .select(['byApproval', 'isPrivate'])
      .where('id', '=', groupId)
      .executeTakeFirstOrThrow();
    const byApproval = (edit.isPrivate ?? current.isPrivate) || edit.byApproval;

    const saved = await db
      .updateTable('groups')
      .set((group) => ({ ...edit, byApproval, version: group('version', '+', 1) }))
      .where('id', '=', groupId)
      .where('version', '=', version)
      .returning('parishId')
      .executeTakeFirst()
      .catch(refuseIfNameTaken);
    if (!saved) throw new Refusal('edited_meanwhile', 'Someone else has just changed this group');

    const action = edit.archived ? 'archived the group' : 'changed the group';
    await recordActivity(transaction, author, { ...saved, action, subject: edit.name });

    if (current.byApproval && !byApproval) await admitThoseWaiting(transaction, groupId);

    return db
      .selectFrom('groups')
      .select(staffGroupColumns)
      .where('id', '=', groupId)
      .executeTakeFirstOrThrow();
  });
}

/** Someone whom staff removed needs their approval even in an open group. */
async function admitThoseWaiting(transaction: Context, groupId: string) {
  const { db } = transaction;

  const removed = db
    .selectFrom('groupChoices')
    .select('userId')
    .where((eb) => eb.and({ groupId, wasRemoved: true }));
  const waiting = await db
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ groupId, status: 'requested' }))
    .where('userId', 'not in', removed)
    .execute();

  const userIds = waiting.map(({ userId }) => userId);
  await approveRequests(transaction, groupId, userIds);
}

function refuseIfNameTaken(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'groups_live_name') {
    throw new Refusal('group_name_taken', 'This parish already has a group with this name');
  }

  throw error;
}

function countOf(status: MembershipStatus) {
  return sql<number>`(
    select count(*)::integer from memberships
    where group_id = groups.id and status = ${status} and copied_from is null
  )`;
}
