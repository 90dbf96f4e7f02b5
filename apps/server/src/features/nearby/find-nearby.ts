import { limits, type Nearby, type NearbyOccurrence, type NearbyQuery } from '@parish/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { Position } from '../parishes/position';
import { findAreas } from './areas';
import { findPlaces } from './places';
import { findSoonest, type Search } from './soonest';
import { markUsualTimes } from './usual-times';
import { withoutRepeats } from './without-repeats';

export async function findNearby(context: Context, query: NearbyQuery): Promise<Nearby> {
  const { lat, lng, place = '' } = query;
  if (lat !== undefined && lng !== undefined) return findAround(context, { lat, lng }, query);

  const places = await findPlaces(context.db, place);
  const [only] = places;
  if (!only || places.length > 1) return { occurrences: [], next: null, places };

  return { ...(await findAround(context, only, query)), places };
}

async function findAround({ db, clock }: Context, centre: Position, query: NearbyQuery) {
  const after = query.after ? new Date(query.after) : clock.now();
  const pageEnd = query.offset + query.limit;

  // One more than the page holds shows whether there is another page.
  const found = await findEachOnce(db, { ...query, ...centre, after, enough: pageEnd + 1 });
  const hasMore = found.length > pageEnd && pageEnd <= limits.nearbyOffset;

  return {
    occurrences: await markUsualTimes(db, found.slice(query.offset, pageEnd)),
    next: hasMore ? { after: after.toISOString(), offset: pageEnd } : null,
  };
}

async function findEachOnce(db: Database, search: Search): Promise<NearbyOccurrence[]> {
  const areas = await findAreas(db, search);

  // Some will be repeats, so it asks for more than it needs.
  for (let enough = Math.ceil(search.enough * 1.25); ; enough *= 2) {
    const byArea = await Promise.all(
      areas.map((area) => findSoonest(db, area, { ...search, enough })),
    );
    const listed = soonestThenNearest(byArea.flat()).slice(0, enough);
    const found = await withoutRepeats(db, listed);

    if (found.length >= search.enough || listed.length < enough) return found;
  }
}

function soonestThenNearest(found: NearbyOccurrence[]): NearbyOccurrence[] {
  const timed = found.map((occurrence) => ({ occurrence, instant: Date.parse(occurrence.start) }));

  timed.sort(
    (a, b) =>
      a.instant - b.instant ||
      a.occurrence.distanceKm - b.occurrence.distanceKm ||
      a.occurrence.eventId.localeCompare(b.occurrence.eventId),
  );

  return timed.map(({ occurrence }) => occurrence);
}
