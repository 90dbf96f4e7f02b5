import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A funeral, wedding or quinceañera.
    alter table events add occasion boolean not null default false;
  `.execute(db);
}
