import type { StaffMember } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';

/** Only a parish's own members are named, or an admin could appoint any address to learn its owner. */
export function nameIfMemberOf(parishColumn: 'grants.parishId' | 'groups.parishId') {
  return sql<string | null>`(
    select users.display_name from favorites
    where user_id = users.id and parish_id = ${sql.ref(parishColumn)}
  )`;
}

/** For the same reason, only the kind of address by which someone was appointed is shown. */
export function selectStaff({ db }: Context, parishId: string) {
  return db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'grants.userId')
    .select(['grants.userId as id', 'grants.userId', 'grants.parishId', 'role'])
    .select([
      nameIfMemberOf('grants.parishId').as('displayName'),
      sql<string | null>`case when address_kind = 'email' then users.email end`.as('email'),
      sql<string | null>`case when address_kind = 'phone' then users.phone end`.as('phone'),
    ])
    .where('grants.parishId', '=', parishId);
}

export function getStaffMember(
  context: Context,
  parishId: string,
  userId: string,
): Promise<StaffMember> {
  return selectStaff(context, parishId)
    .where('grants.userId', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This person is not on the staff'));
}
