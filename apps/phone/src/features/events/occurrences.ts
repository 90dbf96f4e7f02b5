import type { Occurrence } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { eveningBegins } from '@parish/liturgy/vocabulary';

export function keyOf(occurrence: Occurrence) {
  return `${occurrence.eventId} ${occurrence.originalStart}`;
}

/** The wall-clock time of day at which it starts, as `17:30`. */
export function startTimeOf(occurrence: Occurrence) {
  return occurrence.start.slice(11, 16);
}

/** The hour that decides a Mass's readings. Staff may count an afternoon Mass for the next day. */
export function liturgicalTimeOf(mass: Occurrence) {
  const { localDate, countsFor = localDate } = mass;
  const isEarlyVigil = countsFor > localDate && startTimeOf(mass) < eveningBegins;

  return isEarlyVigil ? eveningBegins : startTimeOf(mass);
}

/** In time order, and once each: both months hold what runs from one into the next. */
export function joinMonths(months: Occurrence[][]) {
  const byDateOfEvent = new Map(months.flat().map((each) => [keyOf(each), each]));

  return inTimeOrder([...byDateOfEvent.values()]);
}

/** The sort is stable, so occurrences at one instant keep the order that they came in. */
function inTimeOrder(occurrences: Occurrence[]) {
  return occurrences
    .map((occurrence) => ({ occurrence, instant: Date.parse(occurrence.start) }))
    .sort((a, b) => a.instant - b.instant)
    .map(({ occurrence }) => occurrence);
}

export function hasStarted(occurrence: Occurrence, now: Date) {
  return new Date(occurrence.start) <= now;
}

export function hasEnded(occurrence: Occurrence, now: Date) {
  return new Date(occurrence.end) <= now;
}

/** An all-day event ends at the midnight after its last day. */
export function lastDateOf({ end, allDay }: Pick<Occurrence, 'end' | 'allDay'>) {
  const endDate = end.slice(0, 10);

  return allDay ? addDays(endDate, -1) : endDate;
}
