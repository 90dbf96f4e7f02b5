import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- When staff were last told that this person asks to join. It outlives the request.
    alter table group_choices add request_announced_at timestamptz;
    create index memberships_requested on memberships (group_id) where status = 'requested';

    -- The message was sent before this person came, so the row is in none of its counts.
    alter table inbox add is_backfilled boolean not null default false;
  `.execute(db);
}
