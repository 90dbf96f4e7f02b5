import { Occurrences, type OccurrencesQuery } from '@parish/contract';
import type { Send } from './send';

export function eventRequests(send: Send) {
  return {
    listOccurrences: ({ parishIds, from, to }: OccurrencesQuery) =>
      send('/v1/events', Occurrences, {
        searchParams: { parishIds: parishIds.join(','), from, to },
      }),
  };
}
