import { limits, type Nearby, type NearbyOccurrence, type NearbyQuery } from '@parish/contract';
import type { Context } from '../../../context';
import type { Position } from '../../parishes/places/position';
import { loadAreas } from './areas';
import { findPlaces } from './places';
import { findSites } from './sites';
import { findSoonest } from './soonest';
import { whyEmpty } from './why-empty';

/** A typed place that may mean several gives no times, only those places to choose from. */
export async function findNearby(context: Context, query: NearbyQuery): Promise<Nearby> {
  const { lat, lng, place = '' } = query;
  if (lat !== undefined && lng !== undefined) return findAround(context, { lat, lng }, query);

  const places = await findPlaces(context.db, place);
  const [only] = places;
  if (!only || places.length > 1) return { occurrences: [], next: null, places };

  return { ...(await findAround(context, only, query)), places };
}

async function findAround(context: Context, centre: Position, query: NearbyQuery) {
  const { db, clock } = context;
  const after = query.after ? new Date(query.after) : clock.now();
  const pageEnd = query.offset + query.limit;

  const sites = await findSites(db, { ...centre, radiusKm: query.radiusKm });

  // One more than the page holds shows whether there is another page.
  const search = { ...query, after, enough: pageEnd + 1 };
  const areas = await loadAreas(db, sites, search);
  const byArea: NearbyOccurrence[][] = [];

  for (const area of areas) byArea.push(await findSoonest(area, search));

  const found = byArea.flat().sort(soonestThenNearest);
  const hasMore = found.length > pageEnd && pageEnd <= limits.nearbyOffset;

  return {
    occurrences: found.slice(query.offset, pageEnd),
    whyEmpty: found.length === 0 ? await whyEmpty(db, sites, areas, search) : undefined,
    next: hasMore ? { after: after.toISOString(), offset: pageEnd } : null,
  };
}

function soonestThenNearest(a: NearbyOccurrence, b: NearbyOccurrence): number {
  return (
    Date.parse(a.start) - Date.parse(b.start) ||
    a.distanceKm - b.distanceKm ||
    a.eventId.localeCompare(b.eventId)
  );
}
