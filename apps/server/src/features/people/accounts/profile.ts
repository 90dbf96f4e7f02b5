import type { User, UserChanges } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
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

  return {
    ...user,
    phoneVerified: user.phone !== null,
    createdAt: user.createdAt.toISOString(),
    grants: grants.map(({ role, ...parish }) => ({ role, parish })),
  };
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
