import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import type { Audience } from '../delivery/audience';

/** Refuses a group that is another parish's, or is archived. */
export async function checkAudience({ db }: Context, { parishId, groupId }: Audience) {
  if (groupId === null) return;

  const group = await db
    .selectFrom('groups')
    .select('archived')
    .where('id', '=', groupId)
    .where('parishId', '=', parishId)
    .executeTakeFirst();

  if (!group) throw new Refusal('not_found', 'This parish has no such group');
  if (group.archived) throw new Refusal('group_archived', 'This group has been archived');
}
