// Each function takes one batch, and is called with the parish locked.
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { giveWay } from '../../../give-way';
import { handTimesToStaff } from '../events/staff-times';
import { selectEvents, toStaffEvent } from '../events/stored-event';
import type { Destination } from './known-events';
import { mergeEvent } from './merge-event';
import type { Update } from './plan-import';
import { DateChange } from './source-event';
import { rememberSources, type ShownEvent, storeEvents } from './store-imported';

const DateChanges = DateChange.array();

const dateOf = ({ originalStart }: { originalStart: string }) => originalStart.slice(0, 10);

export async function updateEvents(
  context: Context,
  parishId: string,
  updates: Pick<Update, 'eventId' | 'base' | 'source'>[],
) {
  const taken = await takeForRewriting(context, parishId, updates);
  const shown: ShownEvent[] = [];

  for (const { eventId, base, source, ours, timezone, cancelledDays } of taken) {
    const merged = await mergeEvent({ base, ours, theirs: source }, timezone);

    // So that undoing a cancelled day still restores the date, at whatever time it now is.
    const changes = merged.changes.map((change) => ({
      ...change,
      cancelledDays: cancelledDays.get(dateOf(change)) ?? [],
    }));

    shown.push({ eventId, timezone, fields: merged.fields, changes });
  }

  await storeEvents(context, parishId, shown);
}

/** Takes events off the parish's calendar, and keeps staff's changes for when they are approved. */
export async function holdAgain(context: Context, destination: Destination, updates: Update[]) {
  const { db } = context;
  const taken = await takeForRewriting(context, destination.parishId, updates);
  const held = taken.map(({ key, source, base, ours, timezone }) => ({
    key,
    source,
    beforeHold: { base, ours, timezone },
  }));

  await rememberSources(db, destination, held);
  await db
    .deleteFrom('events')
    .where('id', '=', anyOf(updates.map(({ eventId }) => eventId)))
    .execute();
}

/** Removes the events' changed dates, and gives each update its event as it stood with them. */
async function takeForRewriting<Each extends { eventId: string }>(
  context: Context,
  parishId: string,
  updates: Each[],
) {
  const { db } = context;
  const ids = anyOf(updates.map(({ eventId }) => eventId));
  const events = await selectEvents(db).where('events.id', '=', ids).execute();
  const removed = await db
    .deleteFrom('occurrenceChanges')
    .where('eventId', '=', ids)
    .returningAll()
    .execute();

  if (events.some(({ category }) => category !== 'event')) {
    await handTimesToStaff(context, parishId);
  }

  const eventsById = new Map(events.map((event) => [event.id, event]));
  const changesByEvent = Map.groupBy(removed, ({ eventId }) => eventId);
  const taken = [];

  for (const update of updates) {
    await giveWay();

    const event = eventsById.get(update.eventId);
    if (!event) throw new Error('An event was deleted while its parish was locked');

    const changes = changesByEvent.get(event.id) ?? [];
    const withDay = changes.filter(({ cancelledDays }) => cancelledDays.length > 0);

    taken.push({
      ...update,
      ours: { fields: toStaffEvent(event), changes: DateChanges.parse(changes) },
      timezone: event.timezone,
      cancelledDays: new Map(withDay.map((change) => [dateOf(change), change.cancelledDays])),
    });
  }
  return taken;
}
