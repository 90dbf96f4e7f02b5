import type { Database } from '@parish/server/db/database';
import { sql } from 'kysely';

export async function isWaitingForLock(db: Database) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);

  return rows.length > 0;
}
