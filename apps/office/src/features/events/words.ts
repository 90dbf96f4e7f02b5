import { eventCategories, type EventFields, type Weekday } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { describeRule, dotted, formatWeekday, timeCategoryNames } from '@parish/presentation';
import { clockTime, shortDate } from '../../ui/dates';

export const categoryNames = { ...timeCategoryNames.en, event: 'Event' };

export const categoryOptions = eventCategories.map((value) => ({
  value,
  label: categoryNames[value],
}));

export const shortDayName = (day: Weekday) => formatWeekday(day, 'shortWeekday', 'en-US');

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

  // A directory often gives no end.
  if (end === start && !allDay) return clockTime(start);

  if (start.startsWith(lastDay))
    return allDay ? 'All day' : `${clockTime(start)} – ${clockTime(end)}`;
  if (allDay) return `${shortDate(start)} – ${shortDate(lastDay)}`;

  return `${shortDate(start)}, ${clockTime(start)} – ${shortDate(end)}, ${clockTime(end)}`;
}

export function describePiece(piece: EventFields, timezone: string): string {
  const repeats = describeRule(piece, timezone, 'en');

  return `From ${shortDate(piece.start)}: ${dotted(piece.title, repeats, timesOf(piece))}`;
}
