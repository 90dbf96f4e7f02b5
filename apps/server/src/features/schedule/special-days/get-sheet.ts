import type { AddedTime, DaySheet, Parish, SuggestedTime } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { getParish } from '../../parishes/details/get-parish';
import { goodFridayOf, massDatesOf } from '../events/feasts';
import { type LastYear, loadLastYear, noLastYear } from './last-year';
import { nameOfDay, nameOfFeast } from './names';
import { isAdded, toAddedTime } from './read-answers';
import { type Entry, loadSheet, type StoredSheet } from './stored-sheet';
import { suggestedRowsOf } from './suggest-answers';
import { usualLiturgies } from './usual-liturgies';

export async function getSheet(
  context: Context,
  parishId: string,
  date: string,
  language: Language,
): Promise<DaySheet> {
  const parish = await getParish(context, parishId);

  return showSheet(context.db, parish, await loadSheet(context.db, parish, date), language);
}

export async function showSheet(
  db: Database,
  parish: Parish,
  sheet: StoredSheet,
  language: Language,
): Promise<DaySheet> {
  const { feast, entries, savedAt, told, version } = sheet;
  const region = parish.calendarRegion;
  const lastYear = feast && !savedAt ? await loadLastYear(db, parish, feast) : noLastYear;

  const dayOf = (date: string) => ({ date, closed: sheet.closedDates.includes(date) });
  const rowsOf = (entry: Entry) => suggestedRowsOf(sheet, entry, lastYear);
  const added = entries.filter(isAdded).flatMap(rowsOf).map(toAddedTime);

  return {
    date: sheet.date,
    kind: feast?.kind ?? 'ordinary',
    name: feast ? nameOfFeast(feast, region, language) : null,
    days: sheet.days.map((date) => ({ ...dayOf(date), name: nameOfDay(date, region, language) })),
    eve: sheet.eve ? dayOf(sheet.eve) : null,
    feastDates: feast ? massDatesOf(feast) : [],
    goodFriday: (feast && goodFridayOf(feast)) ?? null,
    times: entries.filter((entry) => !isAdded(entry)).flatMap(rowsOf),
    added,
    ...suggestTimes(sheet, added, lastYear, language),
    savedAt: savedAt?.toISOString() ?? null,
    told: told ? { at: told.at.toISOString(), changedSince: told.version !== version } : null,
    version,
  };
}

function suggestTimes(
  { feast, savedAt }: StoredSheet,
  added: AddedTime[],
  lastYear: LastYear,
  language: Language,
): Pick<DaySheet, 'suggestions' | 'suggestionsFrom'> {
  const isHourFree = ({ start }: SuggestedTime) => added.every((time) => time.start !== start);
  if (lastYear.added.length > 0) {
    return { suggestions: lastYear.added.filter(isHourFree), suggestionsFrom: 'lastYear' };
  }

  const liturgies = added.filter((time) => time.category === 'mass' || time.passionLiturgy);
  const isDayFree = ({ start }: SuggestedTime) =>
    liturgies.every((time) => !time.start.startsWith(start.slice(0, 10)));
  const usual = feast && !savedAt ? usualLiturgies(feast, language) : [];

  return { suggestions: usual.filter(isDayFree), suggestionsFrom: 'usual' };
}
