import { type PageQuery, pageSize, type WaitingClaims } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { listedParish, staffCount } from '../../parishes/details/columns';
import { matchesWords } from '../../parishes/search/by-words';
import { toClaim } from './own-claims';

const otherClaims = sql<number>`(
  select count(*)::int from claims other
  where other.parish_id = parishes.id and other.status = 'waiting' and other.id <> claims.id
)`;

/** The longest waiting first. */
export async function listWaitingClaims(
  context: Context,
  { q, page }: PageQuery,
): Promise<WaitingClaims> {
  const rows = await selectWaiting(context, q)
    .innerJoin('users', 'users.id', 'claims.userId')
    .selectAll('claims')
    .select(['users.email as accountEmail', 'users.phone as accountPhone'])
    .select([listedParish.as('parish'), staffCount.as('staffCount'), otherClaims.as('otherClaims')])
    .orderBy('claimedAt')
    .orderBy('claims.id')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();

  const claims = rows.map((row) => ({
    ...toClaim(row),
    account: { email: row.accountEmail, phone: row.accountPhone },
    parish: row.parish,
    staffCount: row.staffCount,
    otherClaims: row.otherClaims,
  }));

  return { claims, total: await countWaitingClaims(context, q) };
}

export function countWaitingClaims(context: Context, q = ''): Promise<number> {
  return countRows(selectWaiting(context, q));
}

function selectWaiting({ db }: Context, q: string) {
  return db
    .selectFrom('claims')
    .innerJoin('parishes', 'parishes.id', 'claims.parishId')
    .where('status', '=', 'waiting')
    .where(matchesWords(q));
}
