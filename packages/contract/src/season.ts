import { addDays } from '@parish/liturgy/dates';
import { z } from 'zod';
import { LocalDate } from './fields';

/** A leap year, so that it has every day on which a season may begin or end. */
const anyYear = '2000';

/** The part of each year in which a series holds: its first and last day. It may span New Year. */
export const Season = z
  .string()
  .regex(/^\d\d-\d\d\/\d\d-\d\d$/, { error: 'must be written like 06-01/08-31', abort: true })
  .refine(hasRealDays, { error: 'must begin and end on real days', abort: true })
  .refine((season) => !isWholeYear(season), 'must be shorter than a year');

export const summer = '06-01/08-31';

/** The years of the dates are ignored. */
export function seasonBetween(firstDate: string, lastDate: string): string {
  return `${firstDate.slice(5, 10)}/${lastDate.slice(5, 10)}`;
}

/** Both are in one year, which means nothing. */
export function datesOfSeason(season: string) {
  return { first: `${anyYear}-${season.slice(0, 5)}`, last: `${anyYear}-${season.slice(6)}` };
}

export function isInSeason(date: string, season: string): boolean {
  const { first, last } = datesOfSeason(season);
  const day = `${anyYear}-${date.slice(5, 10)}`;

  return first <= last ? first <= day && day <= last : first <= day || day <= last;
}

export function restOfYear(season: string): string {
  const { first, last } = datesOfSeason(season);

  return seasonBetween(addDays(last, 1), addDays(first, -1));
}

export function isWholeYear(season: string): boolean {
  return restOfYear(season) === season;
}

function hasRealDays(season: string): boolean {
  return Object.values(datesOfSeason(season)).every((date) => LocalDate.safeParse(date).success);
}

/** The seasons that an editor offers: the two usual ones, and the series' own. */
export function seasonChoices(own: string | null): string[] {
  return [...new Set([summer, restOfYear(summer), own ?? summer])];
}
