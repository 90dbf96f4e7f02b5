import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The first and last day of the part of each year in which a series holds: 06-01/08-31.
    alter table events add season text;

    -- The time from one start to the next, for a rule that repeats each hour or day without end.
    create function endless_step(rrule text) returns interval
    language sql immutable strict
    return case regexp_replace(
      regexp_replace(rrule || ';', '(INTERVAL=1|WKST=..);', '', 'g'),
      'BYDAY=(..,){6}..', 'BYDAY=ALL'
    )
      when 'FREQ=HOURLY;' then interval '1 hour'
      when 'FREQ=DAILY;' then interval '1 day'
      when 'FREQ=DAILY;BYDAY=ALL;' then interval '1 day'
      when 'FREQ=WEEKLY;BYDAY=ALL;' then interval '1 day'
    end;

    -- Adoration that never stops. A minute is spared for a day that is written 00:00 to 23:59.
    alter table events add perpetual boolean not null generated always as (
      category = 'adoration' and season is null
        and (local_end - local_start + interval '1 minute' >= endless_step(rrule)) is true
    ) stored;

    create index on events (parish_id) where perpetual;

    -- A changed date of it is listed as a time. One that only fell on a confirmed or closed day is not.
    delete from occurrence_changes using events
    where id = event_id and perpetual
      and not cancelled and moved_start is null and details is null and days_on = '{}';
  `.execute(db);
}
