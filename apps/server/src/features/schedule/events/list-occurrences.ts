import {
  type Church,
  eventCategories,
  type Occurrence,
  type OccurrencesQuery,
  recurrenceOfRule,
  toWallTime,
} from '@parish/contract';
import { weekOfMonth } from '@parish/liturgy/dates';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { giveWay } from '../../../give-way';
import { listChurches } from '../../parishes/churches/churches';
import { dayStatusOf } from './day-status';
import { detailsOf, type EventSlot, groupByStart, type ScheduledEvent } from './expand-events';
import { loadSlots } from './load-slots';
import type { Slot } from './schedule';
import { spanOfDates } from './span';
import type { StoredEvent } from './stored-event';
import { formatZonedTime } from './zoned-time';

const occurrencesInPiece = 1_000;

export async function listOccurrences(
  { db }: Context,
  { parishIds, from, to }: OccurrencesQuery,
): Promise<Occurrence[]> {
  const found = await loadSlots(db, parishIds, spanOfDates(from, to));
  const occurrences: Occurrence[] = [];

  for await (const piece of occurrencesInOrder(db, parishIds, found)) occurrences.push(...piece);

  return occurrences;
}

/** The slots as occurrences, in time order. Each piece is made only when it is asked for. */
export async function* occurrencesInOrder(
  db: Database,
  parishIds: string[],
  found: EventSlot[],
): AsyncGenerator<Occurrence[]> {
  // Most parishes have one church, and are spared this query.
  const namesChurch = found.some(({ event, slot }) => detailsOf(event, slot).churchId !== null);
  const churches = namesChurch ? await listChurches(db, parishIds) : [];

  const byParish = ({ event: a }: EventSlot, { event: b }: EventSlot) =>
    parishIds.indexOf(a.parishId) - parishIds.indexOf(b.parishId) ||
    eventCategories.indexOf(a.category) - eventCategories.indexOf(b.category) ||
    a.id.localeCompare(b.id);

  let piece: Occurrence[] = [];

  for (const atOneTime of groupByStart(found)) {
    for (const { event, slot } of atOneTime.sort(byParish)) {
      piece.push(toOccurrence(event, slot, churches));
      if (piece.length < occurrencesInPiece) continue;

      yield piece;
      piece = [];
      await giveWay();
    }
  }
  if (piece.length > 0) yield piece;
}

export function toOccurrence(event: ScheduledEvent, slot: Slot, churches: Church[]): Occurrence {
  const details = detailsOf(event, slot);
  const start = formatZonedTime(slot.start);
  const end = formatZonedTime(slot.end);
  const isAtUsualTime = slot.originalMinute === slot.start.wallMinute;
  const { title, category, occasion } = details;
  const routine = isRoutine(event, slot);

  // One date of an all-day series may have been moved to a time of day.
  const allDay = details.allDay && start.includes('T00:00') && end.includes('T00:00');

  return {
    eventId: event.id,
    firstEventId: event.firstEventId ?? undefined,
    parishId: event.parishId,
    title,
    category,
    occasion: occasion || undefined,
    start,
    end,
    localDate: slot.start.date,
    originalStart: isAtUsualTime ? start.slice(0, 16) : toWallTime(slot.originalMinute),
    allDay,
    repeats: event.rrule !== null,
    routine,
    weekOfMonth: isAtUsualTime ? weekInRule(event, start) : undefined,
    season: event.rrule && event.season ? event.season : undefined,
    ...dayStatusOf({ event, slot }, { title, category, allDay, occasion, routine }),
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

function weekInRule({ rrule, timezone }: StoredEvent, start: string): Occurrence['weekOfMonth'] {
  if (!rrule?.includes('FREQ=MONTHLY')) return undefined;

  const recurrence = recurrenceOfRule(rrule, start, timezone);
  if (recurrence.kind !== 'monthlyByWeekday') return undefined;

  return recurrence.weeks.find((week) => week === weekOfMonth(start)) ?? -1;
}
