import type { CalendarDay, CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import type { CalendarSource } from '../../device/calendar-source';

export type Calendar = (date: string, region: CalendarRegion) => CalendarDay | undefined;

/** The phone's own calendar in one language. A day on which it fails is undefined. */
export function phonesCalendar(source: CalendarSource, language: Language): Calendar {
  return (date, region) => {
    try {
      return source.day(date, region, language);
    } catch {
      return undefined;
    }
  };
}
