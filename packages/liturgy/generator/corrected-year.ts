import type { CalendarRegion } from '../src/vocabulary';
import { isUnitedStates } from './draft';
import type { DraftYear } from './draft';
import { romcalYear } from './romcal-year';
import {
  addJohnHenryNewman,
  addSaturdayMemorialOfMary,
  keepFeastsOverImmaculateHeart,
  makeImmaculateHeartOptionalInAClash,
  omitSaintsNotYetInscribed,
  reduceMemorialsToCommemorations,
} from './rules/memorials';
import { rankByTheTable } from './rules/ranks';
import {
  leaveTriduumWithoutWeeks,
  numberChristmasWeeks,
  openTriduumOnHolyThursday,
} from './rules/seasons';
import { keepJohnTheBaptist, keepPeterAndPaul, moveJosephOutOfHolyWeek } from './rules/solemnities';
import {
  addIndependenceDay,
  addThanksgivingDay,
  keepDayOfPrayerForTheUnborn,
  wearWhiteOnAllSouls,
} from './rules/united-states';

/** The higher celebrations are settled first, since they decide which days are free for the lower. */
export async function correctedYear(year: number, region: CalendarRegion): Promise<DraftYear> {
  const draft = await romcalYear(year, region);

  openTriduumOnHolyThursday(draft);
  leaveTriduumWithoutWeeks(draft);
  numberChristmasWeeks(draft);
  rankByTheTable(draft);

  moveJosephOutOfHolyWeek(draft);
  keepJohnTheBaptist(draft);
  keepPeterAndPaul(draft);
  keepFeastsOverImmaculateHeart(draft);

  if (isUnitedStates(region)) {
    keepDayOfPrayerForTheUnborn(draft);
    addIndependenceDay(draft);
    addThanksgivingDay(draft);
    wearWhiteOnAllSouls(draft);
  }

  makeImmaculateHeartOptionalInAClash(draft);
  reduceMemorialsToCommemorations(draft);
  addJohnHenryNewman(draft);
  addSaturdayMemorialOfMary(draft);
  omitSaintsNotYetInscribed(draft);

  return draft;
}
