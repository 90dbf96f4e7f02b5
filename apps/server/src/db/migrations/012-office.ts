import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table parishes
      add version integer not null default 1,
      -- The fields that a directory import must leave alone, by their names in the API.
      add staff_edited text[] not null default '{}',
      add closed_at timestamptz;

    create table activity (
      id bigint primary key generated always as identity,
      parish_id text not null references parishes on delete cascade,
      author_id text references users on delete set null,
      action text not null,
      subject text,
      -- An entry whose subject is a person goes when their account does.
      person_id text references users on delete cascade,
      at timestamptz not null
    );

    create index on activity (parish_id, id);
    create index on activity (author_id);
    create index on activity (person_id);
  `.execute(db);
}
