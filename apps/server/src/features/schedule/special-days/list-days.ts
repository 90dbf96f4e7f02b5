import { type Parish, type SpecialDay, wallTimeAt } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { getParish } from '../../parishes/details/get-parish';
import { type Feast, feastOn } from '../events/feasts';
import { nameOfFeast } from './names';
import { type Entry, loadSheet } from './stored-sheet';

const daysAhead = 365;

/** The coming year's feasts, and the other days that staff have saved or closed, in order. */
export async function listSpecialDays(
  context: Context,
  parishId: string,
  language: Language,
): Promise<SpecialDay[]> {
  const { db, clock } = context;
  const parish = await getParish(context, parishId);
  const today = wallTimeAt(clock.now(), parish.timezone).slice(0, 10);
  const last = addDays(today, daysAhead);
  const days = await listOrdinaryDays(db, parish, today, last);

  for (const feast of feastsBetween(parish, today, last)) {
    const { closedDates, savedAt, entries } = await loadSheet(db, parish, feast.date);

    days.push({
      date: feast.date,
      kind: feast.kind,
      name: nameOfFeast(feast, parish.calendarRegion, language),
      firstDate: feast.days[0] ?? feast.date,
      closed: feast.days.every((date) => closedDates.includes(date)),
      confirmed: savedAt !== null && !entries.some(awaitsAnswer),
    });
  }
  return days.sort((a, b) => a.date.localeCompare(b.date));
}

/** Those that have a day from the one date to the other. */
export function feastsBetween({ calendarRegion }: Parish, from: string, to: string): Feast[] {
  const feasts = datesBetween(from, to).flatMap((date) => feastOn(date, calendarRegion) ?? []);

  return feasts.filter((feast, index) => feast.date !== feasts[index - 1]?.date);
}

export function awaitsAnswer({ occurrence, slot }: Entry): boolean {
  const { unconfirmed, cancelReason, localDate } = occurrence;

  return unconfirmed ?? (cancelReason === 'triduum' && slot.change?.answeredFor !== localDate);
}

async function listOrdinaryDays(db: Database, parish: Parish, from: string, to: string) {
  const rows = await db
    .selectFrom('specialDays')
    .select(['date', 'closed', 'savedAt'])
    .where('parishId', '=', parish.id)
    .where((day) => day.between('date', from, to))
    .execute();

  return rows
    .filter(({ closed, savedAt }) => closed || savedAt !== null)
    .filter(({ date }) => !feastOn(date, parish.calendarRegion))
    .map(({ date, closed }): SpecialDay => {
      return { date, kind: 'ordinary', name: null, firstDate: date, closed, confirmed: true };
    });
}
