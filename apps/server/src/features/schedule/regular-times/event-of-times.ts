// Regular times are stored as events, so that every view expands them in the same way.
import {
  addMinutes,
  minutesBetween,
  type Recurrence,
  recurrenceOfRule,
  ruleOfRecurrence,
  weekdayOf,
  weekdays,
} from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { addDays } from '@parish/liturgy/dates';
import { givesStart } from '../events/recurrence';
import type { StoredEvent } from '../events/stored-event';
import { wholeDay } from './perpetual-times';
import { rowOf, type TimeGroup, timesOfRow } from './rows';
import { firstDateOf, type GivenTime, type Time } from './time';

export const usualTitles = { mass: 'Mass', confession: 'Confession', adoration: 'Adoration' };

// Guessing an end for Confession or Adoration would send latecomers to a locked church.
const usualMinutes = { mass: 60, confession: 0, adoration: 0 };

const forEver = { interval: 1, ending: { kind: 'never' } } as const;

/** The fields of the event that gives these times from a date on. */
export function eventOfTimes(group: TimeGroup, from: string) {
  const [first] = group;
  const { category, start, season, language, churchId, location, notes } = first;
  const [date = from] = group.map((time) => firstDateOf(time, from)).sort();

  return {
    category,
    localStart: `${date}T${start}`,
    localEnd: endOn(date, first),
    rrule: ruleOfRecurrence(recurrenceOf(group)),
    season,
    language,
    churchId,
    location,
    notes,
  };
}

function recurrenceOf(group: TimeGroup): Recurrence {
  const [{ date, week, weekday }] = group;
  const { weekdays, weeks } = rowOf(group);

  if (date) return { kind: 'once' };
  if (week === null) return { kind: 'weekly', weekdays, ...forEver };

  return { kind: 'monthlyByWeekday', weekday, weeks, ...forEver };
}

function endOn(date: string, { category, start, end }: GivenTime): string {
  if (end === null) return addMinutes(`${date}T${start}`, usualMinutes[category]);

  return `${end > start ? date : addDays(date, 1)}T${end}`;
}

/** An end that is the usual one becomes null, so that two ways of saying it compare as equal. */
export function withPlainEnd<Each extends GivenTime>(time: Each): Each {
  if (time.category !== 'mass' || time.end === null) return time;

  const isUsual = endOn('2000-01-01', { ...time, end: null }).endsWith(time.end);
  return isUsual ? { ...time, end: null } : time;
}

/** None, unless the event is a Mass, Confession or Adoration that repeats plainly and has no end. */
export function regularTimesOf(event: StoredEvent): Time[] {
  if (event.perpetual) return wholeDaysOf(event);

  const days = daysOf(recurrenceOfRule(event.rrule, event.localStart, event.timezone));

  return days ? timesOn(days, event) : [];
}

/** The time of an event that happens once. */
export function datedTimesOf(event: StoredEvent): Time[] {
  const date = event.localStart.slice(0, 10);
  const times = timesOn({ weekdays: [weekdayOf(date)], weeks: [] }, event);

  return times.map((time) => ({ ...time, date }));
}

type Days = Pick<TimeRow, 'weekdays' | 'weeks'>;

function daysOf(recurrence: Recurrence): Days | undefined {
  if (recurrence.kind === 'once' || recurrence.kind === 'custom') return undefined;
  if (recurrence.interval !== 1 || recurrence.ending.kind !== 'never') return undefined;

  switch (recurrence.kind) {
    case 'daily':
      return { weekdays: [...weekdays], weeks: [] };
    case 'weekly':
      return { weekdays: recurrence.weekdays, weeks: [] };
    case 'monthlyByWeekday':
      return { weekdays: [recurrence.weekday], weeks: recurrence.weeks };
    default:
      return undefined;
  }
}

function timesOn(days: Days, event: StoredEvent): Time[] {
  const { category, localStart, localEnd } = event;
  const minutes = minutesBetween(localStart, localEnd);
  if (category === 'event' || event.allDay || minutes > 24 * 60) return [];

  const hours = { start: localStart.slice(11), end: minutes === 0 ? null : localEnd.slice(11) };

  return timesOfRow({ ...days, ...hours, ...detailsOf(event), category }).map(withPlainEnd);
}

/** Whether the event is hourly, daily or all-day. A directory's "to 23:59" stays as it was given. */
function wholeDaysOf(event: StoredEvent): Time[] {
  const days = { weekdays: [...weekdays], weeks: [] };
  const hours = event.localEnd.endsWith('23:59') ? { ...wholeDay, end: '23:59' } : wholeDay;

  return timesOfRow({ ...days, ...hours, ...detailsOf(event), category: 'adoration' });
}

function detailsOf({ id, season, language, churchId, location, notes }: StoredEvent) {
  return { eventId: id, season, language, churchId, location, notes };
}

/**
 * True if these events already have a time's next two dates. One could be a monthly event's.
 * Seasons are ignored, so that the answer is the same in January as in July.
 */
export function isGivenBy(events: StoredEvent[], time: Time, today: string): boolean {
  const first = firstDateOf(time, today);
  const second = firstDateOf(time, addDays(first, 1));
  const alike = events.filter(
    ({ category, churchId }) => category === time.category && churchId === time.churchId,
  );

  return [first, second].every((date) =>
    alike.some((event) => givesStart({ ...event, season: null }, `${date}T${time.start}`)),
  );
}
