import { Done, IdParams } from '@parish/contract';
import { ChurchEdit, NewChurch, StaffChurch } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { addChurch, editChurch, removeChurch } from './churches';

export function churchRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/parishes/:id/churches',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add another church to a parish',
        params: IdParams,
        body: NewChurch,
        response: { 200: StaffChurch },
      },
    },
    (request) => addChurch(context, callerOf(request), request.params.id, request.body),
  );

  api.put(
    '/v1/churches/:id',
    {
      config: { access: 'admin', parishOf: 'churches' },
      schema: {
        summary: "Change a church's name, address or position",
        params: IdParams,
        body: ChurchEdit,
        response: { 200: StaffChurch },
      },
    },
    (request) => editChurch(context, callerOf(request), request.params.id, request.body),
  );

  api.delete(
    '/v1/churches/:id',
    {
      config: { access: 'admin', parishOf: 'churches' },
      schema: {
        summary: 'Remove a church that has no events',
        params: IdParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await removeChurch(context, callerOf(request), request.params.id);
      return {};
    },
  );
}
