import type { SheetQuery } from '@parish/contract/office';
import { calendarRange } from '@parish/liturgy/calendar';
import { datesBetween } from '@parish/liturgy/dates';
import { appointedReadings } from '@parish/liturgy/lectionary';
import { calendarRegions } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { writeWorkbook } from '../../../files/write-workbook';
import { giveWay } from '../../../give-way';
import { checkWithinCalendar, getCalendarDay } from '../calendar/get-calendar-day';
import { type CitedPassage, citedPassages, passageKey } from './cited-passages';
import { findUsualLicence } from './licences';

interface NeededPassage extends CitedPassage {
  date: string;
  celebration: string;
}

const columns = {
  'Needed on': 12,
  Celebration: 34,
  Citation: 24,
  Use: 13,
  Language: 10,
  Text: 80,
  Translation: 24,
  Copyright: 40,
};

/** A workbook of the passages that have no licensed text, the soonest needed first. */
export async function lackingTextSheet({ db }: Context, { from, language }: SheetQuery) {
  checkWithinCalendar(from);

  const usualLicence = await findUsualLicence(db, language);
  const licensed = await db
    .selectFrom('licensedPassages')
    .select(['citation', 'use'])
    .where('language', '=', language)
    .execute();

  const lacking = await passagesNeededFrom(from);
  for (const { citation, use } of licensed) lacking.delete(`${use} ${citation}`);

  const rows = [...lacking.values()].map(({ date, celebration, citation, use }) => ({
    'Needed on': date,
    Celebration: celebration,
    Citation: citation,
    Use: use,
    Language: language,
    Translation: usualLicence?.translation,
  }));

  return writeWorkbook([{ name: 'Lectionary text', columns, rows }]);
}

/** Each passage under its key, with the first day on which any region reads it. */
async function passagesNeededFrom(from: string) {
  const needed = new Map<string, NeededPassage>();

  for (const date of datesBetween(from, calendarRange.last)) {
    for (const passage of passagesOn(date)) {
      const key = passageKey(passage);
      if (!needed.has(key)) needed.set(key, passage);
    }
    await giveWay();
  }

  return needed;
}

function passagesOn(date: string): NeededPassage[] {
  const sets = calendarRegions.flatMap((region) =>
    appointedReadings(getCalendarDay(date, region, 'en'), region),
  );

  return sets.flatMap((set) =>
    citedPassages([set]).map((passage) => ({
      ...passage,
      date,
      celebration: set.celebration.title,
    })),
  );
}
