import type { Context } from '../../../context';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { startOfYesterday } from '../events/ends-by';
import { markAllTimesConfirmed } from '../events/staff-times';
import { findEvent } from '../events/stored-event';

export function confirmTimes(context: Context, author: Author, parishId: string): Promise<void> {
  return changeParish(context, parishId, async (inside) => {
    await markAllTimesConfirmed(inside, parishId);

    await recordActivity(inside, author, { parishId, action: 'confirmed the parish’s times' });
  });
}

export async function confirmEnding(
  context: Context,
  author: Author,
  eventId: string,
  lastDate: string,
): Promise<void> {
  const { parishId, title } = await findEvent(context.db, eventId);

  await changeParish(context, parishId, async (inside) => {
    await inside.db
      .insertInto('confirmedEndings')
      .values({ eventId, lastDate })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    await recordActivity(inside, author, {
      parishId,
      action: 'confirmed the end of',
      subject: title,
    });
  });
}

export function listConfirmedEndings({ db, clock }: Context, parishId: string) {
  return db
    .selectFrom('confirmedEndings')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['eventId', 'lastDate'])
    .where('parishId', '=', parishId)
    .where('endsBy', '>=', startOfYesterday(clock))
    .execute();
}
