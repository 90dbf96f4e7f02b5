import { type Expression, sql } from 'kysely';
import type { Database } from '../db/database';
import { anyOf } from '../db/expressions';

/** What someone may act for: the whole parish if they are its staff, or else the groups they lead. */
export type Scope = 'parish' | { groupIds: string[] };

type ParishId = Expression<string> | string | null;

/** For a parish other than the request's, or when there is no request. */
export async function scopeOf(
  db: Database,
  userId: string | null,
  parishId: string,
): Promise<Scope> {
  const grants = db
    .selectFrom('grants')
    .select('role')
    .where('userId', '=', userId)
    .where('parishId', '=', parishId);

  const user = await db
    .selectFrom('users')
    .select(({ exists }) => [exists(grants).as('isStaff'), ledGroupIds(parishId).as('groupIds')])
    .where('id', '=', userId)
    .executeTakeFirst();

  return user?.isStaff ? 'parish' : { groupIds: user?.groupIds ?? [] };
}

/** For a query on `users`. An archived group's leaders have no rights until it is brought back. */
export function ledGroupIds(parishId: ParishId) {
  return sql<string[]>`array(
    select led.id from group_leaders join groups led on led.id = group_id
    where group_leaders.user_id = users.id and led.parish_id = ${parishId} and not led.archived
  )`;
}

/** Removing staff or a leader signs them out only if they have acted as such. */
export async function noteUseOfScope(
  db: Database,
  { userId, scope }: { userId: string; scope: Scope },
  parishId: ParishId,
): Promise<void> {
  if (scope === 'parish') {
    await db
      .updateTable('grants')
      .set({ wasUsed: true })
      .where((eb) => eb.and({ userId, wasUsed: false }))
      .where('parishId', '=', parishId)
      .execute();
  } else if (scope.groupIds.length > 0) {
    await db
      .updateTable('groupLeaders')
      .set({ wasUsed: true })
      .where((eb) => eb.and({ userId, wasUsed: false }))
      .where('groupId', '=', anyOf(scope.groupIds))
      .execute();
  }
}

/** A null `groupId` is the whole parish. */
export function isInScope(scope: Scope, groupId: string | null): boolean {
  return scope === 'parish' || (groupId !== null && scope.groupIds.includes(groupId));
}

/** `isInScope` as a query's condition, on the column that holds a group's id. */
export function inScope(scope: Scope, column: 'groups.id' | 'messages.groupId') {
  if (scope === 'parish') return sql<boolean>`true`;

  return sql<boolean>`${sql.ref(column)} = ${anyOf(scope.groupIds)}`;
}
