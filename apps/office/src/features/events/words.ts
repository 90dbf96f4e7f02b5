import { eventCategories, recurrenceOfRule, type EventFields } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { describeRecurrence } from '@parish/presentation';
import { clockTime, shortDate } from '../../ui/dates';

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

export const shortDayNames = {
  SU: 'Sun',
  MO: 'Mon',
  TU: 'Tue',
  WE: 'Wed',
  TH: 'Thu',
  FR: 'Fri',
  SA: 'Sat',
};

export const weekNames = {
  1: 'First',
  2: 'Second',
  3: 'Third',
  4: 'Fourth',
  5: 'Fifth',
  [-1]: 'Last',
};

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export function languageName(code: string): string {
  return languageNames.of(code) ?? code;
}

export const scopeNames = {
  one: 'This date only',
  following: 'This and following',
  all: 'All dates',
};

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
