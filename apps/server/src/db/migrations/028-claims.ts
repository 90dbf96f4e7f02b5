import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type claim_status as enum ('waiting', 'approved', 'declined');

    create table claims (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      user_id text not null references users on delete cascade,
      name text not null,
      position text not null,
      phone text not null,
      status claim_status not null default 'waiting',
      claimed_at timestamptz not null,
      decided_at timestamptz,
      unique (user_id, parish_id)
    );
    create index on claims (parish_id);

    -- Nothing here says who sent a report.
    create table time_reports (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      text text not null,
      reported_at timestamptz not null,
      staff_emailed boolean not null default false,
      done_at timestamptz
    );
    create index on time_reports (parish_id);

    -- A parish gets a row with its first staff. Those already at work need no checklist.
    create table checklists (
      parish_id text primary key references parishes on delete cascade,
      details_checked boolean not null default false,
      link_shared boolean not null default false,
      put_away boolean not null default false
    );
    insert into checklists (parish_id, put_away) select distinct parish_id, true from grants;

    create index on bulletins (parish_id, published_at);

    -- A claimant who signs in only by phone has no email to be listed under.
    alter table grants
      alter appointed_email drop not null,
      add appointed_phone text,
      add appointed_by_publisher boolean not null default false,
      add invited_at timestamptz;

    update grants set appointed_by_publisher = true
    from activity join users author on author.id = activity.author_id
    where activity.parish_id = grants.parish_id
      and activity.person_id = grants.user_id
      and activity.action like 'appointed the %'
      and author.is_publisher;
  `.execute(db);
}
