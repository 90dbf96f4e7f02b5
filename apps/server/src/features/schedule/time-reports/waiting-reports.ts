import type { TimeReport } from '@parish/contract';
import { sql, type Selectable } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import type { TimeReports } from '../../../db/tables';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';

const daysKeptOnceDone = 90;

/** The oldest first. */
export async function listWaitingReports(
  { db }: Context,
  parishIds: string[],
): Promise<TimeReport[]> {
  const reports = await db
    .selectFrom('timeReports')
    .selectAll()
    .where('parishId', '=', sql<string>`any(${parishIds})`)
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

export function toTimeReport(report: Selectable<TimeReports>): TimeReport {
  const { id, parishId, text, reportedAt } = report;

  return { id, parishId, text, reportedAt: reportedAt.toISOString() };
}
