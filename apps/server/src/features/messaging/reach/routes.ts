import { IdParams, OwnAudiences, Reach, ReachQuery } from '@parish/contract';
import { ReachHistory } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getReach } from './count-reach';
import { listOwnAudiences } from './own-audiences';
import { getReachHistory } from './reach-history';

export function reachRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/me/audiences',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'The parishes and groups to which the caller may write',
        response: { 200: OwnAudiences },
      },
    },
    async (request) => ({ audiences: await listOwnAudiences(context, callerOf(request).userId) }),
  );

  api.get(
    '/v1/parishes/:id/reach',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'How many people a message would reach on each channel',
        params: IdParams,
        querystring: ReachQuery,
        response: { 200: Reach },
      },
    },
    (request) => getReach(context, callerOf(request), request.params.id, request.query),
  );

  api.get(
    '/v1/parishes/:id/reach/history',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'How many people a parish can reach today, and on each day of the past year',
        params: IdParams,
        response: { 200: ReachHistory },
      },
    },
    (request) => request.inLane('reports', () => getReachHistory(context, request.params.id)),
  );
}
