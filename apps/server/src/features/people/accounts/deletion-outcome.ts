import type { DeletionOutcome } from '@parish/contract';
import type { Context } from '../../../context';

export async function getDeletionOutcome(
  { db }: Context,
  userId: string,
): Promise<DeletionOutcome> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();

  return { isDeleted: user === undefined };
}
