import { limits } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepare, type Given } from '../../db/prepared';
import { Refusal } from '../../refusal';
import { expandSchedule, type OccurrenceChange } from './schedule';
import type { Span } from './span';
import { selectEvents, type StoredEvent } from './stored-event';

interface Wanted extends Span {
  ids: string[];
}

const loadOfParishes = prepare((db, given: Given<Wanted>) =>
  selectWithChanges(db, given).where('parishId', '=', anyOfTheIds(given)),
);

const loadByIds = prepare((db, given: Given<Wanted>) =>
  selectWithChanges(db, given).where('events.id', '=', anyOfTheIds(given)),
);

/** All that starts at the open parishes within the span, each with its event. */
export async function loadSlots(db: Database, parishIds: string[], span: Span) {
  const events = await loadOfParishes(db, { ids: parishIds, ...span });

  return slotsOf(events, () => span);
}

/** The same for chosen events. `firsts` gives, by id, where in the span to begin with each. */
export async function loadSlotsOfEvents(db: Database, firsts: Map<string, string>, span: Span) {
  const events = await loadByIds(db, { ids: [...firsts.keys()], ...span });

  return slotsOf(events, ({ id }) => ({ first: firsts.get(id) ?? span.first, last: span.last }));
}

function slotsOf(
  events: (StoredEvent & { changes: OccurrenceChange[] })[],
  spanOf: (event: StoredEvent) => Span,
) {
  const found = [];

  for (const event of events) {
    for (const slot of expandSchedule(event, spanOf(event))) found.push({ event, slot });

    if (found.length > limits.occurrencesAtOnce) {
      throw new Refusal('too_large', 'These dates hold too many occurrences. Ask for fewer days');
    }
  }
  return found;
}

// If PostgreSQL could see how short the list is, it would make a new plan for every call.
function anyOfTheIds(given: Given<Wanted>) {
  return sql<string>`any((select ${given('ids')}::text[])::text[])`;
}

/** The events that may start within the span, each with the changes that touch the span. */
function selectWithChanges(db: Database, given: Given<Wanted>) {
  const [first, last] = [given('first'), given('last')];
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
    .where(
      sql<boolean>`(rrule is not null or local_start between ${first} and ${last} or changes <> '[]')`,
    )
    .where('parishes.closedAt', 'is', null)
    .orderBy('category')
    .orderBy('events.id');
}
