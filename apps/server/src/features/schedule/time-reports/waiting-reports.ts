import { randomUUID } from 'node:crypto';
import { limits, type NewTimeReport, type TimeReport } from '@parish/contract';
import type { Selectable } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import type { TimeReports } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { tellStaffOfReport } from './tell-staff';

const daysKeptOnceDone = 90;

/** The oldest first. */
export async function listWaitingReports(
  { db }: Context,
  parishIds: string[],
): Promise<TimeReport[]> {
  const reports = await db
    .selectFrom('timeReports')
    .selectAll()
    .where('parishId', '=', anyOf(parishIds))
    .where('doneAt', 'is', null)
    .orderBy('reportedAt')
    .orderBy('id')
    .execute();

  return reports.map(toTimeReport);
}

/** It takes ids, so that a report which came after the page was drawn is not closed unread. */
export function markReportsDone(
  context: Context,
  author: Author,
  parishId: string,
  ids: string[],
): Promise<void> {
  return changeParish(context, parishId, async (transaction) => {
    const marked = await transaction.db
      .updateTable('timeReports')
      .set({ doneAt: context.clock.now() })
      .where('id', 'in', ids)
      .where('parishId', '=', parishId)
      .where('doneAt', 'is', null)
      .returning('id')
      .execute();
    if (marked.length === 0) return;

    const reports = marked.length === 1 ? 'a report' : `${marked.length} reports`;
    await recordActivity(transaction, author, {
      parishId,
      action: `dealt with ${reports} of wrong times`,
    });
  });
}

export async function forgetOldReports({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('timeReports')
    .where('doneAt', '<=', minutesAgo(clock, daysKeptOnceDone * 24 * 60))
    .execute();
}

function toTimeReport(report: Selectable<TimeReports>): TimeReport {
  const { id, parishId, text, reportedAt } = report;

  return { id, parishId, text, reportedAt: reportedAt.toISOString() };
}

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
