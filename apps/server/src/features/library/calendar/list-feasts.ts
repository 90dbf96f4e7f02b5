import type { FeastDay } from '@parish/contract/office';
import { calendarDay, isHolyDay } from '@parish/liturgy/calendar';
import { monthOf, weeksOfMonth } from '@parish/liturgy/dates';
import type { CalendarDay, CalendarRegion } from '@parish/liturgy/vocabulary';
import { getCalendarDay } from './get-calendar-day';

/** Those in the whole weeks of a date's month. A date outside the calendar is refused. */
export function listFeasts(date: string, region: CalendarRegion): FeastDay[] {
  const month = monthOf(getCalendarDay(date, region, 'en').date);

  return weeksOfMonth(month)
    .flat()
    .flatMap((each) => calendarDay(each, region, 'en') ?? [])
    .filter(isFeast)
    .map((day) => ({
      date: day.date,
      title: shortTitleOf(day),
      colour: day.celebrations[0].colour,
    }));
}

/** False for a weekday, a memorial and a Sunday in Ordinary Time. */
function isFeast(day: CalendarDay): boolean {
  const [{ rank }] = day.celebrations;
  if (day.weekday === 'sunday') return rank !== 'sunday';

  return rank === 'solemnity' || rank === 'feast' || day.season === 'triduum' || isHolyDay(day);
}

/** The Missal's names for two days are too long for a cell of the month. */
function shortTitleOf({ season, weekday, celebrations }: CalendarDay): string {
  if (season === 'triduum' && weekday === 'thursday') return 'Holy Thursday';
  if (season === 'triduum' && weekday === 'friday') return 'Good Friday';

  return celebrations[0].title;
}
