import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The unsubscribe links of 0.1.0 do not name their mailbox, so they hold only until this is set.
    alter table users add email_changed boolean not null default false;

    -- The staff list went on showing an address after its owner had changed it.
    update grants
    set appointed_email = users.email,
      appointed_phone = case when users.email is null then users.phone end
    from users
    where users.id = grants.user_id
      and appointed_email is not null and appointed_email is distinct from users.email;

    -- A table with a deferred trigger still to run cannot be altered by a later migration.
    set constraints all immediate;
  `.execute(db);
}
