import { calendarDay } from '@parish/liturgy/calendar';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { CalendarDay, CalendarRegion, Language } from '@parish/liturgy/vocabulary';

export function lastCheckedDate(today: string): string {
  return addDays(today, 21);
}

export function comingDays(
  today: string,
  region: CalendarRegion,
  language: Language,
): CalendarDay[] {
  return datesBetween(today, lastCheckedDate(today)).flatMap(
    (date) => calendarDay(date, region, language) ?? [],
  );
}
