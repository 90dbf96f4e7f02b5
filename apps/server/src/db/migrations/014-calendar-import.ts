import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table calendar_feeds (
      id text primary key,
      parish_id text not null references parishes on delete cascade,
      -- A secret: whoever has it can read the whole calendar.
      url text not null,
      name text,
      tried_at timestamptz not null,
      read_at timestamptz not null,
      failure text,
      staff_told boolean not null default false
    );

    create index on calendar_feeds (parish_id);

    -- A row that is not held and has no event was declined or deleted, and stays away.
    create table imported_events (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      key text not null,
      feed_id text references calendar_feeds on delete set null,
      event_id text unique references events on delete set null,
      held boolean not null check (not held or event_id is null),
      -- The event as it was last imported, from which staff's own changes can be told.
      source jsonb,
      unique (parish_id, key)
    );

    create index on imported_events (feed_id);

    -- An occurrence of several days is restored only when none of them is cancelled.
    alter table occurrence_changes add cancelled_days text[] not null default '{}';

    update occurrence_changes
    set cancelled_days = array[to_char(coalesce(moved_start, original_start), 'YYYY-MM-DD')]
    where cancelled_with_day;

    alter table occurrence_changes drop cancelled_with_day;
  `.execute(db);
}
