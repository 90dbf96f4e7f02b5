import { addDays, datesBetween, sundayOnOrAfter } from '../dates';
import { calendarDay } from './calendar-day';

/** Holy Thursday, Good Friday and Holy Saturday. None for a year outside the calendar. */
export function triduumDatesOf(year: number): string[] {
  // Easter is one of the five Sundays from 22 March.
  const earliest = sundayOnOrAfter(`${year}-03-22`);
  const easter = [0, 7, 14, 21, 28]
    .map((days) => addDays(earliest, days))
    .find((sunday) => calendarDay(sunday, 'general', 'en')?.season === 'easter');

  return easter ? datesBetween(addDays(easter, -3), addDays(easter, -1)) : [];
}
