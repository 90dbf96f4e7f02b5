import { toWallTime, type CancelledDay } from '@parish/contract';
import type { Context } from '../../context';
import { saveChange } from './change-occurrence';
import { loadSlots } from './load-slots';
import type { Slot } from './schedule';
import { spanOfDates } from './span';
import { markRevised } from './stored-event';

const isCancelledWithDay = (slot: Slot) => slot.change?.cancelledWithDay === true;

const takesPlace = (slot: Slot) => !slot.change?.cancelled;

export async function getCancelledDay(
  { db }: Context,
  parishId: string,
  date: string,
): Promise<CancelledDay> {
  const day = await loadSlots(db, [parishId], spanOfDates(date, date));

  return { count: day.filter(({ slot }) => isCancelledWithDay(slot)).length };
}

/** Cancels all that starts on a date, or undoes that. What was cancelled by itself stays so. */
export function setDayCancelled(
  context: Context,
  parishId: string,
  date: string,
  cancelled: boolean,
): Promise<CancelledDay> {
  return context.db.transaction().execute(async (db) => {
    const inside = { ...context, db };
    await db
      .selectFrom('events')
      .select('id')
      .where('parishId', '=', parishId)
      .orderBy('id')
      .forUpdate()
      .execute();

    const day = await loadSlots(db, [parishId], spanOfDates(date, date));
    const isAffected = cancelled ? takesPlace : isCancelledWithDay;

    for (const { event, slot } of day.filter((each) => isAffected(each.slot))) {
      await saveChange(db, {
        eventId: event.id,
        originalStart: toWallTime(slot.originalMinute),
        cancelled,
        cancelledWithDay: cancelled,
      });
      await markRevised(inside, event.id);
    }

    return getCancelledDay(inside, parishId, date);
  });
}
