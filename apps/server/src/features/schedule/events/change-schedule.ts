import type { Context } from '../../../context';
import { changeParish } from '../../parishes/details/change-parish';
import { carryIntentions, loadBookings } from './carry-intentions';

/**
 * `changeParish` for whatever may add, move, cancel or delete a Mass. It compares the Masses before
 * and after, so that the change itself need not know of intentions.
 */
export function changeSchedule<Result>(
  context: Context,
  parishId: string,
  change: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  // A step of a larger change, which compares once for all its steps.
  if (context.db.isTransaction) return changeParish(context, parishId, change);

  return changeParish(context, parishId, async (transaction) => {
    const before = await loadBookings(transaction, parishId);
    const result = await change(transaction);
    if (before) await carryIntentions(transaction.db, before);

    return result;
  });
}
