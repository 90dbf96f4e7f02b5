import type { CalendarDay } from '../vocabulary';

// Ash Wednesday binds no one to Mass, but fills the churches. Christmas counts even on a Sunday.
const alwaysCounted = ['ash_wednesday', 'nativity_of_the_lord'];

/** Whether people look for Mass times of the day's own, apart from the usual Sunday ones. */
export function isHolyDay({ obligation, weekday, celebrations }: CalendarDay): boolean {
  return (obligation && weekday !== 'sunday') || alwaysCounted.includes(celebrations[0].id);
}
