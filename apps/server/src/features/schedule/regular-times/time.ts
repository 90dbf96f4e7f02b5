import {
  isInSeason,
  limits,
  type RegularTime,
  type StandingNote,
  weekdayOf,
} from '@parish/contract';
import { addDays, monthOf, weekOfMonth } from '@parish/liturgy/dates';
import { Refusal } from '../../../refusal';

/** A time as a schedule or a directory gives it. With a `date`, it happens on that day only. */
export interface GivenTime extends RegularTime {
  date?: string;
  /** The directory's ID under which it stands. One church may be listed under several. */
  listingId?: string;
}

export interface GivenSchedule {
  times: GivenTime[];
  notes: StandingNote[];
}

export function isEmpty({ times, notes }: GivenSchedule): boolean {
  return times.length === 0 && notes.length === 0;
}

/** A time of one parish. An event holds one for each of its weekdays. */
export interface Time extends GivenTime {
  eventId: string | null;
  churchId: string | null;
  season: string | null;
}

export function startsTogether(a: GivenTime, b: GivenTime): boolean {
  return a.week === b.week && a.date === b.date && isSameHour(a, b);
}

/** The same category, weekday and start, in whichever weeks. */
export function isSameHour(a: GivenTime, b: GivenTime): boolean {
  return a.start === b.start && a.weekday === b.weekday && a.category === b.category;
}

export function isIdentical(a: Time, b: Time): boolean {
  const details = ['end', 'season', 'language', 'churchId', 'location', 'notes'] as const;

  return startsTogether(a, b) && details.every((name) => a[name] === b[name]);
}

export function areIdentical(had: Time[], has: Time[]): boolean {
  return had.length === has.length && had.every((a) => has.some((b) => isIdentical(a, b)));
}

/** The first date of a time, on or after another, whether or not it is in season. */
export function firstDateOf({ date, weekday, week }: GivenTime, from: string): string {
  if (date) return date;

  let first = from;
  while (weekdayOf(first) !== weekday) first = addDays(first, 1);
  while (!isInWeek(first, week)) first = addDays(first, 7);

  return first;
}

export function fallsOn(time: Time, date: string): boolean {
  return firstDateOf(time, date) === date && (!time.season || isInSeason(date, time.season));
}

function isInWeek(date: string, week: RegularTime['week']): boolean {
  if (week === null) return true;
  if (week === -1) return monthOf(addDays(date, 7)) !== monthOf(date);

  return weekOfMonth(date) === week;
}

export function excessOf({ times, notes }: GivenSchedule): string | undefined {
  if (times.length > limits.regularTimes) {
    return `A parish can have ${limits.regularTimes} regular times at most`;
  }
  if (notes.length > limits.standingNotes) {
    return `A parish can have ${limits.standingNotes} standing notes at most`;
  }
  return undefined;
}

export function checkLimits(schedule: GivenSchedule): void {
  const excess = excessOf(schedule);
  if (excess) throw new Refusal('too_large', excess);
}
