import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { formatWallTime, localeOf } from './date-formats';

const wording = {
  en: (weekday: string) => `${weekday} night`,
  es: (weekday: string) => `noche del ${weekday}`,
};

export function isMidnight(start: string): boolean {
  return start.slice(11, 16) === '00:00';
}

/** "Friday night" for Saturday at 12:00 AM, which many would take for the end of Saturday. */
export function nightOf(start: string, language: Language): string | undefined {
  if (!isMidnight(start)) return undefined;

  const eve = addDays(start.slice(0, 10), -1);

  return wording[language](formatWallTime(eve, 'weekday', localeOf(language)));
}

/** A start as it is written, and at midnight its night: "12:00 AM (Friday night)". */
export function withNight(written: string, start: string, language: Language): string {
  const night = nightOf(start, language);

  return night ? `${written} (${night})` : written;
}
