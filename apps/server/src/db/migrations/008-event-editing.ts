import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A parish's churches, other than the one at its own address.
    create table churches (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      name text not null,
      street text not null,
      city text not null,
      region text not null,
      postal_code text not null,
      lat float8 not null check (lat between -90 and 90),
      lng float8 not null check (lng between -180 and 180),
      unique (parish_id, id)
    );

    alter table events
      add all_day boolean not null default false,
      add church_id text,
      add version integer not null default 1,
      add foreign key (parish_id, church_id) references churches (parish_id, id);

    alter table occurrence_changes
      -- Only the details in which the occurrence differs from its series.
      add details jsonb,
      -- Undoing a day's cancellation restores these, and not those cancelled one by one.
      add cancelled_with_day boolean not null default false;
  `.execute(db);
}
