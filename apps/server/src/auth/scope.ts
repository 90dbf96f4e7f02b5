import { sql } from 'kysely';
import { anyOf } from '../db/expressions';
import { Refusal } from '../refusal';

/** What someone may act for: the whole parish if they are its staff, or else the groups they lead. */
export type Scope = 'parish' | { groupIds: string[] };

/** A null `groupId` is the whole parish. */
export function isInScope(scope: Scope, groupId: string | null): boolean {
  return scope === 'parish' || (groupId !== null && scope.groupIds.includes(groupId));
}

export function checkScope(scope: Scope, groupId: string | null): void {
  if (!isInScope(scope, groupId)) {
    throw new Refusal('not_permitted', 'A leader can write only to their own groups');
  }
}

/** `isInScope` as a query's condition, on the column that holds a group's id. */
export function inScope(scope: Scope, column: 'groups.id' | 'messages.groupId') {
  if (scope === 'parish') return sql<boolean>`true`;

  return sql<boolean>`${sql.ref(column)} = ${anyOf(scope.groupIds)}`;
}
