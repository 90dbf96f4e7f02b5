import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';

/** For staff and leaders, whose access rule has already found the group. */
export function getGroup({ db }: Context, groupId: string) {
  return db
    .selectFrom('groups')
    .select(['parishId', 'name', 'archived'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow();
}

export async function getLiveGroup(context: Context, groupId: string) {
  const group = await getGroup(context, groupId);
  if (group.archived) throw new Refusal('group_archived', 'This group has been archived');

  return group;
}
