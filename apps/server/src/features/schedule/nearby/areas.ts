import { eventCategories, type EventCategory, type NearbyQuery } from '@parish/contract';
import { datesBetween } from '@parish/liturgy/dates';
import type { Database } from '../../../db/database';
import type { ScheduledEvent } from '../events/expand-events';
import { isTriduumDate } from '../events/feasts';
import { loadEvents } from '../events/load-slots';
import type { Span } from '../events/span';
import { type Period, periodOf } from './period';
import type { NearbySite } from './sites';

/** Churches that share a clock and a calendar, with the events that a search may find there. */
export interface LoadedArea {
  sites: NearbySite[];
  period: Period;
  events: ScheduledEvent[];
}

type Wanted = Pick<NearbyQuery, 'category' | 'days' | 'occasion'> & { after: Date };

// A query's rows are read without giving way.
const parishesAtOnce = 200;

/** One area, unless the sites lie across the border of a time zone or a calendar region. */
export async function loadAreas(db: Database, allSites: NearbySite[], wanted: Wanted) {
  const groups = Map.groupBy(
    allSites,
    ({ parish }) => `${parish.timezone} ${parish.calendarRegion}`,
  );
  const areas: LoadedArea[] = [];

  for (const sites of groups.values()) {
    const period = sites[0] && periodOf(sites[0].parish, wanted);
    if (!period) continue;

    const events = await loadEventsAt(db, sites, period.span, wanted.category);
    areas.push({ sites, period, events });
  }
  return areas;
}

async function loadEventsAt(
  db: Database,
  sites: NearbySite[],
  span: Span,
  category?: EventCategory,
) {
  const categories = categoriesToLoad(category, span);
  const parishIds = [...new Set(sites.map(({ parish }) => parish.id))];
  const batches: ScheduledEvent[][] = [];

  while (parishIds.length > 0) {
    batches.push(await loadEvents(db, parishIds.splice(0, parishesAtOnce), span, categories));
  }
  return batches.flat();
}

/** A search for Mass gives Good Friday's liturgy too, which may be listed under any category. */
function categoriesToLoad(category: EventCategory | undefined, { first, last }: Span) {
  const dates = datesBetween(first.slice(0, 10), last.slice(0, 10));
  const needsLiturgy = category === 'mass' && dates.some(isTriduumDate);

  return category && !needsLiturgy ? [category] : eventCategories;
}
