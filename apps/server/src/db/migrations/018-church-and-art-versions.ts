import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table churches add version integer not null default 1;
    alter table artworks add version integer not null default 1;
  `.execute(db);
}
