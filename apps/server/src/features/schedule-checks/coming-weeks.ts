import type { EventCategory } from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { CalendarDay, CalendarRegion, Language } from '@parish/liturgy/vocabulary';

/** Something that takes place, and that staff meant for its very date. */
export interface SpecialTime {
  title: string;
  category: EventCategory;
  start: string;
}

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

export function isMassOn(date: string, { category, start }: SpecialTime): boolean {
  return category === 'mass' && start.startsWith(date);
}

export function isEveningMassOn(date: string, time: SpecialTime): boolean {
  return isMassOn(date, time) && time.start >= `${date}T16:00`;
}
