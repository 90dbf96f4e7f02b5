import type { User, UserChanges } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { parishSummaryColumns } from '../../parishes/details/columns';

const smsStopped = sql<boolean>`exists (select from stopped_numbers where phone = users.phone)`;

export async function getUser({ db }: Context, userId: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'phone', 'language', 'createdAt', 'isPublisher'])
    .select(smsStopped.as('smsStopped'))
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) throw new Refusal('signed_out', 'This account no longer exists');

  const grants = await db
    .selectFrom('grants')
    .innerJoin('parishes', 'parishes.id', 'parishId')
    .select(['role', ...parishSummaryColumns])
    .where('userId', '=', userId)
    .orderBy('name')
    .orderBy('id')
    .execute();

  const ledGroups = await listLedGroups(db, userId);

  return {
    ...user,
    phoneVerified: user.phone !== null,
    createdAt: user.createdAt.toISOString(),
    grants: grants.map(({ role, ...parish }) => ({ role, parish })),
    ledGroups: ledGroups.map(({ groupId, ...parish }) => ({ id: groupId, parish })),
  };
}

function listLedGroups(db: Database, userId: string) {
  const led = db
    .selectFrom('groupLeaders')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['groupId', 'parishId', 'groups.name as groupName'])
    .where('userId', '=', userId)
    .where('archived', '=', false);

  return db
    .selectFrom('parishes')
    .innerJoin(led.as('led'), 'led.parishId', 'parishes.id')
    .select(['groupId', ...parishSummaryColumns])
    .orderBy('name')
    .orderBy('groupName')
    .execute();
}

export async function updateUser(
  context: Context,
  userId: string,
  { displayName, language }: UserChanges,
): Promise<User> {
  if (displayName !== undefined || language !== undefined) {
    await context.db
      .updateTable('users')
      .set({ displayName: displayName === '' ? null : displayName, language })
      .where('id', '=', userId)
      .execute();
  }
  return getUser(context, userId);
}
