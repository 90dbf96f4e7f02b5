import {
  type EventCategory,
  type NearbyOccurrence,
  type NearbyQuery,
  type Occurrence,
  wallTimeAt,
} from '@parish/contract';
import { giveWay } from '../../../give-way';
import { yieldsToTriduum } from '../events/day-status';
import {
  detailsOf,
  type EventSlot,
  expandEvents,
  groupByStart,
  type ScheduledEvent,
} from '../events/expand-events';
import { toOccurrence } from '../events/list-occurrences';
import { reachingBack } from '../events/load-slots';
import { type Span, splitSpan } from '../events/span';
import { withoutCopies } from '../events/without-copies';
import type { LoadedArea } from './areas';
import { perpetualSlots } from './perpetual-adoration';
import type { NearbySite } from './sites';
import { type Found, withoutRepeats } from './without-repeats';

export interface Search extends Pick<NearbyQuery, 'category' | 'language' | 'days' | 'occasion'> {
  after: Date;
  /** The search stops once it has found this many. */
  enough: number;
  /** For finding out why a search was empty. */
  withCancelled?: boolean;
}

const openToLatecomers: EventCategory[] = ['confession', 'adoration'];

// From Holy Thursday, which has no routine Mass, this reaches Easter Sunday.
const daysAtOnce = 4;

// Perpetual Adoration is always under way, so it sorts first and could fill a city's page.
const mostChapels = 3;

export async function findSoonest({ sites, period, events }: LoadedArea, search: Search) {
  const { span, includes, countsFor } = period;
  const sitesById = new Map(sites.map((site) => [(site.church ?? site.parish).id, site]));

  /** Those that the search wants, nearest first. */
  async function offered(slots: EventSlot[]): Promise<NearbyOccurrence[]> {
    const wanted = slots
      .filter((slot) => search.withCancelled === true || !yieldsToTriduum(slot))
      .flatMap((slot) => atItsSite(slot, sitesById) ?? [])
      .filter((found) => includes(found.occurrence) && isWanted(found, search));
    const distinct = await withoutRepeats(wanted.sort(nearestFirst));

    return distinct
      .filter(({ occurrence }) => !occurrence.cancelled || search.withCancelled)
      .map(({ occurrence, site: { parish, distanceKm } }) => {
        const usualTimesOnly = occurrence.unconfirmed === true;

        return { ...occurrence, parish, distanceKm, countsFor, usualTimesOnly };
      });
  }

  const timed = events.filter(({ perpetual }) => !perpetual);
  const soonest: NearbyOccurrence[] = [];

  for await (const atOneTime of slotsInOrder(timed, span)) {
    soonest.push(...(await offered(atOneTime)));
    if (soonest.length >= search.enough) break;

    await giveWay();
  }

  const chapels = (await offered(perpetualSlots(events, span))).slice(0, mostChapels);

  return [...chapels.map((chapel) => ({ ...chapel, perpetual: true })), ...soonest];
}

/** Groups of those that start together, soonest first. Later days are expanded only if asked for. */
async function* slotsInOrder(events: ScheduledEvent[], span: Span): AsyncGenerator<EventSlot[]> {
  for (const [index, days] of splitSpan(span, daysAtOnce).entries()) {
    const slots = await expandEvents(events, (event) =>
      index === 0 ? reachingBack(days, event) : days,
    );

    yield* groupByStart(withoutCopies(slots));
  }
}

/** Undefined for what is held at a church that is out of reach. */
function atItsSite({ event, slot }: EventSlot, sitesById: Map<string, NearbySite>) {
  const site = sitesById.get(detailsOf(event, slot).churchId ?? event.parishId);

  return site && { site, occurrence: toOccurrence(event, slot, site.church ? [site.church] : []) };
}

/**
 * What a parish cancelled is kept at this step, so that it hides other listings of the same Mass.
 */
function isWanted({ occurrence, site }: Found, search: Search): boolean {
  const { category, language, after } = search;

  // Staff seldom name the language that everyone expects.
  const usualLanguage = site.parish.region === 'PR' ? 'es' : 'en';

  if (isOffWhenReached(occurrence, after, site.parish.timezone)) return false;
  if (occurrence.occasion) return false;
  if (category && !countsAs(category, occurrence)) return false;
  if (language && (occurrence.language ?? usualLanguage) !== language) return false;

  const canStillJoin =
    openToLatecomers.includes(occurrence.category) && new Date(occurrence.end) > after;

  return canStillJoin || new Date(occurrence.start) >= after;
}

/** No Mass is said on Good Friday, so whoever looks for one is given that day's liturgy too. */
function countsAs(wanted: EventCategory, { category, passionLiturgy }: Occurrence): boolean {
  return category === wanted || (wanted === 'mass' && passionLiturgy === true);
}

/** True of an event of several days that is off today or, if it has not begun, on its first day. */
function isOffWhenReached({ cancelledDates, start }: Occurrence, after: Date, timezone: string) {
  if (!cancelledDates) return false;

  const reached = new Date(start) > after ? start : wallTimeAt(after, timezone);

  return cancelledDates.includes(reached.slice(0, 10));
}

function nearestFirst(a: Found, b: Found): number {
  return (
    a.site.distanceKm - b.site.distanceKm ||
    a.occurrence.eventId.localeCompare(b.occurrence.eventId)
  );
}
