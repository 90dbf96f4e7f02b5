import { addMinutes, faultOfTimes, limits, type EventFields } from '@parish/contract';
import type { Series } from '../../events/recurrence';
import { faultOfRule } from '../../events/rule-fault';
import { Unreadable } from './unreadable';

export type Times = Pick<EventFields, 'start' | 'end' | 'allDay'>;

const timeFaults = {
  endsBeforeStart: 'It ends before it starts',
  tooLong: `It lasts more than ${limits.eventLengthDays} days`,
  notWholeDays: 'It starts on a date but ends at a time of day',
};

export function checkedTimes({ start, end, allDay }: Times): Times {
  // Some programs end a one-day event on its own date.
  const times = { start, end: allDay && end === start ? addMinutes(start, 24 * 60) : end, allDay };

  const fault = faultOfTimes(times);
  if (fault) throw new Unreadable(timeFaults[fault]);

  return times;
}

export function checkSeries(series: Series): void {
  const fault = faultOfRule(series);
  if (fault) throw new Unreadable(`Its rule ${fault.words}`);
}
