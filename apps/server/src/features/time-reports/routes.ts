import { IdParams, NewTimeReport, TimeReport } from '@parish/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { reportTimes } from './report-times';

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
}
