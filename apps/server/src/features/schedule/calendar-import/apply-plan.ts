import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { inBatches } from '../../../files/in-batches';
import { markRevised } from '../events/revise-event';
import { findEvent, toStaffEvent } from '../events/stored-event';
import { yieldListedTimes } from '../regular-times/yield-to-staff';
import { mergeEvent } from './merge-event';
import type { Destination, Plan, Update } from './plan-import';
import { BeforeHold, DateChange, type SourceEvent } from './source-event';

interface Imported {
  key: string;
  source: SourceEvent;
  beforeHold?: unknown;
}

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
  for (const update of plan.holdAgain) await holdAgain(context, update);
  await remember(db, destination, [...plan.update, ...plan.hold, ...plan.holdDates]);
  await publishEvents(context, destination, plan.publish);
  await yieldListedTimes(context, parishId);
}

export async function publishEvents(
  { db, clock }: Context,
  destination: Destination,
  imported: Imported[],
): Promise<void> {
  const churches = await db
    .selectFrom('churches')
    .select('id')
    .where('parishId', '=', destination.parishId)
    .execute();
  const published = imported.map((each) => ({
    ...each,
    eventId: randomUUID(),
    shown: withStaffChanges(each, churches),
  }));

  const events = published.map(({ eventId, shown }) => {
    const { start, end, ...details } = shown.fields;
    const times = { localStart: start, localEnd: end, updatedAt: clock.now() };

    return { ...details, ...times, id: eventId, parishId: destination.parishId };
  });
  for await (const rows of inBatches(events)) await db.insertInto('events').values(rows).execute();

  const changes = published.flatMap(({ eventId, shown }) =>
    shown.changes.map((change) => ({ ...change, eventId })),
  );
  for await (const rows of inBatches(changes)) {
    await db.insertInto('occurrenceChanges').values(rows).execute();
  }

  await remember(db, destination, published);
}

function withStaffChanges(
  { source, beforeHold }: Imported,
  churches: { id: string }[],
): SourceEvent {
  if (!beforeHold) return source;

  const { base, ours, timezone } = BeforeHold.parse(beforeHold);
  const { fields, changes } = mergeEvent({ base, ours, theirs: source }, timezone);

  // The church that staff chose may have been removed while the event waited.
  const church = churches.find(({ id }) => id === fields.churchId);
  return { fields: { ...fields, churchId: church?.id ?? null }, changes };
}

async function holdAgain(context: Context, { eventId, base, source }: Update) {
  const { db } = context;
  const { ours, timezone } = await takeForRewriting(context, eventId);

  await db
    .updateTable('importedEvents')
    .set({
      eventId: null,
      held: true,
      source: JSON.stringify(source),
      beforeHold: JSON.stringify({ base, ours, timezone }),
    })
    .where('eventId', '=', eventId)
    .execute();
  await db.deleteFrom('events').where('id', '=', eventId).execute();
}

/** Removes the event's changed dates, and gives the event as it stood with them. */
async function takeForRewriting(context: Context, eventId: string) {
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
  return { ours, stored, timezone: event.timezone };
}

export async function updateEvent(
  context: Context,
  { eventId, base, source }: Pick<Update, 'eventId' | 'base' | 'source'>,
) {
  const { db } = context;
  const { ours, stored, timezone } = await takeForRewriting(context, eventId);

  const { fields, changes } = mergeEvent({ base, ours, theirs: source }, timezone);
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
  for await (const rows of inBatches(merged)) {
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

  for await (const rows of inBatches(known)) {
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
