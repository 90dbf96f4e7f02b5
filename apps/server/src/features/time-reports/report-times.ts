import { randomUUID } from 'node:crypto';
import { limits, type NewTimeReport, type TimeReport } from '@parish/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { TimeReports } from '../../db/tables';
import { Refusal } from '../../refusal';
import { changeParish } from '../parishes/change-parish';

/** Sending the same id again makes no second report. */
export function reportTimes(
  context: Context,
  parishId: string,
  { id = randomUUID(), text }: NewTimeReport,
): Promise<TimeReport> {
  return changeParish(context, parishId, async (transaction) => {
    const { db, clock } = transaction;

    const others = await db
      .selectFrom('timeReports')
      .select('id')
      .where('parishId', '=', parishId)
      .where('doneAt', 'is', null)
      .where('id', '!=', id)
      .execute();
    if (others.length >= limits.waitingReportsPerParish) {
      throw new Refusal('too_often', 'Many reports about this parish are already waiting');
    }

    // Someone whose reply was lost may have changed the words before sending again.
    const report = await db
      .insertInto('timeReports')
      .values({ id, parishId, text, reportedAt: clock.now() })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ text }).where('timeReports.parishId', '=', parishId),
      )
      .returningAll()
      .executeTakeFirst();
    if (!report) throw new Refusal('conflict', 'A report about another parish has this id');

    return toTimeReport(report);
  });
}

export function toTimeReport(report: Selectable<TimeReports>): TimeReport {
  const { id, parishId, text, reportedAt } = report;

  return { id, parishId, text, reportedAt: reportedAt.toISOString() };
}
