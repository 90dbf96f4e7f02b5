import { PlaceCheck, PlaceQuery } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { checkPlace } from './check-place';

export function placeRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/place-check',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Whether a state, ZIP and position agree',
        querystring: PlaceQuery,
        response: { 200: PlaceCheck },
      },
    },
    ({ query }) => checkPlace(context, query),
  );
}
