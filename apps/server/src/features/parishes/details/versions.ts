import { sql, type Expression } from 'kysely';
import type { Database } from '../../../db/database';

/**
 * For the key of a cached reply. Triggers give a parish a new version when its details, times,
 * staff or bulletins change, so the change shows at once on every copy of the server. After
 * changes that overlapped, a parish's version is several rows.
 */
export function loadParishVersions(db: Database, ids: (string | Expression<string>)[]) {
  return db
    .selectFrom('parishVersions')
    .selectAll()
    .where('id', '=', sql<string>`any(array[${sql.join(ids)}]::text[])`)
    .orderBy('id')
    .orderBy('version')
    .execute();
}
