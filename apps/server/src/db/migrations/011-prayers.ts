import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The traditional prayers are in the code. A row adds to them, or replaces or removes one.
    create table prayer_edits (
      id text not null,
      language text not null,
      title text not null,
      text text not null,
      artwork_id text,
      removed boolean not null default false,
      version integer not null default 1,
      primary key (id, language)
    );

    -- Number orders stars of the same moment.
    create table starred_prayers (
      user_id text not null references users on delete cascade,
      prayer_id text not null,
      number bigint generated always as identity,
      starred_at timestamptz not null,
      primary key (user_id, prayer_id)
    );

    create table devotionals (
      date date primary key,
      en jsonb not null,
      es jsonb,
      photo_id text references artworks on delete set null,
      version integer not null default 1
    );
  `.execute(db);
}
