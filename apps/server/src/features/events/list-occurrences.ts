import type { Occurrence, OccurrencesQuery } from '@parish/contract';
import type { Context } from '../../context';
import { loadEvents, type StoredEvent } from './load-events';
import { expandSchedule, type Slot } from './schedule';
import { formatZonedTime } from './zoned-time';

export async function listOccurrences(
  { db }: Context,
  { parishIds, from, to }: OccurrencesQuery,
): Promise<Occurrence[]> {
  const span = { first: `${from}T00:00`, last: `${to}T23:59` };
  const events = await loadEvents(db, parishIds, span);

  const found = events.flatMap((event) =>
    expandSchedule(event, span).map((slot) => ({ event, slot })),
  );

  found.sort(
    (a, b) =>
      a.slot.start.instant - b.slot.start.instant ||
      parishIds.indexOf(a.event.parishId) - parishIds.indexOf(b.event.parishId),
  );

  return found.map(({ event, slot }) => toOccurrence(event, slot));
}

function toOccurrence(event: StoredEvent, slot: Slot): Occurrence {
  return {
    eventId: event.id,
    parishId: event.parishId,
    title: event.title,
    category: event.category,
    start: formatZonedTime(slot.start),
    end: formatZonedTime(slot.end),
    localDate: slot.start.date,
    cancelled: slot.cancelled,
    location: event.location,
    notes: event.notes,
    language: event.language,
  };
}
