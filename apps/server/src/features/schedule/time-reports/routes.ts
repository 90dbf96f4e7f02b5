import { Done, IdParams, NewTimeReport, TimeReport } from '@parish/contract';
import { DoneReports, PageQuery, ReportedParishes, TimeReports } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { listReportedParishes } from './publisher-queue';
import { listWaitingReports, markReportsDone, reportTimes } from './waiting-reports';

/** Enough for everyone who finds a church locked and says so over its Wi-Fi. */
const reportsPerNetwork = { max: 60, timeWindow: '1 hour' };

export function timeReportRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/parishes/:id/time-reports',
    {
      config: { access: 'anyone', rateLimit: reportsPerNetwork },
      schema: {
        summary: "Tell a parish's staff, or else the publisher, of wrong or missing times",
        params: IdParams,
        body: NewTimeReport,
        response: { 200: TimeReport },
      },
    },
    ({ params, body }) => reportTimes(context, params.id, body),
  );

  api.get(
    '/v1/parishes/:id/time-reports',
    {
      config: { access: 'staff-or-publisher' },
      schema: {
        summary: 'The reports about a parish that are not yet done',
        params: IdParams,
        response: { 200: TimeReports },
      },
    },
    async ({ params }) => ({ reports: await listWaitingReports(context, [params.id]) }),
  );

  api.put(
    '/v1/parishes/:id/time-reports/done',
    {
      config: { access: 'staff-or-publisher' },
      schema: {
        summary: "Mark some of a parish's reports as done",
        params: IdParams,
        body: DoneReports,
        response: { 200: Done },
      },
    },
    async (request) => {
      await markReportsDone(context, callerOf(request), request.params.id, request.body.ids);
      return {};
    },
  );

  api.get(
    '/v1/publisher/time-reports',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'The parishes with no staff about which reports wait',
        querystring: PageQuery,
        response: { 200: ReportedParishes },
      },
    },
    ({ query }) => listReportedParishes(context, query),
  );
}
