import { z } from 'zod';
import { EventDate } from './events';
import { Id, LiturgyQuery, LocalDate } from './fields';
import { EventFields, StaffEvent } from './staff-events';

/** What an editor opens with. Nobody else sees it until staff save it. */
export const EventSuggestion = EventFields.pick({
  title: true,
  category: true,
  start: true,
  end: true,
});
export type EventSuggestion = z.infer<typeof EventSuggestion>;

const DayCheck = z.object({
  kind: z.enum(['usualTimesOnly', 'missingLiturgy']),
  date: LocalDate,
  /** The day's name in the liturgical calendar. */
  name: z.string(),
  /** True if the day was saved, and a regular time has arrived since. */
  newTimes: z.boolean().optional(),
  /** For release 0.1.0's app, which has no sheet and opens its event editor with this. */
  suggestion: EventSuggestion,
});
export type DayCheck = z.infer<typeof DayCheck>;

const EndingCheck = z.object({
  kind: z.literal('seriesEnding'),
  event: StaffEvent,
  lastDate: LocalDate,
});
export type EndingCheck = z.infer<typeof EndingCheck>;

const UnconfirmedCheck = z.object({
  kind: z.literal('unconfirmed'),
  confirmedOn: LocalDate.nullable(),
});
export type UnconfirmedCheck = z.infer<typeof UnconfirmedCheck>;

const ScheduleCheck = z.discriminatedUnion('kind', [DayCheck, EndingCheck, UnconfirmedCheck]);
export type ScheduleCheck = z.infer<typeof ScheduleCheck>;

export const ScheduleChecks = z.object({ checks: z.array(ScheduleCheck) });

export const ScheduleChecksQuery = LiturgyQuery.pick({ language: true });
export type ScheduleChecksQuery = z.input<typeof ScheduleChecksQuery>;

export const EndingParams = z.object({ id: Id, lastDate: EventDate });

export function keyOfCheck(check: ScheduleCheck): string {
  if (check.kind === 'unconfirmed') return check.kind;

  return check.kind === 'seriesEnding' ? check.event.id : check.date;
}
