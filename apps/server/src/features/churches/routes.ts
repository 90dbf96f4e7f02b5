import { Church, ChurchDetails, Done, IdParams } from '@parish/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { addChurch, editChurch, parishOfChurch, removeChurch } from './churches';

export function churchRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/parishes/:id/churches',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add another church to a parish',
        params: IdParams,
        body: ChurchDetails,
        response: { 200: Church },
      },
    },
    ({ params, body }) => addChurch(context, params.id, body),
  );

  api.put(
    '/v1/churches/:id',
    {
      config: { access: 'admin', parishOf: parishOfChurch },
      schema: {
        summary: "Change a church's name, address or position",
        params: IdParams,
        body: ChurchDetails,
        response: { 200: Church },
      },
    },
    ({ params, body }) => editChurch(context, params.id, body),
  );

  api.delete(
    '/v1/churches/:id',
    {
      config: { access: 'admin', parishOf: parishOfChurch },
      schema: {
        summary: 'Remove a church that has no events',
        params: IdParams,
        response: { 200: Done },
      },
    },
    async ({ params }) => {
      await removeChurch(context, params.id);
      return {};
    },
  );
}
