import { addDays } from '@parish/liturgy/dates';
import type { Context } from '@parish/server/context';
import { addEvent } from '@parish/server/features/schedule/events/add-event';
import { editFollowing } from '@parish/server/features/schedule/events/edit-following';
import { noAuthor } from '@parish/stand-ins/server/no-author';

/** Every parish has lately confirmed its times but the sample staff's, which has two things to check. */
export async function addSampleChecks(context: Context): Promise<void> {
  const { db, clock } = context;
  const today = clock.now().toISOString().slice(0, 10);
  const parishes = await db.selectFrom('parishes').select(['id', 'name']).execute();

  for (const [index, { id, name }] of parishes.entries()) {
    const hasSampleStaff = name === 'St. Mary of the Prairie';
    const confirmedOn = addDays(today, hasSampleStaff ? -100 : -1 - index);

    await db
      .updateTable('parishes')
      .set({ timesConfirmedAt: new Date(`${confirmedOn}T18:00Z`) })
      .where('id', '=', id)
      .execute();

    if (hasSampleStaff) await addEndingSeries(context, id, today);
  }
}

/** Its last two dates are half an hour later, so it is also a series that was split. */
async function addEndingSeries(context: Context, parishId: string, today: string) {
  const firstDate = addDays(today, -25);
  const sixthDate = addDays(firstDate, 5 * 7);

  const event = await addEvent(context, noAuthor, parishId, {
    title: 'Rosary for Peace',
    category: 'event',
    start: `${firstDate}T18:30`,
    end: `${firstDate}T19:00`,
    rrule: 'FREQ=WEEKLY;COUNT=7',
  });

  await editFollowing(context, noAuthor, event.id, `${sixthDate}T18:30`, {
    ...event,
    start: `${sixthDate}T19:00`,
    end: `${sixthDate}T19:30`,
    rrule: 'FREQ=WEEKLY;COUNT=2',
  });
}
