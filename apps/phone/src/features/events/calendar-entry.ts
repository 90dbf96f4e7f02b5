import type { Occurrence, Parish } from '@parish/contract';
import { addressOf } from '@parish/presentation';
import type { CalendarEntry } from '../../device/device';
import { lastDateOf } from './occurrences';

export function calendarEntryOf(occurrence: Occurrence, parish: Parish): CalendarEntry {
  const { title, start, end, localDate, allDay, location, notes } = occurrence;
  const church = occurrence.church ?? parish;

  const details = {
    title,
    location: `${church.name}, ${addressOf(church)}`,
    notes: [location, notes].filter(Boolean).join('\n'),
  };

  if (!allDay) {
    return { ...details, start: new Date(start), end: new Date(end), timeZone: parish.timezone };
  }

  // A phone's calendar reads whole days by its own clock, where the parish's midnight may be the day before.
  return {
    ...details,
    allDay,
    start: new Date(`${localDate}T00:00:00`),
    end: new Date(`${lastDateOf(occurrence)}T23:59:00`),
  };
}
