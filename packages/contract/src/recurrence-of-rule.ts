import { addDays } from '@parish/liturgy/dates';
import { weekdayOf, weeksOfMonth, type Ending, type Recurrence } from './recurrence';
import { dateOfUntil, partsOfRule, weekdays } from './rule';
import { wallTimeAt } from './wall-time';

type Parts = Map<string, string>;

/** `start` is the event's, on the wall clock of `timezone`. */
export function recurrenceOfRule(
  rrule: string | null,
  start: string,
  timezone: string,
): Recurrence {
  if (rrule === null) return { kind: 'once' };

  const parts = partsOfRule(rrule);
  const days = readDays(parts, start);
  if (!days) return { kind: 'custom', rrule };

  return { ...days, interval: intervalOf(parts), ending: readEnding(parts, start, timezone) };
}

function intervalOf(parts: Parts) {
  return Number(parts.get('INTERVAL') ?? 1);
}

function readDays(parts: Parts, start: string) {
  const filters = [...parts.keys()].filter((name) => name.startsWith('BY')).sort();
  const isStartsMonth = Number(parts.get('BYMONTH')) === Number(start.slice(5, 7));
  const isStartsDay = Number(parts.get('BYMONTHDAY')) === Number(start.slice(8, 10));
  const days = parts.get('BYDAY')?.split(',') ?? [weekdayOf(start)];

  switch ([parts.get('FREQ'), ...filters].join(' ')) {
    case 'DAILY':
      return { kind: 'daily' as const };
    case 'WEEKLY':
    case 'WEEKLY BYDAY':
      return readWeekly(parts, days, start);
    case 'MONTHLY BYDAY':
      return readMonthlyByWeekday(days);
    case 'MONTHLY':
      return { kind: 'monthlyByDate' as const };
    case 'MONTHLY BYMONTHDAY':
      return isStartsDay ? { kind: 'monthlyByDate' as const } : undefined;
    case 'YEARLY':
      return { kind: 'yearly' as const };
    case 'YEARLY BYMONTH BYMONTHDAY':
      return isStartsMonth && isStartsDay ? { kind: 'yearly' as const } : undefined;
    default:
      return undefined;
  }
}

function readWeekly(parts: Parts, days: string[], start: string) {
  // When weeks are skipped, the day that begins a week decides which days go with the start's.
  const weekStartMatters = intervalOf(parts) > 1 && days.some((day) => day !== weekdayOf(start));
  if (weekStartMatters && (parts.get('WKST') ?? 'MO') !== 'MO') return undefined;

  return { kind: 'weekly' as const, weekdays: weekdays.filter((day) => days.includes(day)) };
}

function readMonthlyByWeekday(days: string[]) {
  const weekday = weekdays.find((each) => days.every((day) => day.endsWith(each)));
  if (!weekday) return undefined;

  const weeks = weeksOfMonth.filter((week) => days.includes(`${week}${weekday}`));
  if (weeks.length !== days.length) return undefined;

  return { kind: 'monthlyByWeekday' as const, weeks, weekday };
}

function readEnding(parts: Parts, start: string, timezone: string): Ending {
  const count = parts.get('COUNT');
  if (count) return { kind: 'count', count: Number(count) };

  const until = parts.get('UNTIL');
  if (!until) return { kind: 'never' };

  const last = wallTimeOfUntil(until, timezone);
  const date = last.slice(0, 10);
  const endsBeforeTheHour = last.slice(11) < start.slice(11);

  return { kind: 'until', date: endsBeforeTheHour ? addDays(date, -1) : date };
}

/** UNTIL is a whole date, a time on the wall clock or, with a Z, an instant. */
export function wallTimeOfUntil(until: string, timezone: string): string {
  if (!until.includes('T')) return `${dateOfUntil(until)}T23:59`;

  const written = `${dateOfUntil(until)}T${until.slice(9, 11)}:${until.slice(11, 13)}`;

  // Some calendars write "for ever" as the end of 9999, which east of Greenwich is the year 10000.
  const isInstant = until.endsWith('Z') && !until.startsWith('9999');

  return isInstant ? wallTimeAt(new Date(`${written}:00Z`), timezone) : written;
}
