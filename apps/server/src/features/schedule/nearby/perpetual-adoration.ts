import { weekdayOf } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import { eveningBegins } from '@parish/liturgy/vocabulary';
import type { EventSlot, ScheduledEvent } from '../events/expand-events';
import { isTriduumDate } from '../events/feasts';
import { expandSchedule } from '../events/schedule';
import { type Span, spanOfDates } from '../events/span';

/** One slot for each church with Perpetual Adoration: the span's first day on which it is open. */
export function perpetualSlots(events: ScheduledEvent[], span: Span): EventSlot[] {
  const perpetual = events.filter((event) => event.perpetual);
  const byChurch = new Map(perpetual.map((event) => [event.churchId ?? event.parishId, event]));

  return [...byChurch.values()].flatMap((event) => firstOpenDay(event, span) ?? []);
}

function firstOpenDay(event: ScheduledEvent, span: Span): EventSlot | undefined {
  for (const date of datesBetween(span.first.slice(0, 10), span.last.slice(0, 10))) {
    const localEnd = closingTimeOn(date);
    if (!localEnd || localEnd <= span.first || isOffOn(event, date)) continue;

    const day = { ...event, localStart: `${date}T00:00`, localEnd, rrule: null, changes: [] };
    const [slot] = expandSchedule(day, spanOfDates(date, date));

    return slot && { event: { ...event, allDay: true }, slot };
  }
  return undefined;
}

/** The Blessed Sacrament is not exposed from the Mass of the Lord's Supper until Easter. */
function closingTimeOn(date: string): string | undefined {
  if (!isTriduumDate(date)) return `${addDays(date, 1)}T00:00`;

  return weekdayOf(date) === 'TH' ? `${date}T${eveningBegins}` : undefined;
}

/** A day with any hour cancelled or moved is not offered as open throughout. */
function isOffOn({ localStart, closedDates, changes }: ScheduledEvent, date: string): boolean {
  const isInterrupted = changes
    .filter(({ originalStart }) => originalStart.startsWith(date))
    .some(({ cancelled, movedStart, routine }) => cancelled || (movedStart && !routine));

  return date < localStart.slice(0, 10) || closedDates.includes(date) || isInterrupted;
}
