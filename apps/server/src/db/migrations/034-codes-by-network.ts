import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A keyed hash of the network that asked for the code.
    alter table challenges add network_hash text;
    create index on challenges (network_hash);
  `.execute(db);
}
