import { calendarRange } from '@parish/liturgy/calendar';
import { datesBetween } from '@parish/liturgy/dates';
import { appointedReadings } from '@parish/liturgy/lectionary';
import { calendarRegions } from '@parish/liturgy/vocabulary';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { citedPassages, passageKey, type CitedPassage } from './cited-passages';

/** Each passage that is appointed on any date of the calendar, in any region, once. */
export function lectionaryPassages(): CitedPassage[] {
  const passages = new Map<string, CitedPassage>();

  for (const date of datesBetween(calendarRange.first, calendarRange.last)) {
    for (const region of calendarRegions) {
      const sets = appointedReadings(getCalendarDay(date, region, 'en'), region);

      for (const passage of citedPassages(sets)) {
        passages.set(`${passage.use} ${passage.citation}`, passage);
      }
    }
  }

  // A few passages are spelled in two ways.
  const byKey = new Map([...passages.values()].map((passage) => [passageKey(passage), passage]));

  return [...byKey.values()];
}
