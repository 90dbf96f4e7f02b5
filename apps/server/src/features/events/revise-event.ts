import type { Context } from '../../context';
import { inTransaction } from '../../db/in-transaction';
import { Refusal } from '../../refusal';
import { recordActivity } from '../activity/record-activity';
import { findEvent, type StoredEvent } from './stored-event';

/**
 * Makes a change in a transaction that has the event to itself, and gives the event its next
 * version. A caller who names the version that they saw is refused if it is not the latest.
 * `action` is what the activity log calls the change.
 */
export function reviseEvent<Result>(
  context: Context,
  { id, version, action }: { id: string; version?: number; action: string },
  change: (context: Context, event: StoredEvent) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (inside) => {
    const { db } = inside;
    await db.selectFrom('events').select('id').where('id', '=', id).forUpdate().execute();

    const event = await findEvent(db, id);
    if (version !== undefined && version !== event.version) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this event');
    }

    await markRevised(inside, id);
    await recordActivity(inside, { parishId: event.parishId, action, subject: event.title });

    return change(inside, event);
  });
}

export async function markRevised({ db, clock }: Context, id: string): Promise<void> {
  await db
    .updateTable('events')
    .set((event) => ({ version: event('version', '+', 1), updatedAt: clock.now() }))
    .where('id', '=', id)
    .execute();
}
