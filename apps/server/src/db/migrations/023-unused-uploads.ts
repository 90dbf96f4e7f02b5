import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- When an upload was last sent, taken out of an edition, or found to be in use.
    alter table images add last_used_at timestamptz not null default now();
    create index on images (last_used_at) where parish_id is not null;

    alter table bulletins add created_at timestamptz not null default now();
  `.execute(db);
}
