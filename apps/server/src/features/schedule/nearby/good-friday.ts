// No Mass is said on Good Friday, so whoever looks for one is given that day's liturgy too.
import {
  eventCategories,
  looksLikePassionLiturgy,
  type EventCategory,
  type Occurrence,
} from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { datesBetween } from '@parish/liturgy/dates';
import type { Categories } from '../events/load-slots';
import type { Span } from '../events/span';

/** The liturgy may be listed under any category, but is never routine. */
export function categoriesToLoad(
  wanted: EventCategory | undefined,
  { first, last }: Span,
): Categories {
  if (!wanted) return { routine: eventCategories, special: eventCategories };

  const dates = datesBetween(first.slice(0, 10), last.slice(0, 10));
  const needsLiturgy = wanted === 'mass' && dates.some(isGoodFriday);

  return { routine: [wanted], special: needsLiturgy ? eventCategories : [wanted] };
}

export function countsAs(wanted: EventCategory, occurrence: Occurrence): boolean {
  return occurrence.category === wanted || (wanted === 'mass' && isPassionLiturgy(occurrence));
}

function isPassionLiturgy(time: Occurrence): boolean {
  return !time.routine && isGoodFriday(time.localDate) && looksLikePassionLiturgy(time);
}

function isGoodFriday(date: string): boolean {
  const day = calendarDay(date, 'general', 'en');

  return day?.season === 'triduum' && day.weekday === 'friday';
}
