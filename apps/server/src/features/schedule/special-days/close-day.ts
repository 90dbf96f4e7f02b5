import type { CancelledDay } from '@parish/contract';
import type { Context } from '../../../context';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeSchedule } from '../events/change-schedule';
import { lastsSeveralDays, touches } from '../events/day-status';
import type { EventSlot } from '../events/expand-events';
import { toOccurrence } from '../events/list-occurrences';
import { loadSlots } from '../events/load-slots';
import { spanOfDates } from '../events/span';
import { handTimesToStaff } from '../events/staff-times';
import { saveAnswers } from './store-answers';
import { storeDay } from './store-day';

export async function getCancelledDay(
  context: Context,
  parishId: string,
  date: string,
): Promise<CancelledDay> {
  const day = await loadDay(context, parishId, date);

  return { count: day.filter((found) => returnsWithDay(found, date)).length };
}

/** Closes a date or reopens it, and leaves every other answer as it is. It confirms no feast. */
export function setDayClosed(
  context: Context,
  author: Author,
  parishId: string,
  date: string,
  closed: boolean,
): Promise<CancelledDay> {
  return changeSchedule(context, parishId, async (inside) => {
    for (const found of await loadDay(inside, parishId, date)) {
      if (closed) await forgetAnswer(inside, found, 'daysOn', date);
      else if (returnsWithDay(found, date)) await forgetAnswer(inside, found, 'daysOff', date);
    }

    await storeDay(inside.db, { parishId, date, closed });
    await handTimesToStaff(inside, parishId);

    const action = `${closed ? 'cancelled' : 'restored'} everything on ${date}`;
    await recordActivity(inside, author, { parishId, action });

    return getCancelledDay(inside, parishId, date);
  });
}

async function loadDay({ db }: Context, parishId: string, date: string) {
  const slots = await loadSlots(db, [parishId], spanOfDates(date, date));

  return slots.filter((found) => touches(found, date));
}

/** True of what is off because the date is closed. */
function returnsWithDay(found: EventSlot, date: string): boolean {
  const { event, slot } = found;
  if (!event.closedDates.includes(date)) return false;
  if (lastsSeveralDays(found)) return slot.change?.daysOff.includes(date) === true;

  const ifOpen = toOccurrence({ ...event, closedDates: [] }, slot, []);

  return !ifOpen.cancelled && !slot.change?.daysOn.includes(date);
}

async function forgetAnswer(
  context: Context,
  { event, slot: { change } }: EventSlot,
  list: 'daysOn' | 'daysOff',
  date: string,
) {
  if (!change?.[list].includes(date)) return;

  await saveAnswers(context, {
    eventId: event.id,
    originalStart: change.originalStart,
    [list]: change[list].filter((each) => each !== date),
  });
}
