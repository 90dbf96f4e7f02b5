import {
  addMinutes,
  endlessRule,
  type EventFields,
  minutesBetween,
  recurrenceOfRule,
  ruleOfRecurrence,
} from '@parish/contract';
import { endOf, noEnd } from '../../events/piece-ends';
import { dateOf, seriesOf } from '../source-event';

/** When an event happens, in parts that can each be changed without the others. */
export interface Timing {
  firstDate: string;
  /** Null for an all-day event. */
  time: string | null;
  minutes: number;
  /** The rule without its end, always spelt the same way. Null for an event that happens once. */
  days: string | null;
  /** Null for a series that never ends. */
  lastDate: string | null;
}

export function timingOf(fields: EventFields, timezone: string): Timing {
  const { start, end, allDay, rrule } = fields;

  return {
    firstDate: dateOf(start),
    time: allDay ? null : start.slice(11),
    minutes: minutesBetween(start, end),
    days: rrule && ruleOfRecurrence(recurrenceOfRule(endlessRule(rrule), start, timezone)),
    lastDate: lastDateOf(fields, timezone),
  };
}

export function fieldsOfTiming({ firstDate, time, minutes, days, lastDate }: Timing) {
  const start = `${firstDate}T${time ?? '00:00'}`;
  const rrule = days && lastDate ? `${days};UNTIL=${lastDate.replaceAll('-', '')}` : days;

  return { start, end: addMinutes(start, minutes), allDay: time === null, rrule };
}

function lastDateOf(fields: EventFields, timezone: string): string | null {
  const end = endOf(seriesOf(fields, timezone));

  return fields.rrule === null || end === noEnd ? null : dateOf(end);
}
