import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table parishes
      add photo_id text references images on delete set null,
      add clergy jsonb not null default '[]',
      add office_hours text,
      add sick_call_phone text,
      add livestream_url text;

    create index on parishes (photo_id) where photo_id is not null;
  `.execute(db);
}
