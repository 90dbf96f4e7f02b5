import { z } from 'zod';
import { eventCategories, EventDate, Occurrence } from './events';
import { Id } from './fields';
import { limits } from './limits';
import { Rule } from './rule';
import { Season } from './season';
import { minutesBetween, WallTime } from './wall-time';

const optionalText = (most: number) =>
  z
    .string()
    .trim()
    .max(most)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));

/** All that an event says but when it happens. One occurrence may differ in any of these. */
export const EventDetails = z.object({
  title: z.string().trim().min(1).max(limits.titleLength),
  category: z.enum(eventCategories),
  /** A funeral, wedding or quinceañera. Where a request leaves it out, the title decides. */
  occasion: z.boolean(),
  /** It then runs from a midnight to the midnight after its last day. */
  allDay: z.boolean(),
  /** Null for the church at the parish's own address. */
  churchId: Id.nullable(),
  location: optionalText(limits.titleLength),
  notes: optionalText(limits.descriptionLength),
  language: z
    .string()
    .regex(/^[a-z]{2,3}$/, 'must be an ISO 639 code, such as es')
    .nullable(),
});
export type EventDetails = z.infer<typeof EventDetails>;

/** A form sends an empty rule for an event that does not repeat. */
const OptionalRule = z
  .string()
  .trim()
  .nullable()
  .overwrite((rule) => (rule === '' ? null : rule))
  .pipe(Rule.nullable());

export const EventFields = EventDetails.extend({
  start: WallTime,
  end: WallTime,
  rrule: OptionalRule,
  /** Null for all year. An edit that leaves it out, as 0.1.0 does, keeps the event's season. */
  season: Season.nullish(),
});
export type EventFields = z.infer<typeof EventFields>;

const Piece = EventFields.extend({ id: Id, rrule: z.string().nullable() });

export const StaffEvent = Piece.extend({
  parishId: Id,
  version: z.int32(),
  /**
   * Given once "this and following" has split the series, earliest first. The other fields are then
   * those of one piece, but `rrule` ends where the last piece does.
   */
  pieces: z.array(Piece).optional(),
});
export type StaffEvent = z.infer<typeof StaffEvent>;

export const StaffEvents = z.object({ events: z.array(StaffEvent) });

export const StaffOccurrence = z.object({
  event: StaffEvent,
  occurrence: Occurrence,
  /** The series from this occurrence on: a COUNT is less those that came before. */
  following: StaffEvent.pick({ start: true, end: true, rrule: true }),
});
export type StaffOccurrence = z.infer<typeof StaffOccurrence>;

const timeFaults = {
  endsBeforeStart: 'must not be before the start',
  tooLong: `must be at most ${limits.eventLengthDays} days after the start`,
  notWholeDays: 'must be a later midnight than the start, for an all-day event',
};

interface Times {
  start?: string;
  end?: string;
  allDay?: boolean;
}

export function faultOfTimes({ start, end, allDay }: Times) {
  if (!start || !end) return undefined;
  if (end < start) return 'endsBeforeStart';
  if (minutesBetween(start, end) > limits.eventLengthDays * 24 * 60) return 'tooLong';

  const isWholeDays = start < end && start.endsWith('T00:00') && end.endsWith('T00:00');

  return allDay && !isWholeDays ? 'notWholeDays' : undefined;
}

function checkTimes(times: Times, check: z.RefinementCtx) {
  const fault = faultOfTimes(times);
  if (fault) check.addIssue({ code: 'custom', path: ['end'], message: timeFaults[fault] });
}

/** A UUID made by the sender, so that sending again after a lost reply makes no twin. */
const NewId = z.uuid('must be a UUID').optional();

/** The version that was edited. If it is no longer the latest, the edit is refused. */
const Version = z.int32();

export const NewEvent = EventFields.partial()
  .required({ title: true, category: true, start: true, end: true })
  .extend({ id: NewId })
  .superRefine(checkTimes);
export type NewEvent = z.infer<typeof NewEvent>;

/** The rule has no default: one that was forgotten must not end a series. */
export const EventEdit = EventFields.partial({ occasion: true })
  .extend({ version: Version })
  .superRefine(checkTimes);
export type EventEdit = z.infer<typeof EventEdit>;

/** Without `rrule`, the new series takes what is left of the old one's rule. */
export const FollowingEdit = EventFields.partial({ rrule: true, occasion: true })
  .extend({ newId: NewId, version: Version })
  .superRefine(checkTimes);
export type FollowingEdit = z.infer<typeof FollowingEdit>;

/** An edit of all dates or, with `originalStart`, of that date and those following. */
export const EditPreview = EventFields.partial({ occasion: true })
  .extend({ originalStart: WallTime.optional() })
  .superRefine(checkTimes);
export type EditPreview = z.infer<typeof EditPreview>;

/** A date that is cancelled, moved or has details of its own, and that an edit takes a series off. */
const AffectedDate = z.object({
  originalStart: z.string(),
  cancelled: z.boolean(),
  movedStart: z.string().nullable(),
  /** The start that takes its place, and its change. Null if there is none. */
  newStart: z.string().nullable(),
});
export type AffectedDate = z.infer<typeof AffectedDate>;

export const AffectedDates = z.object({ dates: z.array(AffectedDate) });

export const OccurrenceEdit = EventFields.omit({ rrule: true, season: true })
  .extend({ cancelled: z.boolean(), version: Version })
  .partial()
  .refine(
    ({ cancelled, start, end }) => (start || end ? start && end : cancelled !== undefined),
    'must have a cancellation, or both a start and an end',
  )
  .superRefine(checkTimes);
export type OccurrenceEdit = z.infer<typeof OccurrenceEdit>;

export const OccurrenceParams = z.object({ id: Id, originalStart: WallTime });

export const VersionQuery = z.object({ version: z.coerce.number().pipe(Version).optional() });

export const NextStartsQuery = z.object({
  start: WallTime,
  rrule: Rule,
  season: Season.optional(),
});
export type NextStartsQuery = z.infer<typeof NextStartsQuery>;

export const NextStarts = z.object({ starts: z.array(z.string()) });

export const ParishDayParams = z.object({ id: Id, date: EventDate });

/** How many occurrences are cancelled because their whole day is. */
export const CancelledDay = z.object({ count: z.int() });
export type CancelledDay = z.infer<typeof CancelledDay>;
