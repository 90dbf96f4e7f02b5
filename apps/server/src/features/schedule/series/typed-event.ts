import type { EventEdit, NewEvent, StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import type { Author } from '../../parishes/activity/record-activity';
import { addEvent } from '../events/add-event';
import { changeSchedule } from '../events/change-schedule';
import { editEvent } from '../events/edit-event';
import { findEvent } from '../events/stored-event';
import { isGivenBy } from '../regular-times/event-of-times';
import { includes, isRepeat } from '../regular-times/place-times';
import { storeTimes } from '../regular-times/store-schedules';
import { loadSchedule } from '../regular-times/stored-schedule';

export function addTypedEvent(context: Context, author: Author, parishId: string, event: NewEvent) {
  return changeSchedule(context, parishId, async (inside) => {
    const saved = await addEvent(inside, author, parishId, event);
    await removeListedRepeats(inside, saved);

    return saved;
  });
}

export async function editTypedEvent(
  context: Context,
  author: Author,
  id: string,
  edit: EventEdit,
) {
  const { parishId } = await findEvent(context.db, id);

  return changeSchedule(context, parishId, async (inside) => {
    const saved = await editEvent(inside, author, id, edit);
    await removeListedRepeats(inside, saved);

    return saved;
  });
}

/**
 * A regular time that staff type replaces the directory's, which would show beside it. A series
 * that ends has no regular times, so it replaces nothing.
 */
async function removeListedRepeats(context: Context, { id, parishId }: StaffEvent) {
  const stored = await loadSchedule(context, parishId);
  const typed = stored.events.filter((event) => event.id === id);
  const typedTimes = stored.times.filter(({ eventId }) => eventId === id);
  const listed = stored.events.filter((event) => event.listed && event.id !== id);

  const repeats = stored.times
    .filter(({ eventId }) => listed.some((event) => event.id === eventId))
    .filter((time) => typedTimes.some((own) => isRepeat(own, time) || includes(own, time)))
    .filter((time) => isGivenBy(typed, time, stored.today));
  if (repeats.length === 0) return;

  const times = stored.times.filter((time) => !repeats.includes(time));
  await storeTimes(context, 'staff', [{ stored, times }]);
}
