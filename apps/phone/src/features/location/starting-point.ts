import { Latitude, Longitude } from '@parish/contract';
import { useLocalSearchParams, type Href } from 'expo-router';
import { z } from 'zod';

const StartingPoint = z.object({ name: z.string(), lat: Latitude, lng: Longitude });

/** Opens the search around a church, and not around the phone. */
export function nearbyHref({ name, lat, lng }: z.infer<typeof StartingPoint>): Href {
  return { pathname: '/nearby', params: { name, lat, lng } };
}

export function useStartingPoint() {
  return StartingPoint.safeParse(useLocalSearchParams()).data;
}
