import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The parish had this person's email address when staff last put them in the group.
    alter table memberships add added_with_email boolean not null default false;

    update memberships set added_with_email = true
    from contacts join groups using (parish_id)
    where (contacts.user_id, groups.id) = (memberships.user_id, memberships.group_id)
      and email is not null and added_by_staff and copied_from is null;
  `.execute(db);
}
