import { randomUUID } from 'node:crypto';
import { guessOccasion, type NewEvent, type StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { getParish } from '../../parishes/details/get-parish';
import { saveChange } from './change-occurrence';
import { changeSchedule } from './change-schedule';
import { checkEvent } from './check-event';
import { closedDatesDuring } from './closed-dates';
import { storeEndsBy } from './ends-by';
import { getEvent } from './pieces';
import { recordTypedEvent } from './staff-times';

/** A repeat with the same id adds nothing, and is answered with the event as it stands. */
export async function addEvent(
  context: Context,
  author: Author,
  parishId: string,
  event: NewEvent,
): Promise<StaffEvent> {
  const { id = randomUUID(), start, end, ...details } = event;
  const occasion = event.occasion ?? guessOccasion(event.title);

  const { timezone } = await getParish(context, parishId);
  await checkEvent(context, { parishId, timezone }, event);

  await changeSchedule(context, parishId, async (inside) => {
    const { db, clock } = inside;
    const isNew = await db
      .insertInto('events')
      .values({
        ...details,
        occasion,
        id,
        parishId,
        localStart: start,
        localEnd: end,
        updatedAt: clock.now(),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();

    if (isNew) {
      await storeEndsBy(db, [id]);
      if (!event.rrule) await keepOnClosedDays(db, parishId, { ...event, id });
      await recordTypedEvent(inside, parishId, { ...event, occasion });
      await recordActivity(inside, author, {
        parishId,
        action: 'added the event',
        subject: event.title,
      });
    }
  });

  const saved = await getEvent(context, id);
  if (saved.parishId !== parishId) throw new Refusal('conflict', 'Another event has this id');

  return saved;
}

/** Staff who enter an event for the very day that they closed mean it to take place. */
async function keepOnClosedDays(
  db: Database,
  parishId: string,
  { id, start, end }: Pick<StaffEvent, 'id' | 'start' | 'end'>,
) {
  const daysOn = await closedDatesDuring(db, parishId, start, end);

  if (daysOn.length > 0) await saveChange(db, { eventId: id, originalStart: start, daysOn });
}
