import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The texts that were passed on to a parish in the last day, for their limit.
    create table text_answers (
      id bigint primary key generated always as identity,
      phone_hash text not null,
      words_hash text not null,
      received_at timestamptz not null
    );
    create index on text_answers (phone_hash);
  `.execute(db);
}
