import { Nearby, NearestMasses, type NearbyQuery } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function nearbyRequests(send: Send) {
  return {
    findNearby: (searchParams: Partial<NearbyQuery>) =>
      send('/v1/events/nearby', Nearby, { searchParams }),

    listNearestMasses: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/nearest-masses`, NearestMasses),
  };
}
