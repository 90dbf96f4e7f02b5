// `events.ends_by` is a wall time after which no date of the event is still running. It is indexed,
// so that a read passes over ended events without loading them.
import { addMinutes, dateOfUntil, minutesBetween, partsOfRule } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { sql } from 'kysely';
import type { Clock } from '../../../clock';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { lastCountedStart, type Series } from './recurrence';
import { selectEvents } from './stored-event';

/** A date may be moved, or added by an imported calendar, past the end of its rule. */
export function endsByOf(event: Series & { localEnd: string }, movedEnds: (string | null)[]) {
  const latestStart = latestStartOf(event);
  if (!latestStart) return 'infinity';

  let endsBy = addMinutes(latestStart, minutesBetween(event.localStart, event.localEnd));

  for (const movedEnd of movedEnds) {
    if (movedEnd && movedEnd > endsBy) endsBy = movedEnd;
  }
  return endsBy;
}

/** Undefined for a series that never ends. */
function latestStartOf(series: Series): string | undefined {
  if (series.rrule === null) return series.localStart;

  const parts = partsOfRule(series.rrule);
  if (parts.has('COUNT')) return lastCountedStart(series) ?? series.localStart;

  const until = parts.get('UNTIL');
  if (!until || until.startsWith('9999')) return undefined;

  // UNTIL may be in UTC. With a day to spare, this holds if the parish's zone is corrected.
  return `${addDays(dateOfUntil(until), 2)}T00:00`;
}

/** Call it after changing events' times or rules, or moving their dates. */
export async function storeEndsBy(db: Database, eventIds: string[]): Promise<void> {
  const events = await selectEvents(db)
    .select(({ selectFrom }) =>
      selectFrom('occurrenceChanges')
        .select(({ fn }) => fn.max('movedEnd').as('latest'))
        .whereRef('eventId', '=', 'events.id')
        .as('lastMovedEnd'),
    )
    .where('events.id', '=', anyOf(eventIds))
    .execute();

  const ids = events.map(({ id }) => id);
  const ends = events.map((event) => endsByOf(event, [event.lastMovedEnd]));

  await sql`
    update events set ends_by = fresh.ends_by
    from unnest(${ids}::text[], ${ends}::timestamp[]) as fresh (id, ends_by)
    where events.id = fresh.id and events.ends_by <> fresh.ends_by
  `.execute(db);
}

/** The start of yesterday in UTC. What ended before it is not running today in any zone. */
export function startOfYesterday(clock: Clock): string {
  return `${addDays(clock.now().toISOString().slice(0, 10), -1)}T00:00`;
}
