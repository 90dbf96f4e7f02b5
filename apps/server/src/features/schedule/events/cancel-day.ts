import { limits, toWallMinute, toWallTime, type CancelledDay } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { saveChange } from './change-occurrence';
import { loadSlots } from './load-slots';
import { markRevised } from './revise-event';
import type { Slot } from './schedule';
import { spanOfDates } from './span';
import { yieldsToTriduum } from './triduum';

const cancelledDaysOf = (slot: Slot) => slot.change?.cancelledDays ?? [];

const isCancelledByItself = (slot: Slot) =>
  slot.change?.cancelled === true && cancelledDaysOf(slot).length === 0;

export async function getCancelledDay(
  { db }: Context,
  parishId: string,
  date: string,
): Promise<CancelledDay> {
  const day = await loadDay(db, parishId, date);

  return { count: day.filter(({ slot }) => cancelledDaysOf(slot).includes(date)).length };
}

/** Cancels all that runs on a date, or undoes that. Separate cancellations are not undone. */
export function setDayCancelled(
  context: Context,
  author: Author,
  parishId: string,
  date: string,
  cancelled: boolean,
): Promise<CancelledDay> {
  return changeParish(context, parishId, async (inside) => {
    const { db } = inside;
    const day = await loadDay(db, parishId, date);

    for (const { event, slot } of day) {
      if (isCancelledByItself(slot) || yieldsToTriduum(event, slot)) continue;

      const before = cancelledDaysOf(slot);
      if (before.includes(date) === cancelled) continue;

      const cancelledDays = cancelled ? [...before, date] : before.filter((each) => each !== date);
      await saveChange(db, {
        eventId: event.id,
        originalStart: toWallTime(slot.originalMinute),
        cancelled: cancelledDays.length > 0,
        cancelledDays,
      });
      await markRevised(inside, event.id);
    }

    const action = `${cancelled ? 'cancelled' : 'restored'} everything on ${date}`;
    await recordActivity(inside, author, { parishId, action });

    return getCancelledDay(inside, parishId, date);
  });
}

/** All that starts on the date, or began earlier and runs into it. */
async function loadDay(db: Database, parishId: string, date: string) {
  const midnight = toWallMinute(`${date}T00:00`);
  const span = spanOfDates(addDays(date, -limits.eventLengthDays), date);
  const begun = await loadSlots(db, [parishId], span);

  return begun.filter(({ slot }) => slot.start.date === date || slot.end.wallMinute > midnight);
}
