import { limits } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { parishSummaryColumns } from '../columns';
import { distanceKmFrom, type PositionOperand } from '../position';

/** The start of every search: one page of results, with distances when there is a place to measure from. */
export function selectFound(db: Database, origin: PositionOperand | undefined) {
  const query = db
    .selectFrom('parishes')
    .select(parishSummaryColumns)
    .where('closedAt', 'is', null)
    .limit(sql.lit(limits.searchResults));

  return origin ? query.select(distanceKmFrom(origin).as('distanceKm')) : query;
}
