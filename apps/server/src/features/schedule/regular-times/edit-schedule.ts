import { isDeepStrictEqual } from 'node:util';
import type { AffectedDate } from '@parish/contract';
import type { Schedule } from '@parish/contract/office';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { recordActivity } from '../../parishes/activity/record-activity';
import { checkChurch } from '../../parishes/churches/churches';
import { changeSchedule } from '../events/change-schedule';
import { withPlainEnd } from './event-of-times';
import { timesOfRow } from './rows';
import { storeSchedules } from './store-schedules';
import { keeperOf, loadSchedule, toSchedule } from './stored-schedule';
import { areIdentical, checkLimits, isIdentical, type Time } from './time';

export async function getSchedule(context: Context, editor: Caller, parishId: string) {
  await keeperOf(context, editor, parishId);

  return toSchedule(await loadSchedule(context, parishId));
}

/** A regular time that the schedule leaves out is deleted. */
export async function saveSchedule(
  context: Context,
  editor: Caller,
  parishId: string,
  { rows, notes, version }: Schedule,
): Promise<{ saved: Schedule; affected: AffectedDate[] }> {
  const entered = rows.flatMap(timesOfRow).map(withPlainEnd);
  checkLimits({ times: entered, notes });
  const times = distinct(entered);

  return changeSchedule(context, parishId, async (transaction) => {
    const keeper = await keeperOf(transaction, editor, parishId);
    const stored = await loadSchedule(transaction, parishId);
    const before = toSchedule(stored);

    // A retry after a lost reply is not a conflict.
    if (version !== before.version) {
      const isSaved = areIdentical(stored.times, times) && isDeepStrictEqual(stored.notes, notes);
      if (isSaved) return { saved: before, affected: [] };

      throw new Refusal('edited_meanwhile', 'Someone else has just changed these times');
    }

    for (const churchId of new Set(rows.map((row) => row.churchId))) {
      await checkChurch(transaction.db, parishId, churchId);
    }

    const affected = await storeSchedules(transaction, keeper, [{ stored, times, notes }]);
    await recordActivity(transaction, editor, { parishId, action: 'saved the regular times' });

    return { saved: toSchedule(await loadSchedule(transaction, parishId)), affected };
  });
}

/** Of identical times, one that is stored stays, since its event has the cancelled dates. */
function distinct(times: Time[]): Time[] {
  return times.filter((time) => {
    const identical = times.filter((other) => isIdentical(other, time));

    return time === (identical.find(({ eventId }) => eventId !== null) ?? identical[0]);
  });
}
