import { sql, type Kysely } from 'kysely';

// A `timestamp` is a time on the parish's wall clock, so the 8:00 Mass stays at 8:00
// when daylight saving begins, or when the parish's time zone is corrected.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type event_category as enum ('mass', 'confession', 'adoration', 'event');

    create table events (
      id text primary key default gen_random_uuid(),
      parish_id text not null references parishes on delete cascade,
      title text not null,
      category event_category not null,
      local_start timestamp not null,
      local_end timestamp not null check (local_end >= local_start),
      rrule text,
      location text,
      notes text,
      language text,
      updated_at timestamptz not null
    );

    create index on events (parish_id);

    -- One occurrence of an event that is cancelled, moved, or both.
    create table occurrence_changes (
      event_id text not null references events on delete cascade,
      original_start timestamp not null,
      cancelled boolean not null default false,
      moved_start timestamp,
      moved_end timestamp check (moved_end >= moved_start),
      primary key (event_id, original_start),
      check ((moved_start is null) = (moved_end is null))
    );
  `.execute(db);
}
