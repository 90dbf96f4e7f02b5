import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { inBatches } from '../../../files/in-batches';
import { loadStaffPieces } from './imported-pieces';

/** Takes imported events off the parish's calendar, with the pieces that staff split off them. */
export async function withdrawEvents(db: Database, parishId: string, keys: string[]) {
  if (keys.length === 0) return;

  const staffPieces = await loadStaffPieces(db, parishId);

  for await (const batch of inBatches(keys)) {
    const forgotten = await db
      .deleteFrom('importedEvents')
      .where('parishId', '=', parishId)
      .where('key', '=', anyOf(batch))
      .returning('eventId')
      .execute();

    const pieces = batch.flatMap((key) => staffPieces.get(key) ?? []);
    const ids = [...forgotten, ...pieces].flatMap(({ eventId }) => eventId ?? []);

    await db.deleteFrom('events').where('id', '=', anyOf(ids)).execute();
  }
}
