import { type Kysely, sql } from 'kysely';

/** What the column held is in `special_days`. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table occurrence_changes drop cancelled_days`.execute(db);
}
