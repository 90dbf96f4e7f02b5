import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create unique index groups_live_name on groups (parish_id, lower(name)) where not archived
  `.execute(db);
}
