import { ranks } from '../../src/calendar/ranks';
import { dayOfWeek } from '../../src/dates';
import { weekdays } from '../../src/vocabulary';
import { dayOn } from '../draft';
import type { DraftCelebration, DraftDay, DraftYear } from '../draft';

/** The first year in which each recent addition to the General Roman Calendar was kept. */
const firstYears: Record<string, number> = {
  gregory_of_narek_abbot: 2021,
  john_of_avila_priest: 2021,
  hildegard_of_bingen_abbess: 2021,
  teresa_of_calcutta_virgin: 2025,
  john_henry_newman_priest: 2026,
};

/** The feasts that the Immaculate Heart can meet, as it moves between May 30 and July 3. */
const feastsInEarlySummer: Record<string, DraftCelebration> = {
  '05-31': { id: 'visitation_of_mary', rank: ranks.feast, colour: 'white' },
  '07-03': { id: 'thomas_apostle', rank: ranks.feast, colour: 'red' },
};

/** An optional memorial can be kept only on a plain weekday. */
export function offerOptionalMemorial(day: DraftDay, id: string): void {
  if (day.own.rank === ranks.weekday) {
    day.options.push({ id, rank: ranks.optionalMemorial, colour: 'white' });
  }
}

/** The Immaculate Heart is a memorial, so it is omitted in a year when it meets a feast. */
export function keepFeastsOverImmaculateHeart({ days }: DraftYear): void {
  for (const day of days.filter(({ own }) => own.id === 'immaculate_heart_of_mary')) {
    day.own = feastsInEarlySummer[day.date.slice(5)] ?? day.own;
  }
}

/** When the Immaculate Heart meets another obligatory memorial, both are optional that year. */
export function makeImmaculateHeartOptionalInAClash({ days }: DraftYear): void {
  for (const day of days) {
    const memorials = [day.own, ...day.options].filter(({ rank }) => isObligatoryMemorial(rank));
    const isClash =
      memorials.length > 1 && memorials.some(({ id }) => id === 'immaculate_heart_of_mary');

    if (isClash && day.displacedWeekday) {
      day.own = day.displacedWeekday;
      day.options = memorials.map((memorial) => ({ ...memorial, rank: ranks.optionalMemorial }));
    }
  }
}

/** In Lent, on December 17 to 24 and in the Christmas octave, a saint is only commemorated. */
export function reduceMemorialsToCommemorations({ days }: DraftYear): void {
  for (const day of days.filter(({ own }) => own.rank === ranks.privilegedWeekday)) {
    // The Mass stays the weekday's, and so does its colour (General Instruction, 355).
    day.options = day.options.map(({ id }) => ({
      id,
      rank: ranks.commemoration,
      colour: day.own.colour,
    }));
  }
}

export function addJohnHenryNewman(draft: DraftYear): void {
  offerOptionalMemorial(dayOn(draft, `${draft.year}-10-09`), 'john_henry_newman_priest');
}

/** Mary may be remembered on any free Saturday in Ordinary Time (Universal Norms, 15). */
export function addSaturdayMemorialOfMary({ days }: DraftYear): void {
  for (const day of days) {
    if (day.season === 'ordinary' && weekdays[dayOfWeek(day.date)] === 'saturday') {
      offerOptionalMemorial(day, 'saturday_memorial_of_mary');
    }
  }
}

export function omitSaintsNotYetInscribed({ days, year }: DraftYear): void {
  for (const day of days) {
    day.options = day.options.filter(({ id }) => year >= (firstYears[id] ?? year));
  }
}

function isObligatoryMemorial(rank: number): boolean {
  return rank === ranks.memorial || rank === ranks.properMemorial;
}
