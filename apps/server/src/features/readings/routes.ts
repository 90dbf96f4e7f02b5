import {
  DateParams,
  DayReadings,
  LiturgyQuery,
  ReadingsRange,
  ReadingsRangeQuery,
} from '@parish/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { getReadings, listReadings } from './get-readings';

export function readingRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/readings/:date',
    {
      config: { access: 'anyone', cached: true },
      schema: {
        summary: 'The readings of each Mass of a day',
        params: DateParams,
        querystring: LiturgyQuery,
        response: { 200: DayReadings },
      },
    },
    ({ params, query }) => getReadings(context, params.date, query),
  );

  api.get(
    '/v1/readings',
    {
      config: { access: 'anyone', cached: true },
      schema: {
        summary: 'The readings of a run of days, for a phone to save',
        querystring: ReadingsRangeQuery,
        response: { 200: ReadingsRange },
      },
    },
    async ({ query }) => ({ days: await listReadings(context, query) }),
  );
}
