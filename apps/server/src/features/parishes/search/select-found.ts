import { limits } from '@parish/contract';
import type { Database } from '../../../db/database';
import { parishSummaryColumns } from '../columns';
import { distanceKmFrom, type Position } from '../position';

/** The start of every search: one page of results, with distances when there is a place to measure from. */
export function selectFound(db: Database, origin: Position | undefined) {
  const query = db
    .selectFrom('parishes')
    .select(parishSummaryColumns)
    .where('closedAt', 'is', null)
    .limit(limits.searchResults);

  return origin ? query.select(distanceKmFrom(origin).as('distanceKm')) : query;
}
