import { ranks } from '../../src/calendar/ranks';
import { addDays } from '../../src/dates';
import type { LiturgicalColour } from '../../src/vocabulary';
import { dayOf, dayOn } from '../draft';
import type { DraftDay, DraftYear } from '../draft';

/** When March 19 falls in Holy Week, Saint Joseph is kept on the Saturday before Palm Sunday. */
export function moveJosephOutOfHolyWeek(draft: DraftYear): void {
  const palmSunday = dayOf(draft, 'palm_sunday_of_the_passion_of_the_lord').date;

  if (palmSunday <= `${draft.year}-03-19`) {
    keepSolemnity(dayOn(draft, addDays(palmSunday, -1)), 'joseph_spouse_of_mary', 'white');
  }
}

/**
 * The Birth of John the Baptist is displaced from June 24 only by a solemnity of the Lord. For the
 * Sacred Heart it moves to the day before, as Rome ruled for 2022, which leaves the day after for
 * the Immaculate Heart.
 */
export function keepJohnTheBaptist(draft: DraftYear): void {
  const id = 'nativity_of_john_the_baptist';
  const usualDay = dayOn(draft, `${draft.year}-06-24`);

  if (usualDay.own.id === 'most_sacred_heart_of_jesus') {
    keepSolemnity(dayOn(draft, addDays(usualDay.date, -1)), id, 'white');
  } else if (usualDay.own.id !== id) {
    keepSolemnity(firstFreeDay(draft, usualDay), id, 'white');
  }
}

/** A memorial, such as the Immaculate Heart, never displaces the solemnity of June 29. */
export function keepPeterAndPaul(draft: DraftYear): void {
  const id = 'peter_and_paul_apostles';
  const usualDay = dayOn(draft, `${draft.year}-06-29`);

  if (usualDay.own.id !== id) {
    keepSolemnity(firstFreeDay(draft, usualDay), id, 'red');
  }
}

/** An impeded solemnity goes to a day that has no feast or anything higher (Universal Norms, 60). */
function firstFreeDay(draft: DraftYear, from: DraftDay): DraftDay {
  let day = from;
  while (day.own.rank <= ranks.properFeast) {
    day = dayOn(draft, addDays(day.date, 1));
  }

  return day;
}

function keepSolemnity(day: DraftDay, id: string, colour: LiturgicalColour): void {
  day.own = { id, rank: ranks.solemnity, colour };
  day.options = [];
}
