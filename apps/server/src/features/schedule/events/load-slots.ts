import {
  addMinutes,
  eventCategories,
  type EventCategory,
  EventDetails,
  limits,
  minutesInDay,
} from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { loadClosedDates } from './closed-dates';
import { touches } from './day-status';
import { type EventSlot, expandEvents, type ScheduledEvent } from './expand-events';
import { longestMinutesOf, type Schedule } from './schedule';
import { type Span, splitSpan, startingEarlier } from './span';
import { selectEvents } from './stored-event';
import { withoutCopies } from './without-copies';

const ChangedDetails = EventDetails.partial().nullable();

// One series is expanded without giving way, and it may be hourly.
const daysAtOnce = 62;

const longestEventMinutes = limits.eventLengthDays * minutesInDay;

// A start that daylight saving skips is put off by an hour, and so is its end.
const clockChangeMinutes = 60;

/** All that runs at the open parishes on the span's dates, once each, with its event. */
export async function loadSlots(db: Database, parishIds: string[], span: Span, most?: number) {
  return withoutCopies(await loadSlotsWithCopies(db, parishIds, span, most));
}

export async function loadSlotsWithCopies(
  db: Database,
  parishIds: string[],
  span: Span,
  most?: number,
) {
  return slotsWithin(await loadEvents(db, parishIds, span), span, most);
}

export async function slotsWithin(
  loaded: ScheduledEvent[],
  span: Span,
  most: number = limits.occurrencesAtOnce,
) {
  const events = loaded.filter(({ perpetual, changes }) => !perpetual || changes.length > 0);
  let found: EventSlot[] = [];

  for (const days of splitSpan(span, daysAtOnce)) {
    const spanOf = (event: Schedule) =>
      days.first === span.first ? reachingBack(days, event) : days;

    found = found.concat(await expandEvents(events, spanOf, most - found.length));
  }

  const firstDate = span.first.slice(0, 10);

  return found
    .filter(isListed)
    .filter((each) => each.slot.start.date >= firstDate || touches(each, firstDate));
}

/** Perpetual Adoration is a standing note. Only a cancelled or changed date of it is listed. */
function isListed({ event, slot }: EventSlot): boolean {
  return !event.perpetual || slot.change?.routine === false;
}

/** Far enough back for what may still be under way. */
export function reachingBack(span: Span, schedule: Schedule): Span {
  return startingEarlier(span, longestMinutesOf(schedule) + clockChangeMinutes);
}

/** The open parishes' events that may run within the span, each with its changes there. */
export async function loadEvents(
  db: Database,
  parishIds: string[],
  asked: Span,
  categories: readonly EventCategory[] = eventCategories,
): Promise<ScheduledEvent[]> {
  const span = startingEarlier(asked, clockChangeMinutes);
  const { first, last } = span;
  const changes = await loadChanges(db, parishIds, span);
  const closedDates = await loadClosedDates(db, parishIds, startingEarlier(span, minutesInDay));

  const imported = sql<boolean>`exists (
    select from imported_events where event_id in (events.id, events.first_event_id)
  )`;

  const events = await selectEvents(db)
    .select(['calendarRegion', imported.as('imported')])
    .where('parishId', '=', anyOf(parishIds))
    .where('endsBy', '>=', first)
    .where('closedAt', 'is', null)
    .where(({ eb, and, or }) =>
      or([
        // A changed date may have any time and category, whatever its event has.
        eb('events.id', '=', anyOf([...changes.keys()])),
        and([
          eb('category', 'in', categories),
          or([eb('rrule', 'is not', null), eb('localStart', '<=', last)]),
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
  const earliest = addMinutes(first, -longestEventMinutes);
  const usualEnd = sql<string>`original_start + (local_end - local_start)`;

  const rows = await db
    .selectFrom('occurrenceChanges')
    .innerJoin('events', 'events.id', 'eventId')
    .selectAll('occurrenceChanges')
    .where('parishId', '=', anyOf(parishIds))
    .where('endsBy', '>=', first)
    .where(({ or, between }) =>
      or([
        between('originalStart', earliest, last).and(usualEnd, '>=', first),
        between('movedStart', earliest, last).and('movedEnd', '>=', first),
      ]),
    )
    .execute();

  const changes = rows.map((row) => ({ ...row, details: ChangedDetails.parse(row.details) }));
  return Map.groupBy(changes, ({ eventId }) => eventId);
}
