import type { Occurrence } from '@parish/contract';
import { addDays, addMonths, monthOf } from '@parish/liturgy/dates';
import type { EventChoice } from './reminder-choices';

/** It stays the same when one date is moved, and when the whole series changes its hour. */
export function originalDateOf({ originalStart }: Occurrence) {
  return originalStart.slice(0, 10);
}

export function originalTimeOf({ originalStart }: Occurrence) {
  return originalStart.slice(11);
}

/** It stays the same when staff change "this and following". */
export function seriesIdOf({ firstEventId, eventId }: Occurrence) {
  return firstEventId ?? eventId;
}

/** A link or a saved choice may name the series, or the part of it that the occurrence is in. */
export function belongsTo(occurrence: Occurrence, eventId: string) {
  return occurrence.eventId === eventId || seriesIdOf(occurrence) === eventId;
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
  const own = wholeSeriesOf(choice.eventId, occurrences);
  const series = oneADay([...own, ...replacementOf(choice, own, occurrences)], choice.time);
  if (choice.date === null) return series;

  const onDate = series.filter((occurrence) => originalDateOf(occurrence) === choice.date);

  // Moving an event that does not repeat changes its original date too, so any date matches.
  return onDate.length > 0 ? onDate : own.filter(({ repeats }) => !repeats);
}

function wholeSeriesOf(eventId: string, occurrences: Occurrence[]) {
  const known = occurrences.find((each) => belongsTo(each, eventId));

  return known ? occurrences.filter((each) => seriesIdOf(each) === seriesIdOf(known)) : [];
}

/**
 * An imported calendar ends a series and starts another without linking the two. The new one is
 * known by having the same title, being new since the choice, and starting after the old one's end.
 */
function replacementOf(choice: EventChoice, own: Occurrence[], occurrences: Occurrence[]) {
  const lastDate = own.at(-1)?.localDate ?? '';
  const alongside = occurrences.filter(({ localDate }) => localDate <= lastDate);
  const otherIds = [...choice.namesakeIds, ...alongside.map(seriesIdOf)];
  const isNew = (each: Occurrence) => !otherIds.some((id) => belongsTo(each, id));

  return occurrences.filter((each) => each.repeats && each.title === choice.title && isNew(each));
}

/** Where a rule gives several starts a day, the one at the chosen time, or else the first. */
function oneADay(series: Occurrence[], time: string) {
  const byDate = new Map<string, Occurrence>();

  for (const occurrence of series) {
    const date = originalDateOf(occurrence);
    if (!byDate.has(date) || originalTimeOf(occurrence) === time) byDate.set(date, occurrence);
  }

  return [...byDate.values()];
}
