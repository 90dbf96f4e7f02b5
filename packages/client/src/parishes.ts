import { FoundParishes, Parish, type ParishSearchQuery } from '@parish/contract';
import type { Send } from './send';

export function parishRequests(send: Send) {
  return {
    searchParishes: (query: ParishSearchQuery) =>
      send('/v1/parishes', FoundParishes, { searchParams: query }),

    getParish: (id: string) => send(`/v1/parishes/${encodeURIComponent(id)}`, Parish),
  };
}
