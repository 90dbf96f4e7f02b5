import {
  addMinutes,
  limits,
  type EventCategory,
  type NearbyOccurrence,
  type NearbyQuery,
} from '@parish/contract';
import type { Database } from '../../../db/database';
import { detailsOf, toOccurrence } from '../events/list-occurrences';
import { loadEvents, type ScheduledEvent } from '../events/load-slots';
import { expandSchedule, longestMinutesOf } from '../events/schedule';
import { splitIntoDays, type Span } from '../events/span';
import { categoriesToLoad, countsAs } from './good-friday';
import { comingDays, comingOccasion } from './period';
import type { NearbySite } from './sites';
import { withoutRepeats, type Found } from './without-repeats';

interface Search extends Pick<NearbyQuery, 'category' | 'language' | 'days' | 'occasion'> {
  after: Date;
  enough: number;
}

const openToLatecomers: EventCategory[] = ['confession', 'adoration'];

/** Goes through the days of some churches that share a clock and a calendar, until it has enough. */
export async function findSoonest(db: Database, sites: NearbySite[], search: Search) {
  const { after, category, days, occasion, enough } = search;
  const area = sites[0]?.parish;
  const period =
    area && (occasion ? comingOccasion(area, after, occasion) : comingDays(area, after, days));
  if (!period) return [];

  const { span, includes, countsFor } = period;
  const parishIds = sites.map(({ parish }) => parish.id);
  const sinceLongAgo = {
    ...span,
    first: addMinutes(span.first, -limits.eventLengthDays * 24 * 60),
  };
  const events = await loadEvents(db, parishIds, sinceLongAgo, categoriesToLoad(category, span));
  const soonest: NearbyOccurrence[] = [];

  for (const day of splitIntoDays(span)) {
    const spanOf = (event: ScheduledEvent) =>
      day.first === span.first ? withRunUp(day, event) : day;
    const wanted = occurrencesAt(sites, events, spanOf).filter(
      (found) => includes(found.occurrence) && isWanted(found, search),
    );

    for (const atOneTime of groupByStart(wanted)) {
      for (const { occurrence, site } of withoutRepeats(atOneTime)) {
        const { parish, distanceKm } = site;
        if (!occurrence.cancelled) soonest.push({ ...occurrence, parish, distanceKm, countsFor });
      }
      if (soonest.length >= enough) return soonest;
    }
  }
  return soonest;
}

/** Takes in a start that may still be under way, with an hour more for a change of the clocks. */
function withRunUp({ first, last }: Span, event: ScheduledEvent): Span {
  return { first: addMinutes(first, -longestMinutesOf(event) - 60), last };
}

/** Leaves out what is held at a church that is not among the sites. */
function occurrencesAt(
  sites: NearbySite[],
  events: ScheduledEvent[],
  spanOf: (event: ScheduledEvent) => Span,
): Found[] {
  const sitesById = new Map(sites.map((site) => [(site.church ?? site.parish).id, site]));
  const churches = sites.flatMap(({ church }) => church ?? []);
  const found: Found[] = [];

  for (const event of events) {
    for (const slot of expandSchedule(event, spanOf(event))) {
      const site = sitesById.get(detailsOf(event, slot).churchId ?? event.parishId);
      if (site) found.push({ occurrence: toOccurrence(event, slot, churches), site });
    }
  }
  return found;
}

/** What staff cancelled stays for now, so that it hides another listing of the same Mass. */
function isWanted({ occurrence, site }: Found, { category, language, after }: Search): boolean {
  // Staff seldom name the language that everyone expects.
  const usualLanguage = site.parish.region === 'PR' ? 'es' : 'en';

  if (occurrence.cancelReason === 'triduum') return false;
  if (category && !countsAs(category, occurrence)) return false;
  if (language && (occurrence.language ?? usualLanguage) !== language) return false;

  const canStillJoin =
    openToLatecomers.includes(occurrence.category) && new Date(occurrence.end) > after;

  return canStillJoin || new Date(occurrence.start) >= after;
}

/** Soonest first, and within each group nearest first. */
function groupByStart(found: Found[]): Found[][] {
  const nearestFirst = found.toSorted(
    (a, b) =>
      a.site.distanceKm - b.site.distanceKm ||
      a.occurrence.eventId.localeCompare(b.occurrence.eventId),
  );
  const groups = Map.groupBy(nearestFirst, ({ occurrence }) => Date.parse(occurrence.start));

  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
}
