import { type Addressing, type Audience, audiencesOf } from '@parish/contract';
import { isInScope, type Scope, scopeOf } from '../../../auth/scope';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import type { Author } from '../../parishes/activity/record-activity';
import { selectGroupList, selectParishList } from '../../people/lists/select-lists';

/** `scope` is theirs in the parish in which the message is written. */
export type Sender = Author & { scope: Scope };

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

/** Resolves to each audience once, with the sender's scope there, if they may write to them all. */
export async function checkAudiences(
  { db }: Context,
  sender: Sender,
  parishId: string,
  addressing: Addressing,
): Promise<(Audience & { scope: Scope })[]> {
  const notPermitted = new Refusal('not_permitted', 'Not permitted');
  const checked = [];

  for (const audience of audiencesOf(parishId, addressing)) {
    const scope =
      audience.parishId === parishId
        ? sender.scope
        : await scopeOf(db, sender.userId, audience.parishId);
    if (!isInScope(scope, audience.groupId)) throw notPermitted;

    checked.push({ ...audience, scope });
  }

  for (const [index, audience] of checked.entries()) {
    if (audience.groupId === null) continue;

    const group = await db
      .selectFrom('groups')
      .select('archived')
      .where('id', '=', audience.groupId)
      .where('parishId', '=', audience.parishId)
      .executeTakeFirst();

    if (!group && index > 0) throw notPermitted;
    if (!group) throw new Refusal('not_found', 'This parish has no such group');
    if (group.archived) throw new Refusal('group_archived', 'This group has been archived');
  }
  return checked;
}
