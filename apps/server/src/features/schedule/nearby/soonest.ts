import {
  type EventCategory,
  limits,
  type NearbyOccurrence,
  type NearbyQuery,
} from '@parish/contract';
import type { Database } from '../../../db/database';
import { giveWay } from '../../../give-way';
import {
  type EventSlot,
  expandEvents,
  groupByStart,
  type ScheduledEvent,
} from '../events/expand-events';
import { detailsOf, toOccurrence } from '../events/list-occurrences';
import { type Categories, loadEvents } from '../events/load-slots';
import { longestMinutesOf } from '../events/schedule';
import { type Span, splitSpan, startingEarlier } from '../events/span';
import { yieldsToTriduum } from '../events/triduum';
import { categoriesToLoad, countsAs } from './good-friday';
import { periodOf } from './period';
import type { NearbySite } from './sites';
import { type Found, withoutRepeats } from './without-repeats';

interface Search extends Pick<NearbyQuery, 'category' | 'language' | 'days' | 'occasion'> {
  after: Date;
  /** The search stops once it has found this many. */
  enough: number;
}

const openToLatecomers: EventCategory[] = ['confession', 'adoration'];

const longestEventMinutes = limits.eventLengthDays * 24 * 60;

// From Holy Thursday, which has no routine Mass, this reaches Easter Sunday.
const daysAtOnce = 4;

// A query's rows are read without giving way.
const parishesAtOnce = 200;

/** The soonest occurrences at some churches that share a clock and a calendar. */
export async function findSoonest(db: Database, sites: NearbySite[], search: Search) {
  const period = sites[0] && periodOf(sites[0].parish, search);
  if (!period) return [];

  const { span, includes, countsFor } = period;
  const events = await loadEventsAt(db, sites, span, categoriesToLoad(search.category, span));

  const sitesById = new Map(sites.map((site) => [(site.church ?? site.parish).id, site]));
  const soonest: NearbyOccurrence[] = [];

  for await (const atOneTime of slotsInOrder(events, span)) {
    const wanted = atOneTime
      .flatMap((slot) => atItsSite(slot, sitesById) ?? [])
      .filter((found) => includes(found.occurrence) && isWanted(found, search));

    for (const { occurrence, site } of await withoutRepeats(wanted.sort(nearestFirst))) {
      const { parish, distanceKm } = site;
      if (!occurrence.cancelled) soonest.push({ ...occurrence, parish, distanceKm, countsFor });
    }
    if (soonest.length >= search.enough) break;

    await giveWay();
  }
  return soonest;
}

async function loadEventsAt(db: Database, sites: NearbySite[], span: Span, categories: Categories) {
  const parishIds = [...new Set(sites.map(({ parish }) => parish.id))];
  const searched = startingEarlier(span, longestEventMinutes);
  const batches: ScheduledEvent[][] = [];

  while (parishIds.length > 0) {
    batches.push(await loadEvents(db, parishIds.splice(0, parishesAtOnce), searched, categories));
  }
  return batches.flat();
}

/** Groups of those that start together, soonest first. Later days are expanded only if asked for. */
async function* slotsInOrder(events: ScheduledEvent[], span: Span): AsyncGenerator<EventSlot[]> {
  for (const [index, days] of splitSpan(span, daysAtOnce).entries()) {
    // What began earlier may still be under way. The extra hour is for a change of the clocks.
    const slots = await expandEvents(events, (event) =>
      index === 0 ? startingEarlier(days, longestMinutesOf(event) + 60) : days,
    );

    yield* groupByStart(slots.filter(({ event, slot }) => !yieldsToTriduum(event, slot)));
  }
}

/** Undefined for what is held at a church that is out of reach. */
function atItsSite({ event, slot }: EventSlot, sitesById: Map<string, NearbySite>) {
  const site = sitesById.get(detailsOf(event, slot).churchId ?? event.parishId);

  return site && { site, occurrence: toOccurrence(event, slot, site.church ? [site.church] : []) };
}

/**
 * Cancelled occurrences are kept at this step, so that they hide other listings of the same Mass.
 */
function isWanted({ occurrence, site }: Found, { category, language, after }: Search): boolean {
  // Staff seldom name the language that everyone expects.
  const usualLanguage = site.parish.region === 'PR' ? 'es' : 'en';

  if (category && !countsAs(category, occurrence)) return false;
  if (language && (occurrence.language ?? usualLanguage) !== language) return false;

  const canStillJoin =
    openToLatecomers.includes(occurrence.category) && new Date(occurrence.end) > after;

  return canStillJoin || new Date(occurrence.start) >= after;
}

function nearestFirst(a: Found, b: Found): number {
  return (
    a.site.distanceKm - b.site.distanceKm ||
    a.occurrence.eventId.localeCompare(b.occurrence.eventId)
  );
}
