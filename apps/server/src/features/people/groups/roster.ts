import type { PageQuery } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { removeFromGroup } from '../choices/leave-group';

const pageSize = 100;

/** Those who wait for approval come first. The cursor counts the people on earlier pages. */
export async function listGroupMembers({ db }: Context, groupId: string, { cursor }: PageQuery) {
  const offset = Number(cursor ?? 0);

  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'status', 'joinedAt'])
    .where('groupId', '=', groupId)
    .where('copiedFrom', 'is', null)
    .orderBy(sql`status = 'member', lower(display_name), user_id`)
    .offset(offset)
    .limit(pageSize + 1)
    .execute();

  const page = rows.slice(0, pageSize);

  return {
    members: page.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() })),
    nextCursor: rows.length > pageSize ? String(offset + pageSize) : null,
  };
}

export function approveGroupMember(
  context: Context,
  author: Author,
  groupId: string,
  userId: string,
): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const membership = await transaction.db
      .selectFrom('memberships')
      .select('status')
      .where((eb) => eb.and({ groupId, userId }))
      .forUpdate()
      .executeTakeFirst();
    if (!membership) throw new Refusal('not_found', 'This person has not asked to join');
    if (membership.status === 'member') return;

    await transaction.db
      .updateTable('memberships')
      .set({ status: 'member' })
      .where((eb) => eb.and({ groupId, userId }))
      .execute();
    await recordRosterChange(transaction, author, groupId, 'approved a request to join');
  });
}

export function removeGroupMember(
  context: Context,
  author: Author,
  groupId: string,
  userId: string,
): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const wasListed = await removeFromGroup(transaction, userId, groupId);
    if (!wasListed) return;

    await recordRosterChange(transaction, author, groupId, 'removed a member or a request from');
  });
}

async function recordRosterChange(
  context: Context,
  author: Author,
  groupId: string,
  action: string,
) {
  const { parishId, name } = await context.db
    .selectFrom('groups')
    .select(['parishId', 'name'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();

  await recordActivity(context, author, { parishId, action, subject: name });
}
