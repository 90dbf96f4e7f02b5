import type { Expression } from 'kysely';
import type { Database } from './database';

export type OwnedTable =
  'bulletins' | 'calendarFeeds' | 'churches' | 'events' | 'groups' | 'importedEvents';

/** A subquery for the id of the parish that owns a row. */
export function parishOf(db: Database, table: OwnedTable, id: string): Expression<string> {
  return db.selectFrom(table).select('parishId').where('id', '=', id).$asScalar();
}
