import type { GroupMember } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';

/** Those who wait for approval come first. */
export async function listGroupMembers({ db }: Context, groupId: string): Promise<GroupMember[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'status', 'joinedAt'])
    .where('groupId', '=', groupId)
    .orderBy(sql`status = 'member', lower(display_name), user_id`)
    .execute();

  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export async function approveGroupMember(
  { db }: Context,
  groupId: string,
  userId: string,
): Promise<void> {
  const approved = await db
    .updateTable('memberships')
    .set({ status: 'member' })
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();

  if (!approved) throw new Refusal('not_found', 'This person has not asked to join');
}
