import { datesOfSeason } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { formatWallTime, localeOf } from './date-formats';

/** "June to August", or "Sep 15 to May 31". */
export function describeSeason(season: string, language: Language): string {
  const { first, last } = datesOfSeason(season);
  const isWholeMonths = first.endsWith('-01') && addDays(last, 1).endsWith('-01');
  const style = isWholeMonths ? 'monthName' : 'shortMonthAndDay';
  const from = formatWallTime(first, style, localeOf(language));
  const to = formatWallTime(last, style, localeOf(language));

  if (language === 'en') return from === to ? `${from} only` : `${from} to ${to}`;
  if (from === to) return `Solo ${from}`;

  return isWholeMonths ? `De ${from} a ${to}` : `Del ${from} al ${to}`;
}
