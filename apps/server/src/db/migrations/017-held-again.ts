import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table imported_events
      add approved boolean not null default false,
      -- How an event stood when it was held again, so that staff's changes return with it.
      add before_hold jsonb;
  `.execute(db);
}
