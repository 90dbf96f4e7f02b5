import { weekdayOf, weeksOfMonth, type Recurrence, type Weekday } from '@parish/contract';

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

/** A fifth Sunday is offered as the last, which every month has. */
function weekOf(start: string) {
  const place = Math.ceil(Number(start.slice(8, 10)) / 7);

  return weeksOfMonth.find((week) => week === place && week < 5) ?? -1;
}
