import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;

    -- How the last directory knew a parish, so that the next still does after staff rename it.
    alter table parishes add directory_id text, add directory_key text;

    -- One row, since directory imports take turns.
    create table directory_progress (done integer not null, total integer not null);
    insert into directory_progress values (0, 0);

    -- The name and email are as the parish gave them. Its staff never see the account's own.
    create table contacts (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      user_id text not null references users on delete cascade,
      name text not null,
      email text not null,
      unique (parish_id, email)
    );
    create index on contacts (user_id, parish_id);

    create type opt_out_reason as enum ('unsubscribed', 'left');

    -- People whom a parish's contact list must not reach, whatever is imported later.
    create table opt_outs (
      user_id text not null references users on delete cascade,
      parish_id text not null references parishes on delete cascade,
      reason opt_out_reason not null,
      primary key (user_id, parish_id)
    );
    create index on opt_outs (parish_id);
  `.execute(db);
}
