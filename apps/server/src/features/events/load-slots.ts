import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database';
import { expandSchedule, type OccurrenceChange } from './schedule';
import type { Span } from './span';
import { selectEvents } from './stored-event';

/** All that starts at the open parishes within the span, each with its event. `only` narrows the events. */
export async function loadSlots(
  db: Database,
  parishIds: string[],
  span: Span,
  only: Expression<SqlBool> = sql`true`,
) {
  const events = await selectWithChanges(db, parishIds, span).where(only).execute();

  return events.flatMap((event) => expandSchedule(event, span).map((slot) => ({ event, slot })));
}

/** The parishes' events that may start within the span, each with the changes that touch the span. */
function selectWithChanges(db: Database, parishIds: string[], { first, last }: Span) {
  const changes = sql<{ changes: OccurrenceChange[] }>`(
    select coalesce(jsonb_agg(jsonb_build_object(
      'originalStart', to_char(original_start, 'YYYY-MM-DD"T"HH24:MI'),
      'movedStart', to_char(moved_start, 'YYYY-MM-DD"T"HH24:MI'),
      'movedEnd', to_char(moved_end, 'YYYY-MM-DD"T"HH24:MI'),
      'cancelled', cancelled,
      'cancelledDays', cancelled_days,
      'details', details
    )), '[]') as changes
    from occurrence_changes
    where event_id = events.id
      and (original_start between ${first} and ${last} or moved_start between ${first} and ${last})
  )`;

  // PostgreSQL does not carry a list across a join: told of one side, it would read every parish.
  const isAtTheParishes = sql<boolean>`parish_id = any(${parishIds}) and parishes.id = any(${parishIds})`;

  return selectEvents(db)
    .crossJoinLateral(changes.as('changed'))
    .select('changes')
    .where(isAtTheParishes)
    .where(
      sql<boolean>`(rrule is not null or local_start between ${first} and ${last} or changes <> '[]')`,
    )
    .where('parishes.closedAt', 'is', null)
    .orderBy('category')
    .orderBy('events.id');
}
