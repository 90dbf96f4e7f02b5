import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { inTurn } from '../../../db/in-turn';
import { serverLimits } from '../../../db/time-limits';
import { Refusal } from '../../../refusal';

/**
 * Runs a change in a transaction that locks the parish's row, so that its limits hold. A parish's
 * changes take a connection one at a time, so those that wait cannot use up the pool. Let this open
 * the transaction: a caller that has opened its own waits with that connection in hand.
 */
export function changeParish<Result>(
  context: Context,
  parishId: string,
  change: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  async function lockAndChange(transaction: Context) {
    await transaction.db
      .selectFrom('parishes')
      .select('id')
      .where('id', '=', parishId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No parish has this id'));

    return change(transaction);
  }

  if (context.db.isTransaction) return lockAndChange(context);

  const { lock } = serverLimits(context.settings);
  return inTurn(parishId, lock, () => inTransaction(context, lockAndChange));
}
