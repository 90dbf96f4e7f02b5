import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The account lost the role of publisher editor, and has not been given it again.
    alter table users add is_former_publisher boolean not null default false;
  `.execute(db);
}
