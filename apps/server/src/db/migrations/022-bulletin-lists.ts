import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Goes up at each change to one of the parish's editions.
    create table bulletin_lists (
      parish_id text primary key references parishes on delete cascade,
      version integer not null
    );
  `.execute(db);
}
