import type { EventFields } from '@parish/contract';
import type { Context } from '../../../context';

/** From then on, no directory import touches the parish's times. */
export async function handTimesToStaff({ db }: Context, parishId: string): Promise<void> {
  await db
    .updateTable('parishes')
    .set({ timesKeeper: 'staff' })
    .where('id', '=', parishId)
    .where('timesKeeper', '!=', 'staff')
    .execute();
}

/** The times that the publisher listed become the staff's own. */
export async function markAllTimesConfirmed(context: Context, parishId: string): Promise<void> {
  await markTimesConfirmed(context, parishId);
  await context.db
    .updateTable('events')
    .set({ listed: false })
    .where('parishId', '=', parishId)
    .where('listed', '=', true)
    .execute();
}

async function markTimesConfirmed({ db, clock }: Context, parishId: string): Promise<void> {
  await db
    .updateTable('parishes')
    .set({ timesKeeper: 'staff', timesConfirmedAt: clock.now() })
    .where('id', '=', parishId)
    .execute();
}

/** Typing a regular time confirms the parish's times. Typing a funeral does not. */
export async function recordTypedEvent(
  context: Context,
  parishId: string,
  { category, occasion, rrule }: Pick<EventFields, 'category'> & Partial<EventFields>,
): Promise<void> {
  if (category === 'event' || occasion) return;

  await (rrule ? markTimesConfirmed(context, parishId) : handTimesToStaff(context, parishId));
}
