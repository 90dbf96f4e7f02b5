import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The staff list shows the account's present address of this kind.
    alter table grants
      add address_kind address_kind not null default 'email',
      add was_used boolean not null default false;

    -- Use was not recorded until now, so anyone who has signed in may have used their grant.
    update grants set was_used = users.has_signed_in from users where users.id = grants.user_id;
    update grants set address_kind = 'phone' where appointed_email is null;

    alter table grants drop appointed_email, drop appointed_phone;

    -- Accounts that used a grant at a parish and lost it, until they are appointed there again.
    create table former_staff (
      user_id text not null references users on delete cascade,
      parish_id text not null references parishes on delete cascade,
      primary key (user_id, parish_id)
    );
    create index on former_staff (parish_id);

    insert into former_staff (user_id, parish_id)
    select person_id, parish_id
    from activity join users on users.id = activity.person_id
    where action = 'removed from the staff' and users.has_signed_in
    except
    select user_id, parish_id from grants;
  `.execute(db);
}
