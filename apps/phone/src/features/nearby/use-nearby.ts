import { milesOf, usualRadiusKm, type Nearby, type NearbyOccasion } from '@parish/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../data/use-services';
import type { Position } from '../../device/device';

export const nearbyCategories = ['mass', 'confession', 'adoration'] as const;

export const radiiKm = [8, 16, usualRadiusKm, 80, 161];

export const wholeMilesOf = (km: number) => Math.round(Number(milesOf(km)));

export interface Filters {
  category: (typeof nearbyCategories)[number];
  radiusKm: number;
  occasion?: NearbyOccasion;
  language?: string;
}

export type Origin = Position | { place: string };

const firstPage: Partial<NonNullable<Nearby['next']>> = {};

/** Not a saved query: a position is never stored. */
export function useNearby(origin: Origin | undefined, filters: Filters) {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: ['nearby', origin, filters],
    queryFn: ({ pageParam }) => api.findNearby({ ...origin, ...filters, ...pageParam }),
    initialPageParam: firstPage,
    getNextPageParam: ({ next }) => next,
    enabled: origin !== undefined,
  });
}
