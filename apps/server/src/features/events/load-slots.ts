import { limits } from '@parish/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database';
import { prepare, type Given, type Operand } from '../../db/prepared';
import { Refusal } from '../../refusal';
import { expandSchedule, type OccurrenceChange } from './schedule';
import type { Span } from './span';
import { selectEvents } from './stored-event';

const loadWithChanges = prepare(
  (db, given: Given<{ parishIds: string[]; first: string; last: string }>) => {
    // If PostgreSQL could see how short the list is, it would make a new plan for every call.
    const parishIds = sql<string[]>`(select ${given('parishIds')}::text[])::text[]`;

    return selectWithChanges(db, parishIds, given('first'), given('last'));
  },
);

/** All that starts at the open parishes within the span, each with its event. `only` narrows the events. */
export async function loadSlots(
  db: Database,
  parishIds: string[],
  span: Span,
  only?: Expression<SqlBool>,
) {
  const events = only
    ? await selectWithChanges(db, parishIds, span.first, span.last).where(only).execute()
    : await loadWithChanges(db, { parishIds, ...span });
  const found = [];

  for (const event of events) {
    for (const slot of expandSchedule(event, span)) found.push({ event, slot });

    if (found.length > limits.occurrencesAtOnce) {
      throw new Refusal('too_large', 'These dates hold too many occurrences. Ask for fewer days');
    }
  }
  return found;
}

/** The parishes' events that may start within the span, each with the changes that touch the span. */
function selectWithChanges(
  db: Database,
  parishIds: Operand<string[]>,
  first: Operand<string>,
  last: Operand<string>,
) {
  const changes = sql<{ changes: OccurrenceChange[] }>`(
    select coalesce(jsonb_agg(jsonb_build_object(
      'originalStart', to_char(original_start, 'YYYY-MM-DD"T"HH24:MI'),
      'movedStart', to_char(moved_start, 'YYYY-MM-DD"T"HH24:MI'),
      'movedEnd', to_char(moved_end, 'YYYY-MM-DD"T"HH24:MI'),
      'cancelled', cancelled,
      'cancelledDays', cancelled_days,
      'details', details,
      'routine', routine
    )), '[]') as changes
    from occurrence_changes
    where event_id = events.id
      and (original_start between ${first} and ${last} or moved_start between ${first} and ${last})
  )`;

  return selectEvents(db)
    .crossJoinLateral(changes.as('changed'))
    .select('changes')
    .where(sql<boolean>`parish_id = any(${parishIds})`)
    .where(
      sql<boolean>`(rrule is not null or local_start between ${first} and ${last} or changes <> '[]')`,
    )
    .where('parishes.closedAt', 'is', null)
    .orderBy('category')
    .orderBy('events.id');
}
