import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table imported_events
      -- The same for the events of one outside calendar, so that a later file can miss some.
      add calendar_id text,
      -- True of an event that staff had typed before its calendar was imported.
      add was_typed boolean not null default false,
      -- Where staff's change was kept against the calendar's, and the event's version at that time.
      add disagreements jsonb,
      add disputed_version integer;

    -- Which file an event came with was not recorded, so a parish's files count as one calendar.
    update imported_events set calendar_id = coalesce(feed_id, parish_id);
  `.execute(db);
}
