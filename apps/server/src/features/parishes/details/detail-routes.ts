import { IdParams } from '@parish/contract';
import { ParishEdit, PlaceCheck, PlaceQuery, StaffParish } from '@parish/contract/office';
import type { Context } from '../../../context';
import { authored } from '../../../http/access';
import type { Api } from '../../../http/api';
import { editParish } from './edit-parish';
import { getParish } from './get-parish';
import { checkPlace } from '../places/check-place';

export function parishDetailRoutes(api: Api, context: Context): void {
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

  api.get(
    '/v1/parishes/:id/details',
    {
      config: { access: 'admin-or-publisher' },
      schema: {
        summary: 'A parish, with the version to edit',
        params: IdParams,
        response: { 200: StaffParish },
      },
    },
    ({ params }) => getParish(context, params.id),
  );

  api.put(
    '/v1/parishes/:id/details',
    {
      config: { access: 'admin-or-publisher' },
      schema: {
        summary: "Change a parish's details",
        params: IdParams,
        body: ParishEdit,
        response: { 200: StaffParish },
      },
    },
    (request) => editParish(authored(context, request), request.params.id, request.body),
  );
}
