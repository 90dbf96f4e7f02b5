// An address such as office@ passes from one secretary to the next, and its account with it.
// Here a group's leader counts as staff, since choir@ is passed on in the same way.
import { endAllSessions } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { takeAddressOff } from '../accounts/addresses';
import { endChallenges } from '../codes/challenges';

/**
 * Any admin can appoint any address and remove it again. So the holder of a removed grant is signed
 * out, and counts as former staff, only if they used it.
 */
export async function signOutIfUsed(
  transaction: Context,
  { parishId, userId, wasUsed }: { parishId: string; userId: string; wasUsed: boolean },
) {
  if (!wasUsed) return;

  await endAllSessions(transaction, userId);
  await transaction.db
    .insertInto('formerStaff')
    .values({ userId, parishId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function handOverIfFormerStaff(
  transaction: Context,
  { parishId, userId, email }: { parishId: string; userId: string; email: string },
) {
  const former = await transaction.db
    .deleteFrom('formerStaff')
    .where('parishId', '=', parishId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();

  if (former) await handOver(transaction, userId, email);
}

/**
 * When an address is appointed again, only whoever now reads its mail may get in. The former holder
 * may have added her own phone, signed in again since, or kept an unused link.
 */
export async function handOver(transaction: Context, userId: string, email: string) {
  await endChallenges(transaction, email);
  await takeAddressOff(transaction, userId, 'phone');
  await endAllSessions(transaction, userId);
}
