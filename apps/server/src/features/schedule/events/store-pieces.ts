import type { AffectedDate } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { inBatches } from '../../../files/in-batches';
import { storeEndsBy } from './ends-by';
import { planChanges } from './plan-changes';
import type { Rewrite } from './pieces';
import type { StoredEvent } from './stored-event';

/** Replaces a series' pieces, and hands its changed dates to the new ones. */
export async function storePieces(
  { db, clock }: Context,
  rewrite: Rewrite,
): Promise<AffectedDate[]> {
  const keptIds = rewrite.after.map(({ id }) => id);
  const goneIds = rewrite.before.map(({ id }) => id).filter((id) => !keptIds.includes(id));

  for (const piece of rewrite.after) {
    const { id, parishId, firstEventId } = piece;
    const columns = { ...columnsOf(piece), updatedAt: clock.now() };

    await db
      .insertInto('events')
      .values({ ...columns, id, parishId, firstEventId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
  }

  const affected = await carryChanges(db, rewrite);
  await db.deleteFrom('events').where('id', '=', anyOf(goneIds)).execute();
  await storeEndsBy(db, keptIds);

  return affected;
}

/** Gives the changed dates that the series has left. */
export async function carryChanges(db: Database, rewrite: Rewrite): Promise<AffectedDate[]> {
  const { changes, affected } = planChanges(await loadChanges(db, rewrite.before), rewrite);

  await db
    .deleteFrom('occurrenceChanges')
    .where('eventId', '=', anyOf(rewrite.before.map(({ id }) => id)))
    .execute();

  for await (const batch of inBatches(changes)) {
    await db.insertInto('occurrenceChanges').values(batch).execute();
  }

  return affected;
}

export function loadChanges(db: Database, pieces: StoredEvent[]) {
  return db
    .selectFrom('occurrenceChanges')
    .selectAll()
    .where('eventId', '=', anyOf(pieces.map(({ id }) => id)))
    .orderBy('originalStart')
    .execute();
}

function columnsOf(piece: StoredEvent) {
  return {
    title: piece.title,
    category: piece.category,
    occasion: piece.occasion,
    churchId: piece.churchId,
    location: piece.location,
    notes: piece.notes,
    language: piece.language,
    allDay: piece.allDay,
    localStart: piece.localStart,
    localEnd: piece.localEnd,
    rrule: piece.rrule,
    season: piece.season,
  };
}
