import { IdParams, Reach, ReachQuery } from '@parish/contract';
import { ReachHistory } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getReach } from './count-reach';
import { getReachHistory } from './reach-history';

export function reachRoutes(api: Api, context: Context): void {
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
    (request) =>
      getReach(context, callerOf(request).scope, {
        parishId: request.params.id,
        groupId: request.query.groupId ?? null,
      }),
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
