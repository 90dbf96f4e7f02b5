import { dayOfWeek } from '@parish/liturgy/dates';
import { z } from 'zod';
import { LocalDate } from './fields';
import { weekdays, type Weekday } from './rule';

/** The first to the fifth such weekday of a month, and the last. */
export const weeksOfMonth = [1, 2, 3, 4, 5, -1] as const;
export type WeekOfMonth = (typeof weeksOfMonth)[number];

const Ending = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('never') }),
  z.object({ kind: z.literal('until'), date: LocalDate }),
  z.object({ kind: z.literal('count'), count: z.number() }),
]);
export type Ending = z.infer<typeof Ending>;

const Repeating = z.object({ interval: z.number(), ending: Ending });

/** How an event repeats. `monthlyByDate` and `yearly` take their date from the event's start. */
export const Recurrence = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('once') }),
  Repeating.extend({ kind: z.literal('daily') }),
  Repeating.extend({ kind: z.literal('weekly'), weekdays: z.array(z.enum(weekdays)) }),
  Repeating.extend({
    kind: z.literal('monthlyByWeekday'),
    weeks: z.array(z.literal(weeksOfMonth)),
    weekday: z.enum(weekdays),
  }),
  Repeating.extend({ kind: z.literal('monthlyByDate') }),
  Repeating.extend({ kind: z.literal('yearly') }),
  // A rule that the other kinds cannot express.
  z.object({ kind: z.literal('custom'), rrule: z.string() }),
]);
export type Recurrence = z.infer<typeof Recurrence>;

/** A recurrence that repeats, in a way that can be put into words. */
export type Pattern = Exclude<Recurrence, { kind: 'once' | 'custom' }>;

const WeekdayCode = z.enum(weekdays);

export function weekdayOf(wallTime: string): Weekday {
  return WeekdayCode.parse(weekdays[dayOfWeek(wallTime.slice(0, 10))]);
}

export function ruleOfRecurrence(recurrence: Recurrence): string | null {
  if (recurrence.kind === 'once') return null;
  if (recurrence.kind === 'custom') return recurrence.rrule;

  const { interval, ending } = recurrence;
  const parts = [daysPartOf(recurrence)];

  if (interval !== 1) parts.push(`INTERVAL=${interval}`);
  if (ending.kind === 'until') parts.push(`UNTIL=${ending.date.replace(/-/g, '')}`);
  if (ending.kind === 'count') parts.push(`COUNT=${ending.count}`);

  return parts.join(';');
}

function daysPartOf(pattern: Pattern): string {
  switch (pattern.kind) {
    case 'daily':
      return 'FREQ=DAILY';
    case 'weekly':
      return `FREQ=WEEKLY;BYDAY=${pattern.weekdays.join(',')}`;
    case 'monthlyByWeekday': {
      const days = pattern.weeks.map((week) => `${week}${pattern.weekday}`);
      return `FREQ=MONTHLY;BYDAY=${days.join(',')}`;
    }
    case 'monthlyByDate':
      return 'FREQ=MONTHLY';
    case 'yearly':
      return 'FREQ=YEARLY';
  }
}
