import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The special day's sheet that is marked as told when this message goes.
    alter table message_drafts add column told jsonb;
  `.execute(db);
}
