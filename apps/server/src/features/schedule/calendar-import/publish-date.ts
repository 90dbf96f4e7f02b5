import type { EventCategory } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { planRewrites } from './plan-rewrites';
import { SourceEvent, type DateChange, type HeldDate } from './source-event';
import { updateEvents } from './update-events';

/** Gives one date of a series the title and place that were set aside. */
export async function publishDate(
  context: Context,
  parishId: string,
  { seriesKey, change, fields }: HeldDate,
  category: EventCategory,
): Promise<void> {
  const { db } = context;
  const series = await db
    .selectFrom('importedEvents')
    .select(['id', 'eventId', 'source'])
    .where('parishId', '=', parishId)
    .where('key', '=', seriesKey)
    .executeTakeFirst();
  if (!series?.eventId) {
    throw new Refusal('conflict', 'This is one date of a series that is not on the calendar');
  }

  const base = SourceEvent.parse(series.source);
  const isCorrected = category !== fields.category;
  const shown = isCorrected ? { ...change, details: { ...change.details, category } } : change;

  const update = {
    earlier: [{ key: seriesKey, eventId: series.eventId, base }],
    arriving: [{ key: seriesKey, source: withChange(base, shown) }],
  };

  await updateEvents(context, parishId, await planRewrites(db, parishId, [update]));
  await db
    .updateTable('importedEvents')
    .set({ source: JSON.stringify(withChange(base, change)) })
    .where('id', '=', series.id)
    .execute();
}

function withChange({ changes, ...event }: SourceEvent, change: DateChange): SourceEvent {
  const earlier = changes.filter(({ originalStart }) => originalStart < change.originalStart);
  const later = changes.filter(({ originalStart }) => originalStart > change.originalStart);

  return { ...event, changes: [...earlier, change, ...later] };
}
