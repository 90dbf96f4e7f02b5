import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table bulletins add pages jsonb not null default '[]';

    -- For the picture of a PDF's page: the pictures that were cut from it, and so are seen on it too.
    alter table images add cutout_ids text[] not null default '{}';

    -- A row for each PDF that is being read, so that any copy of the server can say how far it is.
    create table bulletin_imports (
      parish_id text not null references parishes on delete cascade,
      bulletin_id text not null,
      pages_read integer not null,
      page_count integer not null,
      updated_at timestamptz not null,
      primary key (parish_id, bulletin_id)
    );
  `.execute(db);
}
