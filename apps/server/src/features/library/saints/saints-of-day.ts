import type { SaintOfDay } from '@parish/contract';
import type { CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import type { Database } from '../../../db/database';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { isFeast, originalTexts } from './texts';

/** Reads the publisher's corrections for all the dates at once, and then gives each date's texts. */
export async function loadSaints(
  db: Database,
  dates: string[],
  { region, language }: { region: CalendarRegion; language: Language },
): Promise<(date: string) => SaintOfDay[]> {
  const celebrationsOn = (date: string) => getCalendarDay(date, region, language).celebrations;

  const ids = dates.flatMap(celebrationsOn).map(({ id }) => id);
  const corrections = await db
    .selectFrom('saintCorrections')
    .selectAll()
    .where('celebrationId', 'in', ids)
    .execute();

  return (date) =>
    celebrationsOn(date).flatMap(({ id, title }) => {
      const correction = corrections.find(({ celebrationId }) => celebrationId === id);
      const text = correction?.[language] ?? originalTexts.get(id)?.[language];

      return text === undefined ? [] : { celebrationId: id, title, text, isFeast: isFeast(id) };
    });
}
