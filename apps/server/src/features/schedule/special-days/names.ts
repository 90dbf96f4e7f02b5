import { calendarDay } from '@parish/liturgy/calendar';
import type { CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import type { Feast } from '../events/feasts';
import { wording } from './wording';

export function nameOfFeast({ kind, date }: Feast, region: CalendarRegion, language: Language) {
  if (kind === 'christmas' || kind === 'triduum') return wording[language].sheets[kind];

  return nameOfDay(date, region, language) ?? date;
}

export function nameOfDay(date: string, region: CalendarRegion, language: Language) {
  // The calendar calls it a day of Advent.
  if (date.endsWith('-12-24')) return wording[language].christmasEve;

  return calendarDay(date, region, language)?.celebrations[0].title ?? null;
}
