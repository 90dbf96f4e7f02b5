import {
  DayReadings,
  ReadingsRange,
  type LiturgyQuery,
  type ReadingsRangeQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

// Enough for a month of readings on a weak signal. Nobody is waiting for them.
const downloadMilliseconds = 60_000;

export function readingRequests(send: Send) {
  return {
    getReadings: (date: string, query: LiturgyQuery = {}) =>
      send(path`/v1/readings/${date}`, DayReadings, { searchParams: query }),

    listReadings: (query: ReadingsRangeQuery) =>
      send('/v1/readings', ReadingsRange, {
        searchParams: query,
        timeout: downloadMilliseconds,
        totalTimeout: downloadMilliseconds,
      }),
  };
}
