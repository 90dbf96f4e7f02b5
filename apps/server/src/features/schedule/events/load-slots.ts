import { eventCategories, type EventCategory, EventDetails, limits } from '@parish/contract';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { expandSchedule, type OccurrenceChange, type Slot } from './schedule';
import type { Span } from './span';
import { selectEvents, type StoredEvent } from './stored-event';

export interface ScheduledEvent extends StoredEvent {
  changes: OccurrenceChange[];
}

export interface EventSlot {
  event: ScheduledEvent;
  slot: Slot;
}

const ChangedDetails = EventDetails.partial().nullable();

/** All that starts at the open parishes within the span, each with its event. */
export async function loadSlots(db: Database, parishIds: string[], span: Span) {
  const found: EventSlot[] = [];

  for (const event of await loadEvents(db, parishIds, span)) {
    for (const slot of expandSchedule(event, span)) found.push({ event, slot });

    if (found.length > limits.occurrencesAtOnce) {
      throw new Refusal('too_large', 'These dates hold too many occurrences. Ask for fewer days');
    }
  }
  return found;
}

/** The open parishes' events that may start within the span, each with its changes there. */
export async function loadEvents(
  db: Database,
  parishIds: string[],
  { first, last }: Span,
  categories: readonly EventCategory[] = eventCategories,
): Promise<ScheduledEvent[]> {
  const changes = await loadChanges(db, parishIds, { first, last });

  const events = await selectEvents(db)
    .where('parishId', '=', anyOf(parishIds))
    .where('closedAt', 'is', null)
    .where(({ eb, and, or, between }) =>
      or([
        // A changed date may have any time and category, whatever its event has.
        eb('events.id', '=', anyOf([...changes.keys()])),
        and([
          eb('category', 'in', categories),
          or([eb('rrule', 'is not', null), between('localStart', first, last)]),
        ]),
      ]),
    )
    .execute();

  return events.map((event) => ({ ...event, changes: changes.get(event.id) ?? [] }));
}

/** By event: those that take a date out of the span, bring one into it or alter one in it. */
async function loadChanges(db: Database, parishIds: string[], { first, last }: Span) {
  const rows = await db
    .selectFrom('occurrenceChanges')
    .innerJoin('events', 'events.id', 'eventId')
    .selectAll('occurrenceChanges')
    .where('parishId', '=', anyOf(parishIds))
    .where(({ or, between }) =>
      or([between('originalStart', first, last), between('movedStart', first, last)]),
    )
    .execute();

  const changes = rows.map((row) => ({ ...row, details: ChangedDetails.parse(row.details) }));
  return Map.groupBy(changes, ({ eventId }) => eventId);
}
