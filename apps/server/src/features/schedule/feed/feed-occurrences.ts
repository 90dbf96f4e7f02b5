import { wallTimeAt, type Occurrence, type Parish } from '@parish/contract';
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

  const dense = denseSeriesIn(occurrences);
  const denseUntil = addDays(today, daysOfDenseSeries);
  const isSoon = (date: string) => date >= today && date < denseUntil;

  return occurrences
    .filter(({ cancelled }) => !cancelled)
    .filter(({ eventId, localDate }) => !dense.has(eventId) || isSoon(localDate))
    .slice(0, mostInFeed);
}

function denseSeriesIn(occurrences: Occurrence[]): Set<string> {
  const counts = new Map<string, number>();
  const dense = new Set<string>();

  for (const { eventId } of occurrences) {
    const count = (counts.get(eventId) ?? 0) + 1;
    counts.set(eventId, count);
    if (count > mostOfOneSeries) dense.add(eventId);
  }

  return dense;
}
