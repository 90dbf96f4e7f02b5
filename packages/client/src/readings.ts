import {
  DayReadings,
  ReadingsRange,
  type LiturgyQuery,
  type ReadingsRangeQuery,
} from '@parish/contract';
import type { Send } from './send';

export function readingRequests(send: Send) {
  return {
    getReadings: (date: string, query: LiturgyQuery = {}) =>
      send(`/v1/readings/${encodeURIComponent(date)}`, DayReadings, { searchParams: query }),

    listReadings: (query: ReadingsRangeQuery) =>
      send('/v1/readings', ReadingsRange, { searchParams: query }),
  };
}
