import { sql } from 'kysely';

/**
 * A condition on `groups`. A private group is seen by its members, and by someone who left it and
 * whom staff have since tried to add, because only that person can undo their leaving.
 */
export function isVisibleTo(userId: string) {
  return sql<boolean>`(not groups.is_private or groups.id in ${joinedOrInvitedGroupIds(userId)})`;
}

export function joinedOrInvitedGroupIds(userId: string) {
  return sql<string>`(
    select group_id from memberships where user_id = ${userId} and status = 'member'
    union all
    select group_id from group_choices where user_id = ${userId} and is_invited
  )`;
}
