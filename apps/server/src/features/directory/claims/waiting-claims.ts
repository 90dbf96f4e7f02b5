import { pageSize, type PageQuery, type WaitingClaims } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { listedParish } from '../../parishes/details/listed-parish';
import { matchesWords } from '../../parishes/search/by-words';
import { toClaim } from './own-claims';

const staffCount = sql<number>`(select count(*)::int from grants where parish_id = parishes.id)`;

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

export async function countWaitingClaims(context: Context, q = ''): Promise<number> {
  const { total } = await selectWaiting(context, q)
    .select(sql<number>`count(*)::int`.as('total'))
    .executeTakeFirstOrThrow();

  return total;
}

function selectWaiting({ db }: Context, q: string) {
  return db
    .selectFrom('claims')
    .innerJoin('parishes', 'parishes.id', 'claims.parishId')
    .where('status', '=', 'waiting')
    .where(matchesWords(q));
}
