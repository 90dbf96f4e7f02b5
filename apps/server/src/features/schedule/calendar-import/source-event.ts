import { isDeepStrictEqual } from 'node:util';
import { addMinutes, EventDetails, EventFields, minutesBetween } from '@parish/contract';
import { z } from 'zod';
import { DayAnswers } from '../events/day-answers';
import type { Series } from '../events/recurrence';

export const DateChange = z.object({
  originalStart: z.string(),
  cancelled: z.boolean(),
  movedStart: z.string().nullable(),
  movedEnd: z.string().nullable(),
  details: EventDetails.partial().nullable(),
  routine: z.boolean().default(false),
});
export type DateChange = z.infer<typeof DateChange>;

/** An event as an outside calendar has it, on the parish's clock. */
export const SourceEvent = z.object({
  fields: EventFields,
  changes: z.array(DateChange),
  /** Where that calendar has split a series, the key of its first piece. */
  splitFrom: z.string().optional(),
});
export type SourceEvent = z.infer<typeof SourceEvent>;

/** One date of a series that waits for approval. Staff see it as an event of its own. */
export const HeldDate = SourceEvent.extend({ seriesKey: z.string(), change: DateChange });
export type HeldDate = z.infer<typeof HeldDate>;

/** A date of which staff have said something on a special day's sheet. */
const AnsweredDate = DateChange.omit({ details: true }).extend(DayAnswers.shape);
export type AnsweredDate = z.infer<typeof AnsweredDate>;

/** An event when it was held again: as last imported, and as it stood with staff's changes. */
export const BeforeHold = z.object({
  base: SourceEvent,
  ours: SourceEvent,
  timezone: z.string(),
  // Release 0.1.0 stored none of these.
  staffPieces: z
    .array(z.object({ eventId: z.string(), shown: SourceEvent, answered: z.array(AnsweredDate) }))
    .default([]),
  answered: z.array(AnsweredDate).default([]),
  seriesId: z.string().nullable().default(null),
});

export function unchanged(originalStart: string): DateChange {
  return {
    originalStart,
    cancelled: false,
    movedStart: null,
    movedEnd: null,
    details: null,
    routine: false,
  };
}

export function isUnchanged(change: DateChange): boolean {
  return isDeepStrictEqual(change, unchanged(change.originalStart));
}

export function seriesOf({ start, rrule }: EventFields, timezone: string): Series {
  return { localStart: start, rrule, timezone };
}

/** One date of a series, as an event of its own. */
export function fieldsOfDate(fields: EventFields, change: DateChange): EventFields {
  const start = change.movedStart ?? change.originalStart;
  const end = change.movedEnd ?? addMinutes(start, minutesBetween(fields.start, fields.end));

  return { ...fields, ...change.details, start, end, rrule: null };
}

export const dateOf = (wallTime: string) => wallTime.slice(0, 10);

export function byStart(a: { fields: EventFields }, b: { fields: EventFields }): number {
  return a.fields.start.localeCompare(b.fields.start);
}
