import { eveningBegins, type CalendarDay, type Mass } from '../vocabulary';

const christmasNightBegins = '21:00';

/** The Mass of `nextDay`, if any, that is said on `day` at `time`: `HH:mm` on the parish's clock. */
export function anticipatedMass(
  day: CalendarDay,
  nextDay: CalendarDay,
  time: string,
): { date: string; mass: Mass } | undefined {
  if (time < eveningBegins) {
    return undefined;
  }

  // The evening of December 24 is Christmas even on the Fourth Sunday of Advent, which has the same
  // rank.
  if (nextDay.celebrations[0].id === 'nativity_of_the_lord') {
    return { date: nextDay.date, mass: time < christmasNightBegins ? 'vigil' : 'night' };
  }

  const beginsOnItsEve = nextDay.obligation || nextDay.has_vigil;
  if (!beginsOnItsEve || keepsItsEvening(day, nextDay)) {
    return undefined;
  }

  return { date: nextDay.date, mass: nextDay.has_vigil ? 'vigil' : 'day' };
}

/**
 * When only one of the two is a day of obligation, the evening is that day's. Otherwise the higher
 * rank has it, and between equals the current day (Universal Norms, 61).
 */
function keepsItsEvening(day: CalendarDay, nextDay: CalendarDay): boolean {
  const [today] = day.celebrations;
  const [tomorrow] = nextDay.celebrations;

  // Its readings are already the Easter Vigil's.
  if (today.id === 'holy_saturday') {
    return true;
  }

  if (day.obligation !== nextDay.obligation) {
    return day.obligation;
  }

  return today.rank_num <= tomorrow.rank_num;
}
