import { z } from 'zod';
import { requiredText } from './fields';
import { limits } from './limits';
import { weeksOfMonth } from './recurrence';
import { weekdays } from './rule';
import { EventDetails } from './staff-events';

/** The headings of a parish's notice board. */
export const timeCategories = ['mass', 'confession', 'adoration'] as const;
export type TimeCategory = (typeof timeCategories)[number];

const ClockTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time of day, written like 17:30');

/** One weekday's time of a Mass, Confession or Adoration. */
export const RegularTime = EventDetails.pick({
  language: true,
  location: true,
  notes: true,
}).extend({
  category: z.enum(timeCategories),
  weekday: z.enum(weekdays),
  /** 1 for the month's first such weekday, -1 for its last, and null for every week. */
  week: z.literal(weeksOfMonth).nullable(),
  start: ClockTime,
  /** Null for the usual length. An end that is not after the start is on the next day. */
  end: ClockTime.nullable(),
});
export type RegularTime = z.infer<typeof RegularTime>;

/** Words that stand under a heading wherever the week is shown, such as "Or by appointment". */
export const StandingNote = z.object({
  category: z.enum(timeCategories),
  text: requiredText(limits.standingNoteLength),
});
export type StandingNote = z.infer<typeof StandingNote>;
