// The database lines up a city's events by their weekdays and time of day alone, so that only
// the first few need their rules expanded.
import { limits, type Church, type EventCategory, type NearbyOccurrence } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepare, type Given } from '../../db/prepared';
import { parishSummaryColumns } from '../parishes/columns';
import { selectSites, type Area, type Circle } from './areas';

/** An event at one church. It may start there later than `earliest`, or never, but not sooner. */
export interface Candidate extends Pick<NearbyOccurrence, 'parish' | 'church' | 'distanceKm'> {
  eventId: string;
  earliest: string;
  usualLanguage: string;
}

interface Wanted extends Circle, Area {
  /** The wall time from which to look. */
  first: string;
  categories: readonly EventCategory[];
  language: string | undefined;
  most: number;
}

export const openToLatecomers: EventCategory[] = ['confession', 'adoration'];

/** Soonest first, then nearest. */
export async function findCandidates(db: Database, wanted: Wanted): Promise<Candidate[]> {
  const rows = await selectCandidates(db, wanted);

  return rows.map(({ eventId, earliest, usualLanguage, church, distanceKm, ...row }) => {
    const parish = {
      ...row,
      timesConfirmedAt: row.timesConfirmedAt?.toISOString() ?? null,
      timesListedAt: row.timesListedAt?.toISOString() ?? null,
    };

    return { eventId, earliest, usualLanguage, church, distanceKm, parish };
  });
}

const selectCandidates = prepare((db, given: Given<Wanted>) => {
  const sites = selectSites(db, given)
    .where('timezone', '=', given('timezone'))
    .where('calendarRegion', '=', given('calendarRegion'));

  const soonest = sql<Omit<Candidate, 'parish' | 'church'> & { parishId: string }>`(
    with sites as ${sites}
    ${usualStarts(given)} union all ${changedStarts(given)}
    order by earliest, distance_km
    limit ${given('most')}
  )`;
  const church = sql<Church | null>`(select to_jsonb(churches) from churches where id = church_id)`;

  return db
    .selectFrom(soonest.as('soonest'))
    .innerJoin('parishes', 'parishes.id', 'soonest.parishId')
    .select(['eventId', 'earliest', 'usualLanguage', 'distanceKm', church.as('church')])
    .select([...parishSummaryColumns, 'street', 'timesConfirmedAt', 'timesListedAt'])
    .orderBy('earliest')
    .orderBy('distanceKm');
});

function usualStarts(given: Given<Wanted>) {
  const firstDate = sql`since::date + (usual_time < since::time)::int`;
  const weekFromThen = sql`substr(usual_days || usual_days, date_part('dow', ${firstDate})::int + 1)`;
  const daysToWait = sql`strpos(${weekFromThen}, 'x') - 1`;

  // A rule without usual days may start at any time.
  return sql`
    select parish_id, church_id, distance_km, usual_language, event_id,
      coalesce(${firstDate} + ${daysToWait} + usual_time, since) as earliest
    from (${fittingEvents(given)}) as fitting`;
}

/** Each with the time `since` which a start of it would count. */
function fittingEvents(given: Given<Wanted>) {
  // What runs overnight is allowed one more hour, for a start that daylight saving put off.
  const since = sql`${given('first')}::timestamp - case
    when category <> all(${openToLatecomers}) then interval '0'
    when local_end::date > local_start::date then local_end - local_start + interval '1 hour'
    else local_end - local_start
  end`;

  // The collation and the columns are those of the index events_for_nearby.
  // The offset keeps PostgreSQL from working out `since` afresh wherever it is named.
  return sql`
    select sites.*, events.id as event_id, usual_days, local_start::time as usual_time,
      greatest(local_start, ${since}) as since
    from sites
    join events on events.parish_id = sites.parish_id collate "C"
    where events.church_id is not distinct from sites.church_id
      and category = any(${given('categories')})
      and (coalesce(language, usual_language) = ${given('language')}) is not false
      and (rrule is not null or local_start >= ${since})
    offset 0`;
}

/** A changed date may have any time, category, language and church, whatever its series has. */
function changedStarts(given: Given<Wanted>) {
  const first = sql`${given('first')}::timestamp`;
  const start = sql`coalesce(moved_start, original_start)`;
  const end = sql`coalesce(moved_end, original_start + (local_end - local_start))`;

  return sql`
    select sites.parish_id, sites.church_id, distance_km, usual_language, event_id,
      ${start} as earliest
    from sites
    join occurrence_changes using (parish_id)
    join events on events.id = event_id
    where not cancelled
      and ${start} >= ${first} - make_interval(days => ${limits.eventLengthDays})
      and ${end} >= ${first} - interval '1 hour'`;
}
