import { calendarDay, calendarRange, isHolyDay } from '@parish/liturgy/calendar';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { type Kysely, sql } from 'kysely';
import { RRuleTemporal } from 'rrule-temporal';

interface ConfirmedSeries {
  id: string;
  category: string;
  start: string;
  rrule: string;
  date: string;
  /** True if an added liturgy answered for the day, and staff did not confirm it outright. */
  implied: boolean;
}

interface AddedLiturgy {
  parish: string;
  region: CalendarRegion;
  start: string;
}

// The titles by which Good Friday's liturgy was known until now.
const passionTitle =
  'lord.?s passion|passion of (the|our) lord|(friday|passion) (liturgy|service)|veneration|pasi[oó]n del se[nñ]or|oficios';

export async function up(db: Kysely<unknown>): Promise<void> {
  const triduum = datesBetween(calendarRange.first, calendarRange.last).filter(
    (date) => calendarDay(date, 'general', 'en')?.season === 'triduum',
  );

  await sql`
    create table special_days (
      parish_id text not null references parishes on delete cascade,
      date date not null,
      closed boolean not null default false,
      saved_at timestamptz,
      -- A digest of the request that last saved it, by which a repeat is known.
      last_save text,
      told_at timestamptz,
      told_version text,
      primary key (parish_id, date)
    );
    call track_parish_versions('special_days', 'parish_id');

    alter table occurrence_changes
      add answered_for date,
      add counts_for_feast boolean,
      add passion_liturgy boolean not null default false,
      add days_off text[] not null default '{}',
      add days_on text[] not null default '{}';

    -- Each single event and each changed date, as it stands.
    create temporary view entered as
    select
      events.id as event_id, parish_id, rrule,
      coalesce(original_start, local_start) as original_start,
      coalesce(moved_start, original_start, local_start) as starts,
      coalesce(moved_end, original_start + (local_end - local_start), local_end) as ends,
      coalesce(details ->> 'category', category::text) as category,
      regexp_replace(
        coalesce(details ->> 'title', title),
        ' (after|before|following|during|between|despu[eé]s|antes|durante|tras) .*', '', 'i'
      ) as subject,
      coalesce(cancelled, false) as cancelled,
      coalesce(routine, false) as routine,
      coalesce((details ->> 'occasion')::boolean, occasion) as occasion,
      moved_start is not null as moved,
      passion_liturgy,
      all_day
    from events left join occurrence_changes on event_id = events.id
    where rrule is null or event_id is not null;
  `.execute(db);

  await closeCancelledDays(db);
  await answerTriduum(db, triduum);
  await confirmAnsweredDays(db, triduum);
  await saveConfirmedDays(db, triduum);

  await sql`
    drop view entered;
    drop table confirmed_days;
  `.execute(db);
}

async function closeCancelledDays(db: Kysely<unknown>) {
  await sql`
    insert into special_days (parish_id, date, closed)
    select distinct parish_id, unnest(cancelled_days)::date, true
    from occurrence_changes join events on events.id = event_id;

    -- What staff restored on such a day, or entered afterwards, stays on.
    insert into occurrence_changes (event_id, original_start, days_on)
    select event_id, original_start, array_agg(to_char(date, 'YYYY-MM-DD'))
    from entered join special_days using (parish_id)
    where not cancelled and date between starts::date and ends::date
    group by event_id, original_start
    on conflict (event_id, original_start) do update set days_on = excluded.days_on;

    -- A Mass that only ran into the day would not be off with it, and so stays cancelled by itself.
    update occurrence_changes as changes
    set cancelled = false,
      days_off = case when ends - starts > interval '24 hours' then cancelled_days else '{}' end
    from entered
    where (entered.event_id, entered.original_start) = (changes.event_id, changes.original_start)
      and cancelled_days <> '{}'
      and (category <> 'mass' or to_char(starts, 'YYYY-MM-DD') = any(cancelled_days));
  `.execute(db);
}

/** Any change to a Mass's date kept it in the Triduum, and a title named Good Friday's liturgy. */
async function answerTriduum(db: Kysely<unknown>, triduum: string[]) {
  await sql`
    insert into occurrence_changes (event_id, original_start, answered_for, passion_liturgy)
    select event_id, original_start, starts::date, is_liturgy
    from entered, lateral (
      select extract(isodow from starts) = 5 and (rrule is null or moved) and not all_day
        and (category = 'mass' or (category <> 'confession' and subject ~* ${passionTitle}))
    ) as guess (is_liturgy)
    where starts::date = any(${triduum}::date[]) and not routine and (category = 'mass' or is_liturgy)
    on conflict (event_id, original_start) do update
    set answered_for = excluded.answered_for, passion_liturgy = excluded.passion_liturgy
  `.execute(db);
}

