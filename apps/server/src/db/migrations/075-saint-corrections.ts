import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The saints' texts are in the code. A null here leaves that language's text as it is there.
    create table saint_corrections (
      celebration_id text primary key,
      en text,
      es text,
      version integer not null default 1
    );
  `.execute(db);
}
