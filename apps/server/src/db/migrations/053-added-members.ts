import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The name under which they were added to this group, where it is not their contact's.
    alter table memberships add entered_name text;

    -- They left the group, and staff have since tried to add them. They may rejoin without approval.
    alter table group_choices add is_invited boolean not null default false;
  `.execute(db);
}
