import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type membership_status as enum ('member', 'requested');

    create table groups (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      name text not null,
      description text not null,
      by_approval boolean not null,
      archived boolean not null default false,
      version integer not null default 1
    );
    create index on groups (parish_id);

    create table memberships (
      user_id text not null references users on delete cascade,
      group_id text not null references groups on delete cascade,
      status membership_status not null,
      push boolean not null,
      email boolean not null,
      sms boolean not null,
      joined_at timestamptz not null,
      primary key (user_id, group_id)
    );
    create index on memberships (group_id);

    -- Each time that texts were turned on or off. Without a group, the list is the whole parish.
    create table sms_consents (
      id bigint primary key generated always as identity,
      user_id text not null references users on delete cascade,
      phone text not null,
      parish_id text not null references parishes on delete cascade,
      group_id text references groups on delete cascade,
      consented boolean not null,
      recorded_at timestamptz not null
    );
    create index on sms_consents (user_id);
  `.execute(db);
}
