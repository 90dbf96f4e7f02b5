import {
  isSpecialTime,
  type Parish,
  type ScheduleCheck,
  type UnconfirmedCheck,
  wallTimeAt,
} from '@parish/contract';
import { addDays, daysBetween } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { loadComingSeries } from '../events/coming-dates';
import { listOccurrences } from '../events/list-occurrences';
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
  const dates = { from: addDays(today, -1), to: lastCheckedDate(today) };
  const occurrences = await listOccurrences(context, { parishIds: [parish.id], ...dates });
  const times = occurrences.filter(isSpecialTime);

  return comingDays(today, parish.calendarRegion, language)
    .filter(({ date }) => !parish.confirmedDays.includes(date))
    .flatMap(
      (day) => checkHolyDay(day, times, language) ?? checkTriduum(day, times, language) ?? [],
    );
}

async function listEndingChecks(context: Context, parish: Parish, today: string) {
  const series = await loadComingSeries(context, parish.id);
  const confirmed = await listConfirmedEndings(context, parish.id);

  return series.flatMap(({ pieces }) => {
    const check = checkEnding(pieces, today);
    const isConfirmed = confirmed.some(
      ({ eventId, lastDate }) =>
        lastDate === check?.lastDate && pieces.some(({ id }) => id === eventId),
    );

    return check && !isConfirmed ? [check] : [];
  });
}

const trustedDays = 90;

export function checkConfirmation(
  confirmedOn: string | null,
  today: string,
): UnconfirmedCheck | undefined {
  const isRecent = confirmedOn !== null && daysBetween(confirmedOn, today) < trustedDays;

  return isRecent ? undefined : { kind: 'unconfirmed', confirmedOn };
}
