import { IdParams, Parish, ParishDetails } from '@parish/contract';
import { ParishEdit, ParishEmail, StaffParish } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { createParish } from './create-parish';
import { editParish, setParishEmail } from './edit-parish';
import { getParish } from './get-parish';
import { loadParishVersions } from './versions';

export function parishRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id',
    {
      config: { access: 'anyone' },
      schema: { summary: 'One parish', params: IdParams, response: { 200: Parish } },
    },
    async ({ params: { id } }, reply) =>
      reply.sendCached({
        key: [id, await loadParishVersions(context.db, [id])],
        load: () => getParish(context, id),
      }),
  );

  api.post(
    '/v1/parishes',
    {
      config: { access: 'publisher' },
      schema: { summary: 'Create a parish', body: ParishDetails, response: { 200: Parish } },
    },
    ({ body }) => createParish(context, body),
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
    (request) => editParish(context, callerOf(request), request.params.id, request.body),
  );

  api.put(
    '/v1/parishes/:id/email',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Set the address to which replies go',
        params: IdParams,
        body: ParishEmail,
        response: { 200: StaffParish },
      },
    },
    (request) => setParishEmail(context, callerOf(request), request.params.id, request.body.email),
  );
}
