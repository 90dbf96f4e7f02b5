import { Done, IdParams } from '@parish/contract';
import { Approval, HeldEvents } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { approveEvent, declineEvent, listHeldEvents } from './held-events';

export function heldEventRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/held-events',
    {
      config: { access: 'staff' },
      schema: {
        summary: "Followed calendars' coming events that wait for approval",
        params: IdParams,
        response: { 200: HeldEvents },
      },
    },
    async ({ params }) => ({ events: await listHeldEvents(context, params.id) }),
  );

  api.post(
    '/v1/held-events/:id/approve',
    {
      config: { access: 'staff', parishOf: 'importedEvents' },
      schema: {
        summary: "Put a held event on the parish's calendar",
        params: IdParams,
        body: Approval,
        response: { 200: Done },
      },
    },
    async (request) => {
      await approveEvent(context, callerOf(request), request.params.id, request.body);
      return {};
    },
  );

  api.post(
    '/v1/held-events/:id/decline',
    {
      config: { access: 'staff', parishOf: 'importedEvents' },
      schema: {
        summary: 'Turn a held event away for good',
        params: IdParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await declineEvent(context, callerOf(request), request.params.id);
      return {};
    },
  );
}
