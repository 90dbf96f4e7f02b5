import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inBatches } from '../../../files/in-batches';
import { yieldListedTimes } from '../regular-times/yield-to-staff';
import type { Destination } from './known-events';
import type { Plan } from './plan-import';
import { publishEvents } from './publish-events';
import type { SourceEvent } from './source-event';
import { rememberSources } from './store-imported';
import { holdAgain, updateEvents } from './update-events';

const rowsInBatch = 500;

/** To be called within the transaction in which the plan was made. */
export async function applyPlan(context: Context, destination: Destination, plan: Plan) {
  const { db } = context;
  const { parishId, feedId } = destination;
  const among = (keys: string[]) => sql<boolean>`parish_id = ${parishId} and key = any(${keys})`;

  for await (const keys of inBatches(plan.withdraw)) {
    const leaving = db.selectFrom('importedEvents').select('eventId').where(among(keys));

    await db.deleteFrom('events').where('id', 'in', leaving).execute();
    await db.deleteFrom('importedEvents').where(among(keys)).execute();
  }
  for await (const keys of inBatches(plan.adopt)) {
    await db.updateTable('importedEvents').set({ feedId }).where(among(keys)).execute();
  }

  for (const batch of batchesOf(plan.update)) {
    await updateEvents(context, parishId, batch);
    await rememberSources(db, destination, batch);
  }
  for (const batch of batchesOf(plan.holdAgain)) await holdAgain(context, destination, batch);
  for (const batch of batchesOf([...plan.hold, ...plan.holdDates])) {
    await rememberSources(db, destination, batch);
  }
  for (const batch of batchesOf(plan.publish)) await publishEvents(context, destination, batch);

  await yieldListedTimes(context, parishId);
}

/** Changed dates count towards a batch's size, since one event may have thousands. */
function* batchesOf<Event extends { source: SourceEvent; base?: SourceEvent }>(events: Event[]) {
  let batch: Event[] = [];
  let rows = 0;

  for (const event of events) {
    batch.push(event);
    rows += 1 + Math.max(event.source.changes.length, event.base?.changes.length ?? 0);

    if (rows >= rowsInBatch) {
      yield batch;
      batch = [];
      rows = 0;
    }
  }

  if (batch.length > 0) yield batch;
}
