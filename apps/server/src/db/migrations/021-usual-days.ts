import { sql, type Kysely } from 'kysely';

// Both let a search nearby line up a city's events without expanding their rules.
export async function up(db: Kysely<unknown>): Promise<void> {
  await addUsualDays(db);
  await indexChangesByParish(db);
}

// The days from Sunday to Saturday on which an event may start: 'x-----x' for weekends.
// Null where the rule sets its own times of day.
async function addUsualDays(db: Kysely<unknown>) {
  await sql`
    create function mark_of_day(rrule text, day text) returns text immutable parallel safe
    return case when rrule like '%BYDAY=%' || day || '%' then 'x' else '-' end;

    alter table events add usual_days text generated always as (
      case
        when rrule like '%HOUR%' or rrule like '%MINUTE%' then null
        when rrule like '%BYDAY=%' then
          mark_of_day(rrule, 'SU') || mark_of_day(rrule, 'MO') || mark_of_day(rrule, 'TU') ||
          mark_of_day(rrule, 'WE') || mark_of_day(rrule, 'TH') || mark_of_day(rrule, 'FR') ||
          mark_of_day(rrule, 'SA')
        else 'xxxxxxx'
      end
    ) stored;

    -- The search reads this index alone, and its ids compare as bytes, which is quickest.
    create index events_for_nearby on events (parish_id collate "C", category)
    include (id, church_id, language, local_start, local_end, usual_days, rrule);

    drop index events_parish_id_category_idx;
  `.execute(db);
}

async function indexChangesByParish(db: Kysely<unknown>) {
  await sql`
    alter table occurrence_changes add parish_id text;
    update occurrence_changes set parish_id = events.parish_id from events where events.id = event_id;

    create function copy_parish_of_event() returns trigger language plpgsql as $$
    begin
      new.parish_id := (select parish_id from events where id = new.event_id);
      return new;
    end $$;

    create trigger copy_parish_of_event before insert on occurrence_changes
    for each row execute function copy_parish_of_event();

    create index on occurrence_changes (parish_id, coalesce(moved_start, original_start))
    where not cancelled;

    drop index occurrence_changes_original_start_idx, occurrence_changes_moved_start_idx;
  `.execute(db);
}
