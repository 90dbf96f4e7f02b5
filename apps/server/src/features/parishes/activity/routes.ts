import { IdParams } from '@parish/contract';
import { ActivityPage, ActivityQuery } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { listActivity } from './list-activity';

export function activityRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/activity',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Who published, sent or changed what, newest first',
        params: IdParams,
        querystring: ActivityQuery,
        response: { 200: ActivityPage },
      },
    },
    ({ params, query }) => listActivity(context, params.id, query.cursor),
  );
}
