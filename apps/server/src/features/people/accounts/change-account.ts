import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { listSmsSubscriptions, recordSmsConsents } from './sms-consents';

export interface Account {
  id: string;
  email: string | null;
  phone: string | null;
}

/**
 * Runs a change to someone's addresses, favorites or groups in a transaction. It locks their row,
 * so that concurrent changes keep to the limits, and logs any change in their consent to texts.
 */
export function changeAccount<Result>(
  context: Context,
  userId: string,
  change: (transaction: Context, account: Account) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (transaction) => {
    const account = await transaction.db
      .selectFrom('users')
      .select(['id', 'email', 'phone'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!account) throw new Refusal('not_found', 'This account no longer exists');

    const before = await listSmsSubscriptions(transaction, userId);
    const result = await change(transaction, account);
    await recordSmsConsents(transaction, userId, before);

    return result;
  });
}
