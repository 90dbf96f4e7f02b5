import type { Context } from '../../context';
import { inTransaction } from '../../db/in-transaction';
import { hashAddress } from '../sign-in/address';
import { findChallengeByCode, spendChallenge, type CodeProof } from '../sign-in/challenges';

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

/** The foreign keys delete what was the user's own, and take their id off what the parish keeps. */
async function erase(transaction: Context, userId: string): Promise<void> {
  const { db } = transaction;
  const endChallenges = db.updateTable('challenges').set({ address: null });

  await endChallenges.where('askedBy', '=', userId).execute();

  const user = await db
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning(['email', 'phone'])
    .executeTakeFirst();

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
