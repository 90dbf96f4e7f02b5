import {
  weekdayOf,
  weeksOfMonth,
  type Ending,
  type Recurrence,
  type Weekday,
} from '@parish/contract';
import { addDays, addMonths, monthOf, monthRange, weekOfMonth } from '@parish/liturgy/dates';

export const repeatChoices = [
  'once',
  'daily',
  'weekdays',
  'weekly',
  'monthlyByWeekday',
  'monthlyByDate',
  'yearly',
] as const;
type RepeatChoice = (typeof repeatChoices)[number];

export const endingKinds = ['never', 'until', 'count'] as const;

/** What each kind of pattern counts its interval in. */
export const intervalUnits = {
  daily: 'day',
  weekly: 'week',
  monthlyByWeekday: 'month',
  monthlyByDate: 'month',
  yearly: 'year',
} as const;

const mondayToFriday: Weekday[] = ['MO', 'TU', 'WE', 'TH', 'FR'];

export function choiceOf(recurrence: Recurrence): RepeatChoice | undefined {
  if (recurrence.kind === 'custom') return undefined;

  const isWeekdays =
    recurrence.kind === 'weekly' && recurrence.weekdays.join() === mondayToFriday.join();

  return isWeekdays ? 'weekdays' : recurrence.kind;
}

/** A choice begins from the event's first date, and keeps the ending that was set before. */
export function recurrenceFor(choice: RepeatChoice, start: string, before: Recurrence): Recurrence {
  if (choice === choiceOf(before)) return before;

  const ending = 'ending' in before ? before.ending : { kind: 'never' as const };
  const usual = { interval: 1, ending };
  const weekday = weekdayOf(start);

  switch (choice) {
    case 'once':
      return { kind: 'once' };
    case 'weekdays':
      return { ...usual, kind: 'weekly', weekdays: mondayToFriday };
    case 'weekly':
      return { ...usual, kind: 'weekly', weekdays: [weekday] };
    case 'monthlyByWeekday':
      return { ...usual, kind: choice, weekday, weeks: [weekOf(start)] };
    default:
      return { ...usual, kind: choice };
  }
}

/** What an editor fills in when a kind of ending is chosen. */
export function suggestedEnding(kind: Ending['kind'], firstDate: string, today: string): Ending {
  if (kind === 'never') return { kind };
  if (kind === 'count') return { kind, count: 6 };

  const nextMonth = addMonths(monthOf(firstDate > today ? firstDate : today), 1);

  return { kind, date: monthRange(nextMonth).to };
}

/** A series on one day of the week or month goes where its first date is moved to. */
export function movedRecurrence(recurrence: Recurrence, from: string, to: string): Recurrence {
  if (!isItsOnlyDay(recurrence, from) || isItsOnlyDay(recurrence, to)) return recurrence;

  switch (recurrence.kind) {
    case 'weekly':
      return { ...recurrence, weekdays: [weekdayOf(to)] };
    case 'monthlyByWeekday':
      return { ...recurrence, weekday: weekdayOf(to), weeks: [weekOf(to)] };
    default:
      return recurrence;
  }
}

function isItsOnlyDay(recurrence: Recurrence, start: string) {
  if (recurrence.kind === 'weekly') return recurrence.weekdays.join() === weekdayOf(start);
  if (recurrence.kind !== 'monthlyByWeekday' || recurrence.weeks.length !== 1) return false;

  const [week] = recurrence.weeks;
  const isInThatWeek = week === -1 ? isInLastWeek(start) : week === weekOf(start);

  return isInThatWeek && recurrence.weekday === weekdayOf(start);
}

function isInLastWeek(start: string) {
  const weekLater = addDays(start.slice(0, 10), 7);

  return weekLater.slice(0, 7) !== start.slice(0, 7);
}

/** A fifth Sunday is offered as the last, which every month has. */
function weekOf(start: string) {
  const place = weekOfMonth(start);

  return weeksOfMonth.find((week) => week === place && week < 5) ?? -1;
}
