import { type Occurrence, type Parish, wallTimeAt } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Context } from '../../../context';
import { occurrencesInOrder } from '../events/list-occurrences';
import { loadSlots } from '../events/load-slots';
import { spanOfDates } from '../events/span';

const daysBack = 14;
const daysAhead = 366;

// Twice a day, all year. A denser series, such as hourly Adoration, would crowd out the Masses.
const mostOfOneSeries = 800;
const daysOfDenseSeries = 14;

const mostInFeed = 5_000;

/** What takes place at the parish in the coming year, and lately, in time order. */
export async function feedOccurrences({ db, clock }: Context, parish: Parish) {
  const today = wallTimeAt(clock.now(), parish.timezone).slice(0, 10);
  const span = spanOfDates(addDays(today, -daysBack), addDays(today, daysAhead));
  const found = await loadSlots(db, [parish.id], span);

  const denseUntil = addDays(today, daysOfDenseSeries);
  const isSoon = (date: string) => date >= today && date < denseUntil;
  const shown = [...Map.groupBy(found, ({ event }) => event).values()].flatMap((series) =>
    series.length > mostOfOneSeries ? series.filter(({ slot }) => isSoon(slot.start.date)) : series,
  );

  const occurrences: Occurrence[] = [];

  for await (const piece of occurrencesInOrder(db, [parish.id], shown)) {
    occurrences.push(...piece.filter(({ cancelled }) => !cancelled));
    if (occurrences.length >= mostInFeed) break;
  }
  return occurrences.slice(0, mostInFeed);
}
