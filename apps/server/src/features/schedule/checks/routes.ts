import {
  Done,
  EndingParams,
  IdParams,
  ScheduleChecks,
  ScheduleChecksQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { confirmEnding, confirmTimes } from './confirmations';
import { listChecks } from './list-checks';

export function scheduleCheckRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/schedule-checks',
    {
      config: { access: 'staff' },
      schema: {
        summary: "What staff should look at in a parish's schedule",
        params: IdParams,
        querystring: ScheduleChecksQuery,
        response: { 200: ScheduleChecks },
      },
    },
    (request) =>
      request.inLane('reports', async () => ({
        checks: await listChecks(context, request.params.id, request.query.language),
      })),
  );

  api.put(
    '/v1/parishes/:id/confirmed-times',
    {
      config: { access: 'staff' },
      schema: {
        summary: "Say that a parish's times are right as of now",
        params: IdParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await confirmTimes(context, callerOf(request), request.params.id);
      return {};
    },
  );

  api.put(
    '/v1/events/:id/confirmed-endings/:lastDate',
    {
      config: { access: 'staff', parishOf: 'events' },
      schema: {
        summary: 'Say that a series is meant to end on its last date',
        params: EndingParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await confirmEnding(context, callerOf(request), request.params.id, request.params.lastDate);
      return {};
    },
  );
}