/** Until now, adding a Mass or Good Friday's liturgy answered for its day. A funeral is no answer. */
async function confirmAnsweredDays(db: Kysely<unknown>, triduum: string[]) {
  const { rows } = await sql<AddedLiturgy>`
    select distinct parish_id as parish, calendar_region as region,
      to_char(starts, 'YYYY-MM-DD"T"HH24:MI') as start
    from entered join parishes on parishes.id = parish_id
    where (category = 'mass' or passion_liturgy) and (rrule is null or (moved and not routine))
      and not (cancelled or all_day or occasion)
  `.execute(db);

  const answered = rows.flatMap((row) =>
    datesAnsweredBy(row).map((date) => ({ parish: row.parish, date })),
  );

  await sql`alter table confirmed_days add implied boolean not null default false`.execute(db);
  await sql`
    insert into confirmed_days
    select parish, date, true
    from json_to_recordset(${JSON.stringify(answered)}) as answered (parish text, date date)
    on conflict do nothing
  `.execute(db);

  // Staff were never asked about Christmas Eve or Easter, which now share a sheet with another day.
  await sql`
    insert into confirmed_days
    select parish_id, date - 1, implied from confirmed_days where to_char(date, 'MM-DD') = '12-25'
    union all
    select parish_id, date + 1, true from confirmed_days
    where date = any(${triduum}::date[]) and extract(isodow from date) = 6
    on conflict do nothing
  `.execute(db);
}

function datesAnsweredBy({ region, start }: AddedLiturgy): string[] {
  const day = calendarDay(start.slice(0, 10), region, 'en');
  const next = day && calendarDay(addDays(day.date, 1), region, 'en');
  if (!day || !next) return [];

  const isEvening = start.slice(11) >= '16:00';
  const isOfTriduum = day.season === 'triduum' && (isEvening || day.weekday === 'friday');
  const isVigil = isEvening && next.obligation && isHolyDay(next);

  return [...(isHolyDay(day) || isOfTriduum ? [day.date] : []), ...(isVigil ? [next.date] : [])];
}

async function saveConfirmedDays(db: Kysely<unknown>, triduum: string[]) {
  await sql`
    insert into special_days (parish_id, date, saved_at)
    select parish_id, date, now() from confirmed_days
    on conflict (parish_id, date) do update set saved_at = excluded.saved_at;
  `.execute(db);

  const { rows } = await sql<ConfirmedSeries>`
    select id, category, to_char(local_start, 'YYYYMMDD"T"HH24MISS') as start, rrule,
      to_char(date, 'YYYY-MM-DD') as date, implied
    from events join confirmed_days using (parish_id)
    where rrule is not null and ends_by >= date - 1
  `.execute(db);

  const kept = rows.flatMap((series) =>
    confirmedStarts(series)
      .filter((start) => isKept(series, start, triduum))
      .map((start) => ({ id: series.id, start })),
  );

  await sql`
    insert into occurrence_changes (event_id, original_start, answered_for)
    select distinct id, start, start::date
    from json_to_recordset(${JSON.stringify(kept)}) as kept (id text, start timestamp)
    on conflict (event_id, original_start) do update
    set answered_for = coalesce(occurrence_changes.answered_for, excluded.answered_for)
  `.execute(db);
}

function isKept({ category, implied }: ConfirmedSeries, start: string, triduum: string[]): boolean {
  const isInTriduum = triduum.includes(start.slice(0, 10));

  // A regular Mass was off in the Triduum even on a confirmed day.
  if (isInTriduum && category === 'mass') return false;

  // These seldom take place, so an added Mass does not vouch for them.
  const isChristmasAfternoon = /-12-2[45]T/.test(start) && start.slice(11) >= '13:00';
  const isUnlikely = isChristmasAfternoon || (isInTriduum && category === 'adoration');

  return !(implied && isUnlikely);
}

/** Those on the confirmed day, and for a Mass those on the evening before. */
function confirmedStarts({ category, start, rrule, date }: ConfirmedSeries): string[] {
  const first = category === 'mass' ? `${addDays(date, -1)}T16:00` : `${date}T00:00`;

  // UNTIL has several forms. An answer for a date after the series' end is never read.
  const parts = rrule.split(';').filter((part) => !part.startsWith('UNTIL='));

  return new RRuleTemporal({ rruleString: `DTSTART:${start}Z\nRRULE:${parts.join(';')}` })
    .between(new Date(`${first}Z`), new Date(`${date}T23:59Z`), true)
    .map((time) => time.toPlainDateTime().toString());
}
