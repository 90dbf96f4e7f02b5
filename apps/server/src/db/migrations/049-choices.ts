import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type contact_mark as enum ('unsubscribed', 'deceased');

    -- Choices outlive favorites, contacts and memberships. A null channel has not been chosen.
    -- The mark is the only part that staff see: a no from their own file, or from their own contact.
    create table parish_choices (
      user_id text not null references users on delete cascade,
      parish_id text not null references parishes on delete cascade,
      push boolean,
      email boolean,
      sms boolean,
      has_left boolean not null default false,
      mark contact_mark,
      primary key (user_id, parish_id)
    );
    create index on parish_choices (parish_id);

    create table group_choices (
      user_id text not null references users on delete cascade,
      group_id text not null references groups on delete cascade,
      push boolean,
      email boolean,
      sms boolean,
      has_left boolean not null default false,
      was_removed boolean not null default false,
      primary key (user_id, group_id)
    );
    create index on group_choices (group_id);

    -- A favorite used to override an opt-out.
    insert into parish_choices (user_id, parish_id, push, email, sms, has_left, mark)
    select user_id, parish_id, push,
      coalesce(email, case when reason = 'unsubscribed' then false end),
      sms,
      position is null and reason = 'left',
      case when reason = 'unsubscribed' then 'unsubscribed'::contact_mark end
    from favorites full join opt_outs using (user_id, parish_id);

    -- Texts were off by default, so only the log tells who turned them off.
    update parish_choices set sms = null
    where not sms and not exists (
      select from sms_consents
      where (user_id, parish_id) = (parish_choices.user_id, parish_choices.parish_id)
        and group_id is null
    );

    insert into group_choices (user_id, group_id, push, email, sms)
    select user_id, group_id, push, email, sms from memberships;

    drop table opt_outs;
    drop type opt_out_reason;
    alter table favorites drop push, drop email, drop sms;

    -- A contact's email and mobile number are two users until one account proves both. The number's
    -- membership is a copy, which ends with the original and is on no roster.
    alter table memberships drop push, drop email, drop sms,
      add added_by_staff boolean not null default false,
      add copied_from text,
      add foreign key (copied_from, group_id) references memberships
        on update cascade on delete cascade;
    create index on memberships (copied_from, group_id) where copied_from is not null;

    create type contact_source as enum ('imported', 'entered', 'join-page', 'text');

    -- A couple with an email address each may share a number.
    alter table contacts alter email drop not null,
      add phone text,
      add source contact_source not null default 'imported',
      add added_at timestamptz,
      add check (email is not null or phone is not null);
    create unique index on contacts (parish_id, phone) where email is null;
    create index on contacts (phone) where phone is not null;

    -- The time of an import was not stored with its contacts. This is the earliest it can have been.
    update contacts set added_at = greatest(users.created_at, first_imports.at)
    from users, (
      select parishes.id, min(activity.at) as at
      from parishes left join activity on parish_id = parishes.id and action = 'imported contacts'
      group by parishes.id
    ) as first_imports
    where users.id = contacts.user_id and first_imports.id = contacts.parish_id;
    alter table contacts alter added_at set not null, alter source drop default;

    alter table users add email_dead_at timestamptz;

    -- It now also holds the addresses that were taken off an account.
    alter table deleted_addresses rename to withdrawn_addresses;
  `.execute(db);
}
