import { weekdays } from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { formatWeekday } from '@parish/presentation';
import { clockTime } from '../../ui/dates';
import { weekNames } from '../events/words';

const list = new Intl.ListFormat('en');

/** "Monday–Friday", or "First and Third Saturday". */
export function daysOf(row: TimeRow): string {
  const names = row.weekdays.map((day) => formatWeekday(day, 'weekday', 'en-US'));
  const isRun = names.length > 2 && weekdays.join().includes(row.weekdays.join());
  const days = isRun ? `${names[0]}–${names.at(-1)}` : list.format(names);

  if (row.weeks.length > 0)
    return `${list.format(row.weeks.map((week) => weekNames[week]))} ${days}`;

  return names.length === weekdays.length ? 'Every day' : days;
}

export function hoursOf({ start, end }: TimeRow): string {
  const timeOfDay = (time: string) => clockTime(`2000-01-01T${time}`);
  if (end === null) return timeOfDay(start);

  return `${timeOfDay(start)} – ${timeOfDay(end)}${end <= start ? ' the next day' : ''}`;
}

/** Weekly times from Sunday on, then monthly ones. */
export function byDayAndHour(a: TimeRow, b: TimeRow): number {
  const firstDay = (row: TimeRow) => weekdays.findIndex((day) => row.weekdays.includes(day));

  return (
    Math.sign(a.weeks.length) - Math.sign(b.weeks.length) ||
    firstDay(a) - firstDay(b) ||
    a.start.localeCompare(b.start)
  );
}
