import { type Overview, type OverviewQuery, pageSize } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { memberCount } from '../../parishes/details/columns';
import { matchesWords } from '../../parishes/search/by-words';
import { selectEntries } from '../import/entries';

const lastBulletinAt = sql<Date | null>`(
  select max(published_at) from bulletins where parish_id = parishes.id
)`;

const staffFilters = {
  any: sql<boolean>`true`,
  with: sql<boolean>`parishes.id in (select parish_id from grants)`,
  without: sql<boolean>`parishes.id not in (select parish_id from grants)`,
};

const sortKeys = {
  name: 'searchName',
  members: memberCount,
  bulletin: lastBulletinAt,
  confirmation: 'timesConfirmedAt',
} as const;

/** Unlike the public search, it has every parish, the closed ones too. */
export async function listOverview(
  context: Context,
  { q, page, staff, sort, order }: OverviewQuery,
): Promise<Overview> {
  const matching = selectEntries(context).where(matchesWords(q)).where(staffFilters[staff]);

  const sorted = matching
    // "Never" sorts as the longest ago.
    .orderBy(sortKeys[sort], (by) =>
      order === 'asc' ? by.asc().nullsFirst() : by.desc().nullsLast(),
    )
    .orderBy('searchName')
    .orderBy('searchPlace')
    .orderBy('id');

  // The page is found first. PostgreSQL would otherwise count for every row that it skips.
  const idsOnPage = sorted
    .clearSelect()
    .select('id')
    .limit(pageSize)
    .offset((page - 1) * pageSize);

  const rows = await sorted
    .select([memberCount.as('members'), lastBulletinAt.as('lastBulletinAt'), 'timesConfirmedAt'])
    .where('id', 'in', idsOnPage)
    .execute();

  const parishes = rows.map((row) => ({
    ...row,
    lastBulletinAt: row.lastBulletinAt?.toISOString() ?? null,
    timesConfirmedAt: row.timesConfirmedAt?.toISOString() ?? null,
  }));
  return { parishes, total: await countRows(matching) };
}
