// An address such as office@ passes from one secretary to the next, and its account with it.
import { endAllSessions } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { takeAddressOff } from '../accounts/addresses';

export const removalAction = 'removed from the staff';

/**
 * When an address that was removed from the staff is appointed again, only whoever now reads its
 * mail may get in. The former holder may have added her own phone, or signed in again since.
 */
export async function handOverIfRemoved(transaction: Context, parishId: string, userId: string) {
  const removal = await transaction.db
    .selectFrom('activity')
    .select('id')
    .where('parishId', '=', parishId)
    .where('personId', '=', userId)
    .where('action', '=', removalAction)
    .executeTakeFirst();
  if (!removal) return;

  await takeAddressOff(transaction, userId, 'phone');
  await endAllSessions(transaction, userId);
}
