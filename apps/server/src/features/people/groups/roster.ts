import type { PageQuery } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeAccount } from '../accounts/change-account';
import { refuseIfApproved, removeFromGroup } from '../choices/leave-group';
import { approveRequests, queueAnswers } from '../lists/request-answers';
import { getGroup } from './get-group';

const pageSize = 100;

// The name on an account is shown only for someone who joined by themselves. Otherwise adding an
// address would reveal that it has an account, and whose.
export const rosterName = sql<string | null>`case
  when added_by_staff then coalesce(entered_name, (
    select nullif(max(contacts.name), '') from contacts
    where contacts.user_id = users.id and contacts.parish_id = groups.parish_id
  ))
  else coalesce(display_name, entered_name)
end`;

/** Those who wait for approval come first. The cursor counts the people on earlier pages. */
export async function listGroupMembers({ db }: Context, groupId: string, { cursor }: PageQuery) {
  const offset = Number(cursor ?? 0);

  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['userId', rosterName.as('displayName'), 'status', 'joinedAt'])
    .where('groupId', '=', groupId)
    .where('copiedFrom', 'is', null)
    .orderBy(sql`status = 'member', lower(${rosterName}), user_id`)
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
  return changeAccount(context, userId, async (transaction) => {
    const membership = await transaction.db
      .selectFrom('memberships')
      .select('status')
      .where((eb) => eb.and({ groupId, userId }))
      .forUpdate()
      .executeTakeFirst();
    if (!membership) throw new Refusal('not_found', 'This person has not asked to join');
    if (membership.status === 'member') return;

    await approveRequests(transaction, groupId, [userId]);
    await recordRosterChange(transaction, author, groupId, 'approved a request to join');
  });
}

export function declineRequest(
  context: Context,
  author: Author,
  groupId: string,
  userId: string,
): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    await refuseIfApproved(transaction, userId, groupId);
    await removeGroupMember(transaction, author, groupId, userId);
  });
}

export function removeGroupMember(
  context: Context,
  author: Author,
  groupId: string,
  userId: string,
): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const endedStatus = await removeFromGroup(transaction, userId, groupId);
    if (!endedStatus) return;

    if (endedStatus === 'requested') {
      await queueAnswers(transaction, [{ userId, groupId, decision: 'declined' }]);
    }
    await recordRosterChange(transaction, author, groupId, 'removed a member or a request from');
  });
}

async function recordRosterChange(
  context: Context,
  author: Author,
  groupId: string,
  action: string,
) {
  const { parishId, name } = await getGroup(context, groupId);

  await recordActivity(context, author, { parishId, action, subject: name });
}
