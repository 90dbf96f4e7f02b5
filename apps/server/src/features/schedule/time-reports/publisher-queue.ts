// No assignee is stored. A report goes to the publisher for as long as its parish has no staff.
import { type PageQuery, pageSize, type ReportedParishes } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { rowCount } from '../../../db/expressions';
import { listedParish } from '../../parishes/details/columns';
import { matchesWords } from '../../parishes/search/by-words';
import { listWaitingReports } from './waiting-reports';

/** Each parish once, so that a flood about one cannot bury the others. The longest waiting first. */
export async function listReportedParishes(
  context: Context,
  { q, page }: PageQuery,
): Promise<ReportedParishes> {
  const rows = await selectQueue(context, q)
    .select(listedParish.as('parish'))
    .groupBy('parishes.id')
    .orderBy(({ fn }) => fn.min('reportedAt'))
    .orderBy('parishes.id')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();

  const parishIds = rows.map(({ parish }) => parish.id);
  const reports = await listWaitingReports(context, parishIds);
  const counts = await countPublisherQueue(context, q);

  return {
    parishes: rows.map(({ parish }) => ({
      ...parish,
      reports: reports.filter(({ parishId }) => parishId === parish.id),
    })),
    total: counts.parishes,
  };
}

export function countPublisherQueue(context: Context, q = '') {
  return selectQueue(context, q)
    .select(rowCount.as('reports'))
    .select(sql<number>`count(distinct parishes.id)::int`.as('parishes'))
    .executeTakeFirstOrThrow();
}

function selectQueue({ db }: Context, q: string) {
  return db
    .selectFrom('timeReports')
    .innerJoin('parishes', 'parishes.id', 'timeReports.parishId')
    .where('doneAt', 'is', null)
    .where(sql<boolean>`not exists (select from grants where parish_id = parishes.id)`)
    .where(matchesWords(q));
}
