import { addMinutes, type Parish, type SheetTime, SuggestedTime } from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { addDays, datesBetween, daysBetween } from '@parish/liturgy/dates';
import type { Database } from '../../../db/database';
import { type Feast, feastOn } from '../events/feasts';
import { isAdded, rowsOf, toAddedTime } from './read-answers';
import { loadSheet } from './stored-sheet';

/** Both are moved to this year's dates, though each answer's `occurrence` is last year's. */
export interface LastYear {
  added: SuggestedTime[];
  answers: SheetTime[];
}

export const noLastYear: LastYear = { added: [], answers: [] };

// A holy day that falls on a Saturday, then a Sunday, then a Monday has no sheet for three years.
const daysBack = 4 * 366;

export async function loadLastYear(db: Database, parish: Parish, feast: Feast): Promise<LastYear> {
  const date = lastDateOf(feast, parish);
  if (!date) return noLastYear;

  const sheet = await loadSheet(db, parish, date);
  const days = daysBetween(date, feast.date);
  const later = (wallTime: string) => addMinutes(wallTime, days * 24 * 60);

  const added = sheet.entries
    .filter(isAdded)
    .flatMap((entry) => rowsOf(sheet, entry))
    .map(toAddedTime)
    // A meeting falls on a holy day by chance. One at Christmas or in the Triduum belongs to it.
    .filter(({ kept, category }) => kept && (category !== 'event' || feast.days.length > 1))
    .map((time) => ({ ...time, start: later(time.start), end: later(time.end) }));

  const answers = sheet.entries
    .filter(({ slot }) => slot.change?.answeredFor === slot.start.date)
    .flatMap((entry) => rowsOf(sheet, entry))
    .map((row) => ({ ...row, date: addDays(row.date, days) }));

  return { added: SuggestedTime.array().parse(added), answers };
}

function lastDateOf(feast: Feast, { calendarRegion }: Parish): string | undefined {
  const idOn = (date: string) => calendarDay(date, calendarRegion, 'en')?.celebrations[0].id;
  const id = idOn(feast.date);

  return datesBetween(addDays(feast.date, -daysBack), addDays(feast.date, -1)).findLast(
    (date) => idOn(date) === id && feastOn(date, calendarRegion),
  );
}
