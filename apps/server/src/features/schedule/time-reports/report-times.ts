import { randomUUID } from 'node:crypto';
import { limits, type NewTimeReport, type TimeReport } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { changeParish } from '../../parishes/details/change-parish';
import { tellStaffOfReport } from './tell-staff';
import { listWaitingReports, toTimeReport } from './waiting-reports';

/** Sending the same id again makes no second report. */
export function reportTimes(
  context: Context,
  parishId: string,
  { id = randomUUID(), text }: NewTimeReport,
): Promise<TimeReport> {
  return changeParish(context, parishId, async (transaction) => {
    const { db, clock } = transaction;

    // Someone whose reply was lost may have changed the words before sending again.
    const repeated = await db
      .updateTable('timeReports')
      .set({ text })
      .where('id', '=', id)
      .where('parishId', '=', parishId)
      .returningAll()
      .executeTakeFirst();
    if (repeated) return toTimeReport(repeated);

    const waiting = await listWaitingReports(transaction, [parishId]);
    if (waiting.length >= limits.waitingReportsPerParish) {
      throw new Refusal('too_often', 'Many reports about this parish are already waiting');
    }

    const report = await db
      .insertInto('timeReports')
      .values({ id, parishId, text, reportedAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!report) throw new Refusal('conflict', 'A report about another parish has this id');

    await tellStaffOfReport(transaction, report);
    return toTimeReport(report);
  });
}
