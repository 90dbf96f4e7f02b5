import {
  FoundParishes,
  Parish,
  type ParishDetails,
  type ParishSearchQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function parishRequests(send: Send) {
  return {
    searchParishes: (query: ParishSearchQuery) =>
      send('/v1/parishes', FoundParishes, { searchParams: query }),

    getParish: (id: string) => send(path`/v1/parishes/${id}`, Parish),

    createParish: (json: ParishDetails) => send('/v1/parishes', Parish, { method: 'post', json }),
  };
}
