import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The sessions that an account had when it was deleted, so that its phones can be told.
    create table deleted_sessions (
      token_hash text primary key,
      expires_at timestamptz not null
    );
  `.execute(db);
}
