import {
  isSpecialTime,
  wallTimeAt,
  type Occurrence,
  type Parish,
  type ScheduleCheck,
} from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { getParish } from '../../parishes/details/get-parish';
import { listSeries } from '../events/coming-dates';
import { toOccurrence } from '../events/list-occurrences';
import { loadSlots } from '../events/load-slots';
import { spanOfDates, type Span } from '../events/span';
import { checkConfirmation } from './check-confirmation';
import { checkEnding } from './check-ending';
import { checkHolyDay } from './check-holy-day';
import { checkTriduum } from './check-triduum';
import { comingDays, lastCheckedDate } from './coming-weeks';
import { listConfirmedEndings } from './confirmations';

export async function listChecks(
  context: Context,
  parishId: string,
  language: Language,
): Promise<ScheduleCheck[]> {
  const parish = await getParish(context, parishId);
  const dateAt = (instant: Date) => wallTimeAt(instant, parish.timezone).slice(0, 10);
  const today = dateAt(context.clock.now());
  const confirmedOn = parish.timesConfirmedAt && dateAt(new Date(parish.timesConfirmedAt));

  return [
    ...(await listDayChecks(context, parish, today, language)),
    ...(await listEndingChecks(context, parish, today)),
    checkConfirmation(confirmedOn, today),
  ].filter((check) => check !== undefined);
}

async function listDayChecks(context: Context, parish: Parish, today: string, language: Language) {
  // From yesterday, for today's vigil.
  const span = spanOfDates(addDays(today, -1), lastCheckedDate(today));
  const times = await listSpecialTimes(context.db, [parish.id], span);

  return comingDays(today, parish.calendarRegion, language)
    .filter(({ date }) => !parish.confirmedDays.includes(date))
    .flatMap(
      (day) => checkHolyDay(day, times, language) ?? checkTriduum(day, times, language) ?? [],
    );
}

async function listEndingChecks(context: Context, { id, timezone }: Parish, today: string) {
  const series = await listSeries(context, id);
  const confirmed = await listConfirmedEndings(context, id);
  const continuedIds = await listContinuedIds(context, id);

  return series
    .filter((event) => !continuedIds.includes(event.id))
    .flatMap((event) => checkEnding(event, series, { today, timezone }) ?? [])
    .filter(
      ({ event, lastDate }) =>
        !confirmed.some((ending) => ending.eventId === event.id && ending.lastDate === lastDate),
    );
}

/** The events that end only because "this and following" carries their series on. */
async function listContinuedIds({ db }: Context, parishId: string): Promise<string[]> {
  const events = await db
    .selectFrom('events')
    .innerJoin('events as later', 'later.parishId', 'events.parishId')
    .select('events.id')
    .where('events.parishId', '=', parishId)
    .where('later.firstEventId', '=', ({ fn }) => fn.coalesce('events.firstEventId', 'events.id'))
    .whereRef('later.localStart', '>', 'events.localStart')
    .execute();

  return events.map(({ id }) => id);
}

/** Events that happen once or yearly, and dates of a series that were given times of their own. */
async function listSpecialTimes(
  db: Database,
  parishIds: string[],
  span: Span,
): Promise<Occurrence[]> {
  const found = await loadSlots(db, parishIds, span);

  return found.map(({ event, slot }) => toOccurrence(event, slot, [])).filter(isSpecialTime);
}
