import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { parishChannels, selectGroupChannels } from '../../people/lists/channels';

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
        'listed.askedForEmail',
        and([ref('listed.push'), ref('listed.getsPushes'), exists(devices)]).as('push'),
        and([ref('listed.email'), hasMailbox]).as('email'),
        and([ref('listed.sms'), eb('users.phone', 'is not', null), not(exists(stops))]).as('sms'),
      ];
    });
}

/** Members, contacts who have not left, and contacts' mobile numbers that have agreed to texts. */
function selectParishList(db: Database, parishId: string) {
  const members = db
    .selectFrom('favorites')
    .select(['userId', sql<boolean>`true`.as('isMember')])
    .where('parishId', '=', parishId);
  const contacts = db
    .selectFrom('contacts')
    .select(['userId', sql<boolean>`false`.as('isMember')])
    .where('parishId', '=', parishId);
  const numbers = db
    .selectFrom('parishChoices')
    .innerJoin('users', 'users.id', 'parishChoices.userId')
    .innerJoin('contacts', 'contacts.phone', 'users.phone')
    .select(['parishChoices.userId', sql<boolean>`false`.as('isMember')])
    .where('parishChoices.parishId', '=', parishId)
    .where('contacts.parishId', '=', parishId)
    .where('sms', '=', true);

  const people = db
    .selectFrom(members.unionAll(contacts).unionAll(numbers).as('ties'))
    .select(['userId', sql<boolean>`bool_or(is_member)`.as('isMember')])
    .groupBy('userId');

  return db
    .selectFrom(people.as('people'))
    .leftJoin('parishChoices', (join) =>
      join.onRef('parishChoices.userId', '=', 'people.userId').on('parishId', '=', parishId),
    )
    .select(['people.userId', 'isMember as getsPushes', ...parishChannels])
    .select(sql<boolean>`is_member or parish_choices.email is true`.as('askedForEmail'))
    .where((eb) => eb('isMember', '=', true).or('hasLeft', 'is not', true));
}

function selectGroupList(db: Database, groupId: string) {
  const members = selectGroupChannels(db)
    .select(['memberships.userId', 'copiedFrom', sql<boolean>`true`.as('getsPushes')])
    .select('groupChoices.email as chosenEmail')
    .select(sql<boolean>`favorites.user_id is not null`.as('isMember'))
    .where('memberships.groupId', '=', groupId)
    .where('status', '=', 'member');

  // A contact's mobile number counts only once its owner has agreed to texts or uses the app.
  return db
    .selectFrom(members.as('members'))
    .select(['userId', 'getsPushes', 'push', 'email', 'sms'])
    .select(sql<boolean>`is_member or chosen_email is true`.as('askedForEmail'))
    .where((eb) => eb('copiedFrom', 'is', null).or('sms', '=', true).or('isMember', '=', true));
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
