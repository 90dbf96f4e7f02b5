import { sql } from 'kysely';
import type { Database } from './database';

/** Waits for the lock of this name, and holds it until the transaction ends. */
export async function takeAdvisoryLock(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
