import type { Context } from '../../../context';
import { changeAccount } from '../../people/accounts/change-account';
import { checkPrayerId } from './list-prayers';

export async function listStars({ db }: Context, userId: string) {
  const rows = await db
    .selectFrom('starredPrayers')
    .select(['prayerId', 'starredAt'])
    .where('userId', '=', userId)
    .orderBy('number')
    .execute();

  return rows.map(({ prayerId, starredAt }) => ({ prayerId, starredAt: starredAt.toISOString() }));
}

export function starPrayer(context: Context, userId: string, prayerId: string): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    await checkPrayerId(transaction, prayerId);

    await transaction.db
      .insertInto('starredPrayers')
      .values({ userId, prayerId, starredAt: transaction.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unstarPrayer(
  { db }: Context,
  userId: string,
  prayerId: string,
): Promise<void> {
  await db
    .deleteFrom('starredPrayers')
    .where('userId', '=', userId)
    .where('prayerId', '=', prayerId)
    .execute();
}
