import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Someone who was typed into a group's roster, and gets only their groups' mail.
    alter type contact_source add value 'group';
  `.execute(db);
}
