import { channels } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';

/** A whole parish, or one of its groups. */
export interface Audience {
  parishId: string;
  groupId: string | null;
}

/** Everyone in an audience as of now, and for each channel whether it may be used to reach them. */
export function selectAudience(db: Database, audience: Audience) {
  return db
    .selectFrom(selectChoices(db, audience).as('choices'))
    .innerJoin('users', 'users.id', 'choices.userId')
    .select(({ eb, and, not, exists, ref, selectFrom }) => {
      const devices = selectFrom('devices')
        .select('token')
        .whereRef('devices.userId', '=', 'users.id');
      const stops = selectFrom('stoppedNumbers')
        .select('stoppedAt')
        .whereRef('stoppedNumbers.phone', '=', 'users.phone');

      // A user's row holds an address only once it has been verified or imported.
      return [
        'users.id as userId',
        and([ref('choices.push'), exists(devices)]).as('push'),
        and([ref('choices.email'), eb('users.email', 'is not', null)]).as('email'),
        and([ref('choices.sms'), eb('users.phone', 'is not', null), not(exists(stops))]).as('sms'),
      ];
    });
}

function selectChoices(db: Database, { parishId, groupId }: Audience) {
  const columns = ['userId', ...channels] as const;

  if (groupId === null) {
    return db
      .selectFrom('favorites')
      .select(columns)
      .where('parishId', '=', parishId)
      .unionAll(selectContactChoices(db, parishId));
  }
  return db
    .selectFrom('memberships')
    .select(columns)
    .where('groupId', '=', groupId)
    .where('status', '=', 'member');
}

/** A contact gets email alone. For one who is a member, the member's own choices count instead. */
function selectContactChoices(db: Database, parishId: string) {
  const hasNoRowIn = (table: 'favorites' | 'optOuts') => sql<boolean>`not exists (
    select from ${sql.table(table)} where user_id = contacts.user_id and parish_id = ${parishId}
  )`;

  return (
    db
      .selectFrom('contacts')
      .select('userId')
      .select([
        sql<boolean>`false`.as('push'),
        sql<boolean>`true`.as('email'),
        sql<boolean>`false`.as('sms'),
      ])
      // One person may have been imported under an old address and a new one.
      .distinct()
      .where('parishId', '=', parishId)
      .where(hasNoRowIn('favorites'))
      .where(hasNoRowIn('optOuts'))
  );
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
