import {
  describeRecurrence,
  eventCategories,
  recurrenceOfRule,
  type EventFields,
} from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';

export const categoryNames = {
  mass: 'Mass',
  confession: 'Confession',
  adoration: 'Adoration',
  event: 'Event',
};

export const categoryOptions = eventCategories.map((value) => ({
  value,
  label: categoryNames[value],
}));

export const scopeNames = {
  one: 'This date only',
  following: 'This and following',
  all: 'All dates',
};

/** Writes the parish's own date or time, wherever the browser is. */
function wallClock(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });

  return (time: string) =>
    format.format(new Date(`${time.slice(0, 10)}T${time.slice(11, 16) || '00:00'}Z`));
}

export const monthName = wallClock({ month: 'long', year: 'numeric' });
export const weekdayName = wallClock({ weekday: 'short' });
export const dayName = wallClock({ weekday: 'long', month: 'long', day: 'numeric' });
export const fullDate = wallClock({ dateStyle: 'full' });
export const clockTime = wallClock({ timeStyle: 'short' });
const shortDate = wallClock({ month: 'short', day: 'numeric' });

export function timesOf({ start, end, allDay }: Pick<EventFields, 'start' | 'end' | 'allDay'>) {
  const lastDay = addDays(end.slice(0, 10), allDay ? -1 : 0);

  if (start.startsWith(lastDay))
    return allDay ? 'All day' : `${clockTime(start)} – ${clockTime(end)}`;
  if (allDay) return `${shortDate(start)} – ${shortDate(lastDay)}`;

  return `${shortDate(start)}, ${clockTime(start)} – ${shortDate(end)}, ${clockTime(end)}`;
}

export function repeatsOf(
  { rrule, start }: Pick<EventFields, 'rrule' | 'start'>,
  timezone: string,
) {
  return describeRecurrence(recurrenceOfRule(rrule, start, timezone), start, 'en');
}

export function dotted(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}
