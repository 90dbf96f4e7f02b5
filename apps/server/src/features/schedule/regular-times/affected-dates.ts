import type { AffectedDate } from '@parish/contract';
import type { Schedule } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { datesToAskAbout } from '../events/affected-dates';
import { saveSchedule } from './edit-schedule';

/**
 * The coming dates that staff cancelled, moved or changed, and that this schedule takes a time off.
 * The save is made and undone, so that the answer cannot differ from what a save does.
 */
export function listDatesAffectedBySchedule(
  context: Context,
  editor: Caller,
  parishId: string,
  schedule: Schedule,
): Promise<AffectedDate[]> {
  return changeParish(context, parishId, async (transaction) => {
    await sql`savepoint trial`.execute(transaction.db);
    const { affected } = await saveSchedule(transaction, editor, parishId, schedule);
    await sql`rollback to savepoint trial`.execute(transaction.db);

    const { timezone } = await getParish(transaction, parishId);

    return datesToAskAbout(transaction, affected, timezone);
  });
}
