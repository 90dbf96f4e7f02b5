import type { CalendarDay, CalendarRegion, Language } from '@parish/liturgy/vocabulary';

export interface CalendarSource {
  /** Undefined when the source does not have that day. */
  day(date: string, region: CalendarRegion, language: Language): CalendarDay | undefined;
}
