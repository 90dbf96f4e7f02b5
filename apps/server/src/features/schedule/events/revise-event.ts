import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeSchedule } from './change-schedule';
import { storeEndsBy } from './ends-by';
import { loadPieces } from './pieces';
import { handTimesToStaff } from './staff-times';
import { findEvent, type StoredEvent } from './stored-event';

/**
 * Makes a change under the parish's lock, and gives the event its next version. A caller who names
 * the version that they saw is refused if it is not the latest. `action` is what the activity log
 * calls the change.
 */
export async function reviseEvent<Result>(
  context: Context,
  author: Author,
  { id, version, action }: { id: string; version?: number; action: string },
  change: (context: Context, event: StoredEvent) => Promise<Result>,
): Promise<Result> {
  const { parishId } = await findEvent(context.db, id);

  return changeSchedule(context, parishId, async (inside) => {
    const event = await findEvent(inside.db, id);
    if (version !== undefined && version !== event.version) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this event');
    }

    await markRevised(inside, id);
    await recordActivity(inside, author, { parishId, action, subject: event.title });

    const result = await change(inside, event);
    await storeEndsBy(inside.db, [id]);

    return result;
  });
}

export async function markRevised(context: Context, id: string): Promise<void> {
  const event = await findEvent(context.db, id);
  const { parishId, category, occasion } = event;

  await advanceVersions(context, await loadPieces(context.db, event));

  if (category !== 'event' && !occasion) await handTimesToStaff(context, parishId);
}

/** Every piece advances, so that an editor who opened any other piece learns of the change. */
export async function advanceVersions(
  { db, clock }: Context,
  pieces: StoredEvent[],
): Promise<void> {
  await db
    .updateTable('events')
    .set((event) => ({ version: event('version', '+', 1), updatedAt: clock.now(), listed: false }))
    .where('id', '=', anyOf(pieces.map(({ id }) => id)))
    .execute();
}
