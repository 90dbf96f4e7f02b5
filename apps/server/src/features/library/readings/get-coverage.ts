import type { ReadingsRangeQuery } from '@parish/contract';
import type { Coverage } from '@parish/contract/office';
import { datesBetween } from '@parish/liturgy/dates';
import { appointedReadings } from '@parish/liturgy/lectionary';
import type { Context } from '../../../context';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { citedPassages, passageKey } from './cited-passages';
import { findUsualLicence } from './licences';
import { findLicensedPassages } from './wordings';

/** Each day's passages, with the licensed text of those that have it. */
export async function getCoverage(
  context: Context,
  { from, to, region, language }: Required<ReadingsRangeQuery>,
): Promise<Coverage> {
  const days = datesBetween(from, to).map((date) => {
    const day = getCalendarDay(date, region, 'en');
    const cited = citedPassages(appointedReadings(day, region));
    const once = new Map(cited.map((passage) => [passageKey(passage), passage]));

    return { date, celebration: day.celebrations[0].title, passages: [...once.values()] };
  });

  const citations = days.flatMap(({ passages }) => passages.map(({ citation }) => citation));
  const licensed = await findLicensedPassages(context.db, language, citations);
  const wordings = new Map(licensed.map((row) => [`${row.use} ${row.citation}`, row]));

  return {
    days: days.map((day) => ({
      ...day,
      passages: day.passages.map((passage) => ({
        ...passage,
        wording: wordings.get(passageKey(passage)) ?? null,
      })),
    })),
    usualLicence: (await findUsualLicence(context.db, language)) ?? null,
  };
}
