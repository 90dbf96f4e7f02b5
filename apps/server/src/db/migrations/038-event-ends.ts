import { type Kysely, sql } from 'kysely';
import { RRuleTemporal } from 'rrule-temporal';

interface CountedSeries {
  id: string;
  start: string;
  rrule: string;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- No date of the event is still running after this wall time.
    alter table events add ends_by timestamp not null default 'infinity';

    update events set ends_by = local_end where rrule is null;

    -- UNTIL may be in UTC, so it gets a day to spare. The year 9999 means "for ever".
    update events
    set ends_by = substring(rrule from 'UNTIL=([0-9]{8})')::date + 2 + (local_end - local_start)
    where rrule ~ 'UNTIL=(?!9999)[0-9]{8}';
  `.execute(db);

  await endCountedSeries(db);

  await sql`
    update events set ends_by = moves.last_end
    from (
      select event_id, max(moved_end) as last_end from occurrence_changes group by event_id
    ) as moves
    where event_id = id and moves.last_end > ends_by;

    create index on events (parish_id, ends_by);
    drop index events_parish_id_idx;

    create index on occurrence_changes (event_id, moved_start) where moved_start is not null;

    analyze events;
  `.execute(db);
}

async function endCountedSeries(db: Kysely<unknown>) {
  const { rows } = await sql<CountedSeries>`
    select id, to_char(local_start, 'YYYYMMDD"T"HH24MISS') as start, rrule
    from events where rrule like '%COUNT=%'
  `.execute(db);

  await sql`
    update events set ends_by = last_start + (local_end - local_start)
    from unnest(${rows.map(({ id }) => id)}::text[], ${rows.map(lastStartOf)}::timestamp[])
      as counted (id, last_start)
    where events.id = counted.id and last_start is not null
  `.execute(db);
}

/** A series that the library cannot count is left without an end, which hides none of its dates. */
function lastStartOf({ start, rrule }: CountedSeries): string | null {
  try {
    const rule = new RRuleTemporal({ rruleString: `DTSTART:${start}Z\nRRULE:${rrule}` });

    return rule.previous(new Date('9999-01-01'))?.toPlainDateTime().toString() ?? null;
  } catch {
    return null;
  }
}
