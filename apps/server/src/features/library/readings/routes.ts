import {
  DateParams,
  DayReadings,
  LiturgyQuery,
  ReadingsRange,
  ReadingsRangeQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { busyRoute, cdnHeaders } from '../../../http/reply-cache';
import { getReadings, listReadings } from './get-readings';

export function readingRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/readings/:date',
    {
      ...busyRoute,
      schema: {
        summary: 'The readings of each Mass of a day',
        params: DateParams,
        querystring: LiturgyQuery,
        response: { 200: DayReadings },
      },
    },
    ({ params, query }, reply) =>
      reply.sendCached({
        key: [params, query],
        headers: cdnHeaders,
        load: () => getReadings(context, params.date, query),
      }),
  );

  api.get(
    '/v1/readings',
    {
      ...busyRoute,
      schema: {
        summary: 'The readings of a run of days, for a phone to save',
        querystring: ReadingsRangeQuery,
        response: { 200: ReadingsRange },
      },
    },
    ({ query }, reply) =>
      reply.sendCached({
        key: [query],
        headers: cdnHeaders,
        lane: 'readingRanges',
        load: async () => ({ days: await listReadings(context, query) }),
      }),
  );
}
