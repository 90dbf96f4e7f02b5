import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter type challenge_purpose add value 'join';

    create table join_forms (
      id text primary key,
      parish_id text not null references parishes on delete cascade,
      name text not null,
      kind address_kind not null,
      address text not null,
      group_ids text[] not null,
      -- The newest first.
      challenge_ids text[] not null,
      code_sent_at timestamptz not null,
      -- Null until the code is given.
      user_id text references users on delete cascade
    );
    create index on join_forms (parish_id);
    create index on join_forms (user_id);
  `.execute(db);
}
