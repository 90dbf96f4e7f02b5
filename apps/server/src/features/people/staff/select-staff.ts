import type { StaffMember } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';

/**
 * Only the parish's own members are named, and only the kind of address by which someone was
 * appointed is shown. Otherwise an admin could appoint any address to learn about its owner.
 */
export function selectStaff({ db }: Context, parishId: string) {
  return db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'grants.userId')
    .leftJoin('favorites', (join) =>
      join.onRef('favorites.userId', '=', 'grants.userId').on('favorites.parishId', '=', parishId),
    )
    .leftJoin('users as member', 'member.id', 'favorites.userId')
    .select(['grants.userId as id', 'grants.userId', 'grants.parishId', 'role'])
    .select([
      'member.displayName',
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
