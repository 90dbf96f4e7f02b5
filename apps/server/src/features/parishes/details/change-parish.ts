import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';

/** Runs a change in a transaction that locks the parish's row, so that its limits hold. */
export function changeParish<Result>(
  context: Context,
  parishId: string,
  change: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (transaction) => {
    await transaction.db
      .selectFrom('parishes')
      .select('id')
      .where('id', '=', parishId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No parish has this id'));

    return change(transaction);
  });
}
