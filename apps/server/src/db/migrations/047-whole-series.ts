import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A series' pieces now follow one another, and an edit ends each where the next begins. Those
    -- that ran side by side, after an end was lifted or two parishes were merged, would lose dates
    -- by that, so they become series of their own.
    update events set first_event_id = null
    from events as other
    where other.parish_id = events.parish_id
      and coalesce(other.first_event_id, other.id) = events.first_event_id
      and other.rrule is not null
      and events.rrule is not null
      and case
        when (other.local_start, other.id) < (events.local_start, events.id) then
          coalesce(to_date(substring(other.rrule from 'UNTIL=([0-9]{8})'), 'YYYYMMDD'), 'infinity')
            -- A split to an earlier day ends the old piece a little after the new one begins.
            >= events.local_start::date + case when other.rrule ~ 'MONTHLY|YEARLY' then 31 else 7 end
        else other.id = events.first_event_id
      end;

    -- A draft from before this upgrade has its piece's end, which would now end the whole series.
    -- With a new version, the editor merges that draft before it is saved.
    update events set version = events.version + 1
    from events as later
    where later.parish_id = events.parish_id
      and later.first_event_id = coalesce(events.first_event_id, events.id)
      and later.local_start > events.local_start;
  `.execute(db);
}
