import {
  type Parish,
  type ScheduleCheck,
  type UnconfirmedCheck,
  wallTimeAt,
} from '@parish/contract';
import { daysBetween } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { loadComingSeries } from '../events/coming-dates';
import { checkEnding } from './check-ending';
import { checkFeasts } from './check-feasts';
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
    ...(await checkFeasts(context, parish, today, language)),
    ...(await listEndingChecks(context, parish, today)),
    checkConfirmation(confirmedOn, today),
  ].filter((check) => check !== undefined);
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
