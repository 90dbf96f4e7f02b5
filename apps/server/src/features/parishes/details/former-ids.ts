import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** Each id, or that of the parish into which it was merged. */
export async function currentParishIds(db: Database, ids: string[]): Promise<string[]> {
  const merges = await db
    .selectFrom('mergedParishes')
    .select(['formerId', 'parishId'])
    .where('formerId', '=', sql<string>`any(${ids})`)
    .execute();

  return ids.map((id) => merges.find(({ formerId }) => formerId === id)?.parishId ?? id);
}
