import { calendarDay, calendarRange } from '@parish/liturgy/calendar';
import type { CalendarDay, CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import { Refusal } from '../../../refusal';

export function getCalendarDay(
  date: string,
  region: CalendarRegion,
  language: Language,
): CalendarDay {
  const day = calendarDay(date, region, language);
  if (day) return day;

  const { first, last } = calendarRange;
  throw new Refusal('not_found', `The date must be within the calendar, from ${first} to ${last}`);
}

export function checkWithinCalendar(date: string): void {
  getCalendarDay(date, 'us', 'en');
}
