import { daysBetween, sundayOnOrAfter } from '../../src/dates';
import { dayOf } from '../draft';
import type { DraftYear } from '../draft';
import { ranks } from '../../src/calendar/ranks';

/** A parish has one Mass on Holy Thursday, the Lord's Supper, and the Triduum begins with it. */
export function openTriduumOnHolyThursday(draft: DraftYear): void {
  const day = dayOf(draft, 'holy_thursday');

  day.season = 'triduum';
  day.own = { id: 'thursday_of_the_lords_supper', rank: ranks.triduum, colour: 'white' };
  day.options = [];
}

export function leaveTriduumWithoutWeeks({ days }: DraftYear): void {
  for (const day of days.filter(({ season }) => season === 'triduum')) {
    day.week = 0;
  }
}

/** The Missal does not number these weeks. Ours count Sundays, and Christmas Day is in week 1. */
export function numberChristmasWeeks({ days, year }: DraftYear): void {
  for (const day of days.filter(({ season }) => season === 'christmas')) {
    const christmas = day.date >= `${year}-12-25` ? `${year}-12-25` : `${year - 1}-12-25`;
    const sundaysSoFar = Math.floor(daysBetween(sundayOnOrAfter(christmas), day.date) / 7) + 1;

    day.week = Math.max(1, sundaysSoFar);
  }
}
