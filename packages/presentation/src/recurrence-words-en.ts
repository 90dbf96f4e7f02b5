import type { Ending, Pattern, Recurrence, Weekday } from '@parish/contract';
import { formatWallTime, formatWeekday } from './date-formats';

const dayName = (day: Weekday) => formatWeekday(day, 'weekday', 'en-US');
const monthAndDay = (date: string) => formatWallTime(date, 'monthAndDay', 'en-US');

const weekNames = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', 5: 'fifth', [-1]: 'last' };

export function inEnglish(recurrence: Recurrence, firstDate: string): string {
  if (recurrence.kind === 'once') return 'does not repeat';
  if (recurrence.kind === 'custom') return 'repeats by a rule from another calendar';

  return days(recurrence, firstDate) + ending(recurrence.ending);
}

function days(pattern: Pattern, firstDate: string): string {
  const { interval } = pattern;

  switch (pattern.kind) {
    case 'daily':
      return every(interval, 'day');
    case 'weekly': {
      const names = list(pattern.weekdays.map(dayName));
      if (interval > 1) return `${every(interval, 'week')} on ${names}`;
      if (pattern.weekdays.length === 7) return 'every day';

      return pattern.weekdays.join() === 'MO,TU,WE,TH,FR' ? 'every weekday' : `every ${names}`;
    }
    case 'monthlyByWeekday': {
      const weeks = list(pattern.weeks.map((week) => weekNames[week]));

      return `${weeks} ${dayName(pattern.weekday)} of ${every(interval, 'month')}`;
    }
    case 'monthlyByDate':
      return `day ${Number(firstDate.slice(8))} of ${every(interval, 'month')}`;
    case 'yearly':
      return `${every(interval, 'year')} on ${monthAndDay(firstDate)}`;
  }
}

function ending(end: Ending): string {
  if (end.kind === 'never') return '';
  if (end.kind === 'until') return `, until ${monthAndDay(end.date)}, ${end.date.slice(0, 4)}`;

  return end.count === 1 ? ', once' : `, ${end.count} times`;
}

function every(interval: number, unit: string): string {
  if (interval === 1) return `every ${unit}`;

  return interval === 2 ? `every other ${unit}` : `every ${interval} ${unit}s`;
}

function list(words: string[]): string {
  return words.join(', ').replace(/, ([^,]+)$/, ' and $1');
}
