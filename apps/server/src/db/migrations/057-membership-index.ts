import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- By the group alone, checking each copy's foreign key could read a whole group just filled.
    drop index memberships_group_id_idx;
    create index on memberships (group_id, user_id);
  `.execute(db);
}
