import { Overview, OverviewQuery, WaitingCounts } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { countPublisherQueue } from '../../schedule/time-reports/publisher-queue';
import { countWaitingClaims } from '../claims/waiting-claims';
import { listOverview } from './list-overview';

export function overviewRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/publisher/parishes',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'All parishes, closed ones included, and how much each is used',
        querystring: OverviewQuery,
        response: { 200: Overview },
      },
    },
    (request) => request.inLane('reports', () => listOverview(context, request.query)),
  );

  api.get(
    '/v1/publisher/waiting',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'How many claims and reports wait for the publisher',
        response: { 200: WaitingCounts },
      },
    },
    async () => ({
      claims: await countWaitingClaims(context),
      reports: (await countPublisherQueue(context)).reports,
    }),
  );
}
