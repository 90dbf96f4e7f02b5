import { randomUUID } from 'node:crypto';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import type { Destination } from './known-events';
import { withAnswers } from './merging/keep-answers';
import { mergeSeries } from './merging/merge-series';
import { BeforeHold, byStart } from './source-event';
import { type Imported, rememberSources, type ShownEvent, storeEvents } from './store-imported';

/** Puts one batch of events on the parish's calendar, and gives the ids of all their pieces. */
export async function publishEvents(
  context: Context,
  destination: Destination,
  imported: Imported[],
): Promise<string[]> {
  const { churches, timezone } = await getParish(context, destination.parishId);
  const published = [];
  const shown: ShownEvent[] = [];

  for (const each of imported) {
    const pieces = await withStaffChanges(each, churches);

    shown.push(...pieces.map((piece) => ({ ...piece, timezone })));
    published.push({ ...each, eventId: pieces.find(({ isImported }) => isImported)?.eventId });
  }

  await storeEvents(context, destination.parishId, shown);
  await rememberSources(context.db, destination, published);

  return shown.map(({ eventId }) => eventId);
}

/** The event, and any pieces that staff had split off it before it was held. */
async function withStaffChanges(
  { key, source, beforeHold }: Imported,
  churches: { id: string }[],
): Promise<(Omit<ShownEvent, 'timezone'> & { isImported: boolean })[]> {
  const eventId = randomUUID();
  if (!beforeHold) return [{ ...source, eventId, isImported: true }];

  const { base, ours, answered, staffPieces, seriesId, timezone } = BeforeHold.parse(beforeHold);
  const ourPieces = [
    { key, eventId, base, shown: ours, answered, isStaffs: false },
    ...staffPieces.map((piece) => ({ ...piece, key, base, isStaffs: true })),
  ].sort((a, b) => byStart(a.shown, b.shown));
  const merged = await mergeSeries(ourPieces, [{ key, source }], timezone);

  return merged.map((piece) => {
    // The church that staff chose may have been removed while the event waited.
    const church = churches.find(({ id }) => id === piece.fields.churchId);

    return {
      ...piece,
      fields: { ...piece.fields, churchId: church?.id ?? null },
      changes: withAnswers(piece, ourPieces, timezone),
      firstEventId: seriesId,
    };
  });
}
