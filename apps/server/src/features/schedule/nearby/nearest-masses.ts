import { limits, type NearbyOccurrence, type Parish } from '@parish/contract';
import type { Context } from '../../../context';
import { findNearby } from './find-nearby';

const churchCount = 3;

// The search is soonest first, so in a city a wide circle would fill its page with far churches.
const radiiKm = [3, 10, 40, 160];

/** The next Mass at each of the few churches of other parishes that are nearest, nearest first. */
export async function findNearestMasses(
  context: Context,
  { id, lat, lng }: Parish,
): Promise<NearbyOccurrence[]> {
  const query = { lat, lng, days: 7, offset: 0, limit: limits.nearbyResults };
  let masses: NearbyOccurrence[] = [];

  for (const radiusKm of radiiKm) {
    const { occurrences } = await findNearby(context, { ...query, category: 'mass', radiusKm });

    masses = firstAtEachChurch(occurrences.filter(({ parishId }) => parishId !== id));
    if (masses.length >= churchCount) break;
  }

  return masses.sort((a, b) => a.distanceKm - b.distanceKm).slice(0, churchCount);
}

function firstAtEachChurch(occurrences: NearbyOccurrence[]): NearbyOccurrence[] {
  const byChurch = Map.groupBy(occurrences, ({ church, parishId }) => church?.id ?? parishId);

  return [...byChurch.values()].flatMap((atOneChurch) => atOneChurch.slice(0, 1));
}
