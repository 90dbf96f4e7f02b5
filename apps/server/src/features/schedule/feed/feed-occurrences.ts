import { type Occurrence, type Parish, wallTimeAt } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Context } from '../../../context';
import { listOccurrences } from '../events/list-occurrences';

const daysBack = 14;
const daysAhead = 366;

// Twice a day, all year. A denser series, such as hourly Adoration, would crowd out the Masses.
const mostOfOneSeries = 800;
const daysOfDenseSeries = 14;

const mostInFeed = 5_000;

/** What takes place at the parish in the coming year, and lately, in time order. */
export async function feedOccurrences(context: Context, parish: Parish): Promise<Occurrence[]> {
  const today = wallTimeAt(context.clock.now(), parish.timezone).slice(0, 10);
  const occurrences = await listOccurrences(context, {
    parishIds: [parish.id],
    from: addDays(today, -daysBack),
    to: addDays(today, daysAhead),
  });

  const bySeries = Map.groupBy(occurrences, ({ eventId }) => eventId);
  const isDense = (eventId: string) => (bySeries.get(eventId) ?? []).length > mostOfOneSeries;
  const denseUntil = addDays(today, daysOfDenseSeries);
  const isSoon = (date: string) => date >= today && date < denseUntil;

  return occurrences
    .filter(({ cancelled }) => !cancelled)
    .filter(({ eventId, localDate }) => !isDense(eventId) || isSoon(localDate))
    .slice(0, mostInFeed);
}
