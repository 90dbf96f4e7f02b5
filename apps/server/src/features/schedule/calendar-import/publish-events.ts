import { randomUUID } from 'node:crypto';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import type { Destination } from './known-events';
import { withAnswers } from './merging/keep-answers';
import { mergeSeries } from './merging/merge-series';
import { BeforeHold } from './source-event';
import { type Imported, rememberSources, type ShownEvent, storeEvents } from './store-imported';

/** Puts one batch of events on the parish's calendar. */
export async function publishEvents(
  context: Context,
  destination: Destination,
  imported: Imported[],
): Promise<void> {
  const { churches, timezone } = await getParish(context, destination.parishId);
  const published = imported.map((each) => ({ ...each, eventId: randomUUID() }));
  const shown: ShownEvent[] = [];

  for (const each of published) {
    shown.push({ ...(await withStaffChanges(each, churches)), eventId: each.eventId, timezone });
  }

  await storeEvents(context, destination.parishId, shown);
  await rememberSources(context.db, destination, published);
}

async function withStaffChanges(
  { key, eventId, source, beforeHold }: Imported & { eventId: string },
  churches: { id: string }[],
): Promise<Omit<ShownEvent, 'eventId' | 'timezone'>> {
  if (!beforeHold) return source;

  const { base, ours, answered, seriesId, timezone } = BeforeHold.parse(beforeHold);
  const ourPiece = { key, eventId, base, shown: ours, isStaffs: false };
  const [merged = source] = await mergeSeries([ourPiece], [{ key, source }], timezone);

  // The church that staff chose may have been removed while the event waited.
  const church = churches.find(({ id }) => id === merged.fields.churchId);

  return {
    fields: { ...merged.fields, churchId: church?.id ?? null },
    changes: withAnswers(merged, [{ shown: ours, answered }], timezone),
    firstEventId: seriesId,
  };
}
