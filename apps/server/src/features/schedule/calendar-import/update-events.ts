// Each function takes one batch, and is called with the parish locked.
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { handTimesToStaff } from '../events/staff-times';
import { loadAsShown } from './as-shown';
import { loadStaffPieces } from './imported-pieces';
import type { Destination } from './known-events';
import type { Plan } from './plan';
import type { Rewrite } from './plan-rewrites';
import { rememberSources, storeEvents } from './store-imported';

/** A series is written whole, since a changed date may have passed from one piece to another. */
export async function updateEvents(context: Context, parishId: string, rewrites: Rewrite[]) {
  const shown = rewrites
    .filter(({ pieces }) => pieces.some(({ outcome }) => outcome !== 'unchanged'))
    .flatMap(({ pieces }) => pieces);
  if (shown.length === 0) return;

  await context.db
    .deleteFrom('occurrenceChanges')
    .where('eventId', '=', anyOf(shown.map(({ eventId }) => eventId)))
    .execute();
  await storeEvents(context, parishId, shown);

  if (shown.some(({ fields }) => fields.category !== 'event' && !fields.occasion)) {
    await handTimesToStaff(context, parishId);
  }
}

/** Takes events off the parish's calendar, and keeps staff's changes for when they are approved. */
export async function holdAgain(
  { db }: Context,
  destination: Destination,
  events: Plan['holdAgain'],
) {
  const splitOff = await loadStaffPieces(db, destination.parishId);
  const pieces = events.flatMap(({ key }) => splitOff.get(key) ?? []);
  const ids = [...events, ...pieces].map(({ eventId }) => eventId);
  const stored = await loadAsShown(db, ids);

  function asShown(eventId: string) {
    const event = stored.get(eventId);
    if (!event) throw new Error('An event was deleted while its parish was locked');

    return { ...event, eventId };
  }

  const held = events.map(({ key, source, base, eventId }) => {
    const { shown: ours, answered, seriesId, timezone } = asShown(eventId);
    const staffPieces = (splitOff.get(key) ?? []).map((piece) => asShown(piece.eventId));

    return { key, source, beforeHold: { base, ours, answered, seriesId, timezone, staffPieces } };
  });

  await rememberSources(db, destination, held);
  await db.deleteFrom('events').where('id', '=', anyOf(ids)).execute();
}
