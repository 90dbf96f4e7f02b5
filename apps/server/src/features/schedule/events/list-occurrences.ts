import {
  type Church,
  eventCategories,
  type Occurrence,
  type OccurrencesQuery,
  recurrenceOfRule,
  toWallTime,
} from '@parish/contract';
import type { Context } from '../../../context';
import { listChurches } from '../../parishes/churches/churches';
import { loadSlots } from './load-slots';
import type { Slot } from './schedule';
import { spanOfDates } from './span';
import type { StoredEvent } from './stored-event';
import { yieldsToTriduum } from './triduum';
import { formatZonedTime } from './zoned-time';

export async function listOccurrences(
  { db }: Context,
  { parishIds, from, to }: OccurrencesQuery,
): Promise<Occurrence[]> {
  const found = await loadSlots(db, parishIds, spanOfDates(from, to));

  found.sort(
    (a, b) =>
      a.slot.start.instant - b.slot.start.instant ||
      parishIds.indexOf(a.event.parishId) - parishIds.indexOf(b.event.parishId) ||
      eventCategories.indexOf(a.event.category) - eventCategories.indexOf(b.event.category) ||
      a.event.id.localeCompare(b.event.id),
  );

  // Most parishes have one church, and are spared the second query.
  const namesChurch = found.some(({ event, slot }) => detailsOf(event, slot).churchId !== null);
  const churches = namesChurch ? await listChurches(db, parishIds) : [];

  return found.map(({ event, slot }) => toOccurrence(event, slot, churches));
}

export function detailsOf(event: StoredEvent, { change }: Slot) {
  return change?.details ? { ...event, ...change.details } : event;
}

export function toOccurrence(event: StoredEvent, slot: Slot, churches: Church[]): Occurrence {
  const details = detailsOf(event, slot);
  const start = formatZonedTime(slot.start);
  const end = formatZonedTime(slot.end);
  const isAtUsualTime = slot.originalMinute === slot.start.wallMinute;
  const cancelReason = yieldsToTriduum(event, slot) ? 'triduum' : undefined;

  return {
    eventId: event.id,
    firstEventId: event.firstEventId ?? undefined,
    parishId: event.parishId,
    title: details.title,
    category: details.category,
    start,
    end,
    localDate: slot.start.date,
    originalStart: isAtUsualTime ? start.slice(0, 16) : toWallTime(slot.originalMinute),
    // One date of an all-day series may have been moved to a time of day.
    allDay: details.allDay && start.includes('T00:00') && end.includes('T00:00'),
    repeats: event.rrule !== null,
    routine: isRoutine(event, slot),
    weekOfMonth: isAtUsualTime ? weekOfMonth(event, start) : undefined,
    cancelled: cancelReason !== undefined || slot.change?.cancelled === true,
    cancelReason,
    church: churches.find(({ id }) => id === details.churchId) ?? null,
    location: details.location,
    notes: details.notes,
    language: details.language,
  };
}

function isRoutine({ rrule }: StoredEvent, { change }: Slot): boolean {
  const hasOwnTime = Boolean(change?.movedStart) && !change?.routine;

  return rrule !== null && !rrule.includes('FREQ=YEARLY') && !hasOwnTime;
}

function weekOfMonth({ rrule, timezone }: StoredEvent, start: string): Occurrence['weekOfMonth'] {
  if (!rrule?.includes('FREQ=MONTHLY')) return undefined;

  const recurrence = recurrenceOfRule(rrule, start, timezone);
  if (recurrence.kind !== 'monthlyByWeekday') return undefined;

  const fromTheStart = Math.ceil(Number(start.slice(8, 10)) / 7);

  return recurrence.weeks.find((week) => week === fromTheStart) ?? -1;
}

/**
 * A merged parish's id gives the kept parish's occurrences. They carry the id that was asked for,
 * because a phone shows only those whose `parishId` is among its favorites.
 */
export async function listUnderAskedIds(
  context: Context,
  query: OccurrencesQuery,
  parishIds: string[],
): Promise<Occurrence[]> {
  const occurrences = await listOccurrences(context, { ...query, parishIds });

  for (const occurrence of occurrences) {
    const askedId = query.parishIds[parishIds.indexOf(occurrence.parishId)];
    if (askedId) occurrence.parishId = askedId;
  }
  return occurrences;
}
