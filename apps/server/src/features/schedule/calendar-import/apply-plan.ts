import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { inBatches } from '../../../files/in-batches';
import { yieldListedTimes } from '../regular-times/yield-to-staff';
import { batchesOf, countRows } from './batches';
import { joinPieces } from './imported-pieces';
import type { Destination } from './known-events';
import type { Plan } from './plan';
import type { Rewrite } from './plan-rewrites';
import { publishEvents } from './publish-events';
import type { SourceEvent } from './source-event';
import { rememberSources } from './store-imported';
import { holdAgain, updateEvents } from './update-events';
import { withdrawEvents } from './withdraw-events';

/** To be called within the transaction in which the plan was made. */
export async function applyPlan(context: Context, { parishId, feedId }: Destination, plan: Plan) {
  const { db } = context;
  const { calendarId } = plan;
  const destination = { parishId, feedId, calendarId };

  await withdrawEvents(db, parishId, plan.withdraw);

  for await (const keys of inBatches(plan.adopt)) {
    await db
      .updateTable('importedEvents')
      .set({ calendarId, ...(feedId && { feedId }) })
      .where('parishId', '=', parishId)
      .where('key', '=', anyOf(keys))
      .execute();
  }

  for (const batch of batchesOf(plan.rewrite, ({ pieces }) => countRows(pieces))) {
    await updateEvents(context, parishId, batch);
    await rememberSources(db, destination, batch.flatMap(importedOf));
  }
  for (const batch of batchesOf(plan.holdAgain, rowsOf)) {
    await holdAgain(context, destination, batch);
  }
  for (const batch of batchesOf([...plan.hold, ...plan.holdDates], rowsOf)) {
    await rememberSources(db, destination, batch);
  }
  for (const batch of batchesOf(plan.publish, rowsOf)) {
    await publishEvents(context, destination, batch);
  }

  await joinPieces(db, parishId, plan.publish);
  await yieldListedTimes(context, parishId);
}

function rowsOf({ source, base }: { source: SourceEvent; base?: SourceEvent }): number {
  return 1 + Math.max(source.changes.length, base?.changes.length ?? 0);
}

function importedOf({ arriving, pieces }: Rewrite) {
  return arriving.map((event) => {
    const own = pieces.filter(({ key }) => key === event.key);

    return {
      ...event,
      eventId: own.find(({ isImported }) => isImported)?.eventId,
      disagreements: own.flatMap(({ disagreements }) => disagreements),
    };
  });
}
