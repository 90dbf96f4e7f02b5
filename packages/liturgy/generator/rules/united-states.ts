import { ranks } from '../../src/calendar/ranks';
import { addDays, dayOfWeek } from '../../src/dates';
import { weekdays } from '../../src/vocabulary';
import { dayOf, dayOn } from '../draft';
import type { DraftYear } from '../draft';
import { offerOptionalMemorial } from './memorials';

/** January 22, or the 23rd when the 22nd is a Sunday (General Instruction, 373). */
export function keepDayOfPrayerForTheUnborn(draft: DraftYear): void {
  const usualDate = `${draft.year}-01-22`;
  const isSunday = weekdays[dayOfWeek(usualDate)] === 'sunday';
  const day = dayOn(draft, isSunday ? addDays(usualDate, 1) : usualDate);

  day.own = { id: 'day_of_prayer_for_the_unborn', rank: ranks.weekday, colour: 'white' };
}

export function addIndependenceDay(draft: DraftYear): void {
  offerOptionalMemorial(dayOn(draft, `${draft.year}-07-04`), 'independence_day');
}

/** The fourth Thursday of November, which is the first on or after the 22nd. */
export function addThanksgivingDay(draft: DraftYear): void {
  let date = `${draft.year}-11-22`;
  while (weekdays[dayOfWeek(date)] !== 'thursday') {
    date = addDays(date, 1);
  }

  // Unlike a saint's optional memorial, this Mass may also be said on an obligatory memorial.
  const { options } = dayOn(draft, date);
  options.push({ id: 'thanksgiving_day', rank: ranks.optionalMemorial, colour: 'white' });
}

/** Masses for the dead may be white in the US, and mostly are (General Instruction, 346). */
export function wearWhiteOnAllSouls(draft: DraftYear): void {
  dayOf(draft, 'commemoration_of_all_the_faithful_departed').own.colour = 'white';
}
