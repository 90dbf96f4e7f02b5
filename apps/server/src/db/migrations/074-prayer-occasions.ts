import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Null until the publisher chooses. A traditional prayer keeps its own occasions meanwhile.
    alter table prayer_edits add column occasions text[];
  `.execute(db);
}
