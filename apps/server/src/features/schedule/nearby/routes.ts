import {
  IdParams,
  limits,
  Nearby,
  NearbyQuery,
  NearestMasses,
  usualRadiusKm,
} from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { getParish } from '../../parishes/details/get-parish';
import { findNearby } from './find-nearby';
import { findNearestMasses } from './nearest-masses';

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
    (request) => request.inLane(laneOf(request.query), () => findNearby(context, request.query)),
  );

  api.get(
    '/v1/parishes/:id/nearest-masses',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'The next Mass at each of the three nearest churches of other parishes',
        params: IdParams,
        response: { 200: NearestMasses },
      },
    },
    (request) =>
      request.inLane('nearby', async () => ({
        occurrences: await findNearestMasses(context, await getParish(context, request.params.id)),
      })),
  );
}

function laneOf({ radiusKm, offset }: NearbyQuery) {
  return radiusKm > usualRadiusKm || offset > limits.nearbyResults ? 'wideNearby' : 'nearby';
}
