import { Nearby, type NearbyQuery } from '@parish/contract';
import type { Send } from './send';

export function nearbyRequests(send: Send) {
  return {
    findNearby: (searchParams: Partial<NearbyQuery>) =>
      send('/v1/events/nearby', Nearby, { searchParams }),
  };
}
