import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A hash index serves only to look up one person. As a B-tree, it was read whole for each
    -- delivery whenever the table's statistics dated from a time when nothing was pending.
    drop index deliveries_pending;
    create index deliveries_pending on deliveries using hash (user_id) where state = 'pending';
  `.execute(db);
}
