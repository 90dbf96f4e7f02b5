import { Done, IdParams, PersonParams } from '@parish/contract';
import { Leader, Leaders, NewLeader } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { appointLeader, listLeaders, removeLeader } from './leaders';

export function leaderRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/groups/:id/leaders',
    {
      config: { access: 'staff', parishOf: 'groups' },
      schema: { summary: "A group's leaders", params: IdParams, response: { 200: Leaders } },
    },
    async ({ params }) => ({ leaders: await listLeaders(context, params.id) }),
  );

  api.post(
    '/v1/groups/:id/leaders',
    {
      config: { access: 'admin', parishOf: 'groups' },
      schema: {
        summary: 'Appoint and invite a leader, also before their first sign-in',
        params: IdParams,
        body: NewLeader,
        response: { 200: Leader },
      },
    },
    (request) => appointLeader(context, callerOf(request), request.params.id, request.body),
  );

  api.delete(
    '/v1/groups/:id/leaders/:userId',
    {
      config: { access: 'admin', parishOf: 'groups' },
      schema: { summary: 'Remove a leader', params: PersonParams, response: { 200: Done } },
    },
    async (request) => {
      await removeLeader(context, callerOf(request), request.params.id, request.params.userId);
      return {};
    },
  );
}
