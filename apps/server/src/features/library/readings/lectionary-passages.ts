import { calendarRange } from '@parish/liturgy/calendar';
import { datesBetween } from '@parish/liturgy/dates';
import { appointedReadings } from '@parish/liturgy/lectionary';
import { calendarRegions } from '@parish/liturgy/vocabulary';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { citedPassages, passageKey, type CitedPassage, type PassageAtMass } from './cited-passages';

let passages: CitedPassage[] | undefined;

/** Each passage that is appointed on any date of the calendar, in any region, once. */
export function lectionaryPassages(): CitedPassage[] {
  // Walking the whole calendar holds up every request, so a process does it once.
  passages ??= gatherPassages();

  return passages;
}

function gatherPassages(): CitedPassage[] {
  // A few passages are spelled in two ways.
  const byKey = new Map(passagesAsSpelled().map((passage) => [passageKey(passage), passage]));

  return [...byKey.values()];
}

/** Each passage, once for every way in which the lectionary spells and uses it. */
export function passagesAsSpelled(): PassageAtMass[] {
  const bySpelling = new Map<string, PassageAtMass>();

  for (const date of datesBetween(calendarRange.first, calendarRange.last)) {
    for (const region of calendarRegions) {
      const sets = appointedReadings(getCalendarDay(date, region, 'en'), region);

      for (const passage of citedPassages(sets)) {
        bySpelling.set(`${passage.form} ${passage.citation}`, passage);
      }
    }
  }

  return [...bySpelling.values()];
}
