import { eventCategories, type EventCategory, EventDetails, limits } from '@parish/contract';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { loadClosedDates } from './closed-dates';
import { type EventSlot, expandEvents, type ScheduledEvent } from './expand-events';
import { type Span, splitSpan } from './span';
import { selectEvents } from './stored-event';

const ChangedDetails = EventDetails.partial().nullable();

// One series is expanded without giving way, and it may be hourly.
const daysAtOnce = 62;

/** All that starts at the open parishes within the span, each with its event. */
export async function loadSlots(
  db: Database,
  parishIds: string[],
  span: Span,
  most: number = limits.occurrencesAtOnce,
) {
  const events = await loadEvents(db, parishIds, span);
  let found: EventSlot[] = [];

  for (const days of splitSpan(span, daysAtOnce)) {
    found = found.concat(await expandEvents(events, () => days, most - found.length));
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
  const closedDates = await loadClosedDates(db, parishIds, { first, last });

  const events = await selectEvents(db)
    .select('calendarRegion')
    .where('parishId', '=', anyOf(parishIds))
    .where('endsBy', '>=', first)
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

  return events.map((event) => ({
    ...event,
    changes: changes.get(event.id) ?? [],
    closedDates: closedDates.get(event.parishId) ?? [],
  }));
}

/** By event: those that take a date out of the span, bring one into it or alter one in it. */
async function loadChanges(db: Database, parishIds: string[], { first, last }: Span) {
  const rows = await db
    .selectFrom('occurrenceChanges')
    .innerJoin('events', 'events.id', 'eventId')
    .selectAll('occurrenceChanges')
    .where('parishId', '=', anyOf(parishIds))
    .where('endsBy', '>=', first)
    .where(({ or, between }) =>
      or([between('originalStart', first, last), between('movedStart', first, last)]),
    )
    .execute();

  const changes = rows.map((row) => ({ ...row, details: ChangedDetails.parse(row.details) }));
  return Map.groupBy(changes, ({ eventId }) => eventId);
}
