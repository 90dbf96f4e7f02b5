import type { Ending, Pattern, Recurrence, Weekday } from '@parish/contract';
import { formatWallTime, formatWeekday } from './date-formats';

const dayName = (day: Weekday) => formatWeekday(day, 'weekday', 'es-US');
const dayAndMonth = (date: string) => formatWallTime(date, 'monthAndDay', 'es-US');

const weekNames = {
  1: 'primer',
  2: 'segundo',
  3: 'tercer',
  4: 'cuarto',
  5: 'quinto',
  [-1]: 'último',
};

export function inSpanish(recurrence: Recurrence, firstDate: string): string {
  if (recurrence.kind === 'once') return 'no se repite';
  if (recurrence.kind === 'custom') return 'se repite según una regla de otro calendario';

  return days(recurrence, firstDate) + ending(recurrence.ending);
}

function days(pattern: Pattern, firstDate: string): string {
  const { interval } = pattern;
  const every = (one: string, many: string) =>
    interval === 1 ? `cada ${one}` : `cada ${interval} ${many}`;

  switch (pattern.kind) {
    case 'daily':
      return every('día', 'días');
    case 'weekly': {
      const names = list(pattern.weekdays.map(dayName));
      if (interval > 1) return `cada ${interval} semanas, el ${names}`;
      if (pattern.weekdays.length === 7) return 'cada día';

      return pattern.weekdays.join() === 'MO,TU,WE,TH,FR' ? 'de lunes a viernes' : `cada ${names}`;
    }
    case 'monthlyByWeekday': {
      const weeks = list(pattern.weeks.map((week) => weekNames[week]));

      return `el ${weeks} ${dayName(pattern.weekday)} de ${every('mes', 'meses')}`;
    }
    case 'monthlyByDate':
      return `el día ${Number(firstDate.slice(8))} de ${every('mes', 'meses')}`;
    case 'yearly':
      return `${every('año', 'años')}, el ${dayAndMonth(firstDate)}`;
  }
}

function ending(end: Ending): string {
  if (end.kind === 'never') return '';
  if (end.kind === 'until') return `, hasta el ${dayAndMonth(end.date)} de ${end.date.slice(0, 4)}`;

  return end.count === 1 ? ', una vez' : `, ${end.count} veces`;
}

function list(words: string[]): string {
  return words.join(', ').replace(/, ([^,]+)$/, ' y $1');
}
