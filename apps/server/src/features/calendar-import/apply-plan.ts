import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { findEvent, markRevised, toStaffEvent } from '../events/stored-event';
import { mergeEvent } from './merge-event';
import type { Destination, Plan } from './plan-import';
import { DateChange, type SourceEvent } from './source-event';

interface Imported {
  key: string;
  source: SourceEvent;
}

/** PostgreSQL takes 65,535 values in one statement. */
const rowsAtOnce = 1_000;

/** To be called within the transaction in which the plan was made. */
export async function applyPlan(context: Context, destination: Destination, plan: Plan) {
  const { db } = context;
  const { parishId, feedId } = destination;
  const among = (keys: string[]) => sql<boolean>`parish_id = ${parishId} and key = any(${keys})`;

  const leaving = db.selectFrom('importedEvents').select('eventId').where(among(plan.withdraw));
  await db.deleteFrom('events').where('id', 'in', leaving).execute();
  await db.deleteFrom('importedEvents').where(among(plan.withdraw)).execute();
  await db.updateTable('importedEvents').set({ feedId }).where(among(plan.adopt)).execute();

  for (const update of plan.update) await updateEvent(context, update);
  await remember(db, destination, [...plan.update, ...plan.hold]);
  await publishEvents(context, destination, plan.publish);
}

export async function publishEvents(
  { db, clock }: Context,
  destination: Destination,
  imported: Imported[],
): Promise<void> {
  const published = imported.map((each) => ({ ...each, eventId: randomUUID() }));

  const events = published.map(({ eventId, source }) => {
    const { start, end, ...details } = source.fields;
    const times = { localStart: start, localEnd: end, updatedAt: clock.now() };

    return { ...details, ...times, id: eventId, parishId: destination.parishId };
  });
  for (const rows of inBatches(events)) await db.insertInto('events').values(rows).execute();

  const changes = published.flatMap(({ eventId, source }) =>
    source.changes.map((change) => ({ ...change, eventId })),
  );
  for (const rows of inBatches(changes)) {
    await db.insertInto('occurrenceChanges').values(rows).execute();
  }

  await remember(db, destination, published);
}

async function updateEvent(context: Context, { eventId, base, source }: Plan['update'][number]) {
  const { db } = context;

  // This also locks the event against an edit by staff.
  await markRevised(context, eventId);
  const event = await findEvent(db, eventId);
  const stored = await db
    .deleteFrom('occurrenceChanges')
    .where('eventId', '=', eventId)
    .returningAll()
    .execute();

  const ours = { fields: toStaffEvent(event), changes: DateChange.array().parse(stored) };
  const { fields, changes } = mergeEvent({ base, ours, theirs: source }, event.timezone);
  const { start, end, ...details } = fields;

  await db
    .updateTable('events')
    .set({ ...details, localStart: start, localEnd: end })
    .where('id', '=', eventId)
    .execute();

  // So that undoing a cancelled day still restores the date, at whatever time it now is.
  const withDay = stored.filter(({ cancelledDays }) => cancelledDays.length > 0);
  const daysOf = ({ originalStart }: DateChange) =>
    withDay.find((row) => row.originalStart.startsWith(originalStart.slice(0, 10)))?.cancelledDays;

  const merged = changes.map((change) => ({ ...change, eventId, cancelledDays: daysOf(change) }));
  for (const rows of inBatches(merged)) {
    await db.insertInto('occurrenceChanges').values(rows).execute();
  }
}

/** Keeps each event as its calendar had it, for the next import to compare with. */
async function remember(
  db: Database,
  destination: Destination,
  imported: (Imported & { eventId?: string })[],
) {
  const known = imported.map(({ key, source, eventId = null }) => ({
    ...destination,
    key,
    eventId,
    held: eventId === null,
    source: JSON.stringify(source),
  }));

  for (const rows of inBatches(known)) {
    await db
      .insertInto('importedEvents')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['parishId', 'key']).doUpdateSet((row) => ({
          eventId: row.ref('excluded.eventId'),
          held: row.ref('excluded.held'),
          source: row.ref('excluded.source'),
          feedId: row.fn.coalesce('importedEvents.feedId', 'excluded.feedId'),
        })),
      )
      .execute();
  }
}

function* inBatches<Row>(rows: Row[]) {
  for (let from = 0; from < rows.length; from += rowsAtOnce) {
    yield rows.slice(from, from + rowsAtOnce);
  }
}
