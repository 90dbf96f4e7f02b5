import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { selectGroupList, selectParishList } from '../../people/lists/select-lists';

/** A whole parish, or one of its groups. */
export interface Audience {
  parishId: string;
  groupId: string | null;
}

/** Everyone in an audience as of now, and for each channel whether it may be used to reach them. */
export function selectAudience(db: Database, { parishId, groupId }: Audience) {
  const listed = groupId === null ? selectParishList(db, parishId) : selectGroupList(db, groupId);

  return db
    .selectFrom(listed.as('listed'))
    .innerJoin('users', 'users.id', 'listed.userId')
    .where('listed.isCounted', '=', true)
    .select(({ eb, and, not, exists, ref, selectFrom }) => {
      const devices = selectFrom('devices')
        .select('token')
        .whereRef('devices.userId', '=', 'users.id');
      const stops = selectFrom('stoppedNumbers')
        .select('stoppedAt')
        .whereRef('stoppedNumbers.phone', '=', 'users.phone');
      const hasMailbox = eb('users.email', 'is not', null).and('users.emailDeadAt', 'is', null);

      return [
        'users.id as userId',
        'users.phone',
        'listed.askedForEmail',
        'listed.readsInbox',
        and([ref('listed.push'), exists(devices)]).as('push'),
        and([ref('listed.email'), hasMailbox]).as('email'),
        and([ref('listed.sms'), eb('users.phone', 'is not', null), not(exists(stops))]).as('sms'),
      ];
    });
}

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
