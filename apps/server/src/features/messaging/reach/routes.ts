import { IdParams } from '@parish/contract';
import { ReachHistory } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { getReachHistory } from './reach-history';

export function reachRoutes(api: Api, context: Context): void {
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
