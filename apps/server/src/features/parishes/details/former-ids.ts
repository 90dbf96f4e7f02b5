import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';

/** Each id, or that of the parish into which it was merged. */
export async function currentParishIds(db: Database, ids: string[]): Promise<string[]> {
  const merges = await db
    .selectFrom('mergedParishes')
    .select(['formerId', 'parishId'])
    .where('formerId', '=', anyOf(ids))
    .execute();

  return ids.map((id) => merges.find(({ formerId }) => formerId === id)?.parishId ?? id);
}

/** The same for one id, as part of another query. */
export function currentParishId(id: string) {
  return sql<string>`coalesce((select parish_id from merged_parishes where former_id = ${id}), ${id})`;
}
