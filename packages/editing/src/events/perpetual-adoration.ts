import { minutesBetween, weekdays, type Recurrence } from '@parish/contract';
import type { EventForm } from './event-form';

/** A minute is spared for a day that is written 00:00 to 23:59. */
const wholeDayMinutes = 24 * 60 - 1;

/** Whether the server shows it as a standing note. The column `events.perpetual` decides that. */
export function isPerpetualAdoration({
  category,
  when,
  recurrence,
  season,
}: Pick<EventForm, 'category' | 'when' | 'recurrence' | 'season'>): boolean {
  if (category !== 'adoration' || season || !isEveryDayForEver(recurrence)) return false;

  return when.allDay || minutesBetween(when.start, when.end) >= wholeDayMinutes;
}

function isEveryDayForEver(recurrence: Recurrence): boolean {
  if (recurrence.kind !== 'daily' && recurrence.kind !== 'weekly') return false;
  if (recurrence.interval !== 1 || recurrence.ending.kind !== 'never') return false;

  return recurrence.kind === 'daily' || recurrence.weekdays.length === weekdays.length;
}
