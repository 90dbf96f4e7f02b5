import { Nearby, NearbyQuery } from '@parish/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { findNearby } from './find-nearby';

export function nearbyRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/events/nearby',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'What takes place near a position, a city or a ZIP, soonest first',
        querystring: NearbyQuery,
        response: { 200: Nearby },
      },
    },
    ({ query }) => findNearby(context, query),
  );
}
