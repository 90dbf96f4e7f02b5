import type { Occurrence } from '@parish/contract';
import { addDays, addMonths, monthOf } from '@parish/liturgy/dates';
import type { EventChoice } from './reminder-choices';

/** It stays the same when one date is moved, and when the whole series changes its hour. */
export function originalDateOf({ originalStart }: Occurrence) {
  return originalStart.slice(0, 10);
}

/** This month and the next, and the month of a chosen date. */
export function monthsToWatch(date: string | null, today: string) {
  const thisMonth = monthOf(today);

  return [...new Set([thisMonth, addMonths(thisMonth, 1), monthOf(date ?? today)])].sort();
}

/** A single date is kept for a month after it, since it may have been put off. */
export function isSpent({ date }: EventChoice, today: string) {
  return date !== null && addDays(date, 31) < today;
}

/** Those of its parish's occurrences, which come in time order, that a choice is about. */
export function chosenOccurrences(choice: EventChoice, occurrences: Occurrence[]) {
  const own = occurrences.filter(({ eventId }) => eventId === choice.eventId);
  const series = [...own, ...continuationOf(choice, own, occurrences)];
  if (choice.date === null) return series;

  const onDate = series.filter((occurrence) => originalDateOf(occurrence) === choice.date);

  // An event that does not repeat takes its original date along when it moves.
  return onDate.length === 0 && own.length === 1 ? own : onDate;
}

/**
 * When staff change "this and following", the series ends and another with a new id goes on. It is
 * known by having the same title, being new since the choice, and starting after the old one's end.
 */
function continuationOf(choice: EventChoice, own: Occurrence[], occurrences: Occurrence[]) {
  const lastDate = own.at(-1)?.localDate ?? '';
  const alongside = occurrences.filter(({ localDate }) => localDate <= lastDate);
  const otherIds = new Set([...choice.namesakeIds, ...alongside.map(({ eventId }) => eventId)]);

  return occurrences.filter(
    ({ title, eventId }) => title === choice.title && !otherIds.has(eventId),
  );
}
