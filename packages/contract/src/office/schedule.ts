import { z } from 'zod';
import { Id } from '../fields';
import { limits } from '../limits';
import { weeksOfMonth } from '../recurrence';
import { RegularTime, StandingNote } from '../regular-times';
import { weekdays } from '../rule';
import { Season } from '../season';
import { ImportReport } from './imports';

/** One time of day on one or more weekdays, such as Monday to Friday at 8:00. */
export const TimeRow = RegularTime.omit({ weekday: true, week: true }).extend({
  /** The event that holds it, which keeps its title and its cancelled dates. Null for a new row. */
  eventId: Id.nullable(),
  weekdays: z.array(z.enum(weekdays)).min(1, 'must have a day').max(weekdays.length),
  /** Empty for every week. */
  weeks: z.array(z.literal(weeksOfMonth)).max(weeksOfMonth.length),
  /** Null for all year. */
  season: Season.nullable().default(null),
  churchId: Id.nullable(),
});
export type TimeRow = z.infer<typeof TimeRow>;

/** All of a parish's regular times and standing notes. */
export const Schedule = z.object({
  rows: z.array(TimeRow),
  notes: z.array(StandingNote),
  /** Of the schedule that was read. If it is no longer the latest, a save is refused. */
  version: z.string().max(64),
});
export type Schedule = z.infer<typeof Schedule>;

export const ScheduleEdit = Schedule.extend({
  rows: Schedule.shape.rows.max(limits.regularTimes),
  notes: Schedule.shape.notes.max(limits.standingNotes),
});

/** What an import does with a time or a note. The last two are for what it does not mention. */
export const importOutcomes = ['added', 'updated', 'unchanged', 'kept', 'removed'] as const;
export type ImportOutcome = (typeof importOutcomes)[number];

const outcome = z.enum(importOutcomes);

/** Its counts are of times, one for each weekday. A skipped `row` is a line of the text. */
export const ScheduleImport = ImportReport.extend({
  skipped: z.array(z.object({ row: z.number(), text: z.string(), reason: z.string() })),
  rows: z.array(TimeRow.extend({ outcome })),
  notes: z.array(StandingNote.extend({ outcome })),
  before: Schedule,
});
export type ScheduleImport = z.infer<typeof ScheduleImport>;
