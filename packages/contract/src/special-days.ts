import { z } from 'zod';
import { EventDate, Occurrence } from './events';
import { Id, LiturgyQuery, LocalDate } from './fields';
import { limits } from './limits';
import { Instant } from './replies';
import { EventFields } from './staff-events';
import { WallTime } from './wall-time';

/** What staff say of one time on a special day. */
export const TimeAnswer = z.object({
  /** Whether it takes place while its day is open. */
  kept: z.boolean(),
  /** Whether it takes place while its day is closed. Closing and reopening so lose no answer. */
  keptIfClosed: z.boolean(),
  /** Ignored but for a Mass on one of the sheet's `feastDates`. */
  countsForFeast: z.boolean(),
  /** Ignored but on the sheet's `goodFriday`. */
  passionLiturgy: z.boolean(),
});
export type TimeAnswer = z.infer<typeof TimeAnswer>;

/** A regular time, an occasion or a long event: the sheet keeps or cancels it, and edits nothing. */
export const SheetTime = TimeAnswer.extend({
  /** The day that the answer is for. An event of several days is listed once for each. */
  date: LocalDate,
  occurrence: Occurrence,
  /** True while the answer is only suggested, and the occurrence does not yet follow it. */
  suggested: z.boolean(),
});
export type SheetTime = z.infer<typeof SheetTime>;

export const SuggestedTime = EventFields.pick({
  title: true,
  category: true,
  start: true,
  end: true,
  churchId: true,
  language: true,
}).extend(TimeAnswer.shape);
export type SuggestedTime = z.infer<typeof SuggestedTime>;

/** An event of that day alone, wherever it was entered. The sender gives a new one a UUID. */
export const AddedTime = SuggestedTime.extend({ id: Id });
export type AddedTime = z.infer<typeof AddedTime>;

const SheetDay = z.object({ date: EventDate, closed: z.boolean() });

/** It changes with anything that the sheet shows, wherever that was changed. */
const SheetVersion = z.string().min(1).max(64);

export const DaySheet = z.object({
  /** The feast's date, or an ordinary day's own. Each of `days` leads to the same sheet. */
  date: LocalDate,
  kind: z.enum(['ordinary', 'holyDay', 'ashWednesday', 'christmas', 'triduum']),
  /** Null for an ordinary day. */
  name: z.string().nullable(),
  /** Each is named as in the liturgical calendar, as far as that reaches. */
  days: z.array(SheetDay.extend({ name: z.string().nullable() })),
  /** A holy day's eve. Only its Masses for the feast are here, and its own sheet closes it. */
  eve: SheetDay.nullable(),
  /** The dates on which a Mass can count for the feast. */
  feastDates: z.array(LocalDate),
  goodFriday: LocalDate.nullable(),
  times: z.array(SheetTime),
  added: z.array(AddedTime),
  /** Times to add to a sheet that was never saved. None is on the calendar yet. */
  suggestions: z.array(SuggestedTime),
  /** Last year's are the parish's own. The usual ones have hours that are only a guess. */
  suggestionsFrom: z.enum(['lastYear', 'usual']),
  savedAt: Instant.nullable(),
  told: z.object({ at: Instant, changedSince: z.boolean() }).nullable(),
  version: SheetVersion,
});
export type DaySheet = z.infer<typeof DaySheet>;

export const DaySheetEdit = z.object({
  version: SheetVersion,
  /** Those of the sheet's `days` that are closed. */
  closedDates: z.array(EventDate).max(4),
  /** A time that is left out takes the answer that the sheet showed. */
  times: z
    .array(TimeAnswer.extend({ eventId: Id, originalStart: WallTime, date: EventDate }))
    .max(limits.sheetTimes),
  /** An added time that is left out is deleted. */
  added: z.array(AddedTime).max(limits.addedTimes),
});
export type DaySheetEdit = z.infer<typeof DaySheetEdit>;

export const DaySheetQuery = LiturgyQuery.pick({ language: true });
export type DaySheetQuery = z.input<typeof DaySheetQuery>;

/** The sheet from which a message was written, at the version that it then had. */
export const ToldSheet = z.object({ sheetDate: EventDate, sheetVersion: SheetVersion });
export type ToldSheet = z.infer<typeof ToldSheet>;

/** A feast's sheet, or an ordinary day that staff have saved or closed. */
export const SpecialDay = DaySheet.pick({ date: true, kind: true, name: true }).extend({
  firstDate: LocalDate,
  closed: z.boolean(),
  /** Saved, and no regular time has arrived since. */
  confirmed: z.boolean(),
});
export type SpecialDay = z.infer<typeof SpecialDay>;

export const SpecialDays = z.object({ days: z.array(SpecialDay) });
