import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { hashAddress } from '../codes/address';
import { findChallengeByCode, spendChallenge, type CodeProof } from '../codes/challenges';

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return inTransaction(context, (transaction) => erase(transaction, userId));
}

/** Resolves to whether the address to which the code went had an account. */
export async function deleteAccountByCode(context: Context, proof: CodeProof): Promise<boolean> {
  const challenge = await findChallengeByCode(context, { purpose: 'delete-account' }, proof);

  return inTransaction(context, async (transaction) => {
    await spendChallenge(transaction, challenge);

    const user = await transaction.db
      .selectFrom('users')
      .select('id')
      .where(challenge.kind, '=', challenge.address)
      .executeTakeFirst();

    if (user) await erase(transaction, user.id);
    return user !== undefined;
  });
}

/** Foreign keys delete the user's own rows, and set their id to null in the parish's records. */
async function erase(transaction: Context, userId: string): Promise<void> {
  const { db } = transaction;
  const endChallenges = db.updateTable('challenges').set({ address: null });

  await endChallenges.where('askedBy', '=', userId).execute();

  // The lock keeps a concurrent message from adding rows for this user.
  const user = await db
    .selectFrom('users')
    .select(['email', 'phone'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();

  await leaveOnlyCounts(transaction, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();

  for (const address of [user?.email, user?.phone]) {
    if (!address) continue;
    const addressHash = hashAddress(transaction, address);

    await endChallenges.where('addressHash', '=', addressHash).execute();

    await db
      .insertInto('deletedAddresses')
      .values({ addressHash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/**
 * A message's counts need only whether it arrived and was read. A time or a provider's id could be
 * matched with a log, and a batch number gives away a position in the parish's list.
 */
async function leaveOnlyCounts({ db }: Context, userId: string): Promise<void> {
  await db
    .updateTable('inbox')
    .set({ readAt: new Date(0) })
    .where('userId', '=', userId)
    .where('readAt', 'is not', null)
    .execute();

  await db
    .updateTable('deliveries')
    .set({ reason: null, attempts: 0, batch: 0 })
    .where('userId', '=', userId)
    .execute();
}
