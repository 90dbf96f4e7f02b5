import { CancelledDay, ParishDayParams } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getCancelledDay, setDayCancelled } from './cancel-day';

export function dayRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/cancelled-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'How many occurrences were cancelled with their whole day',
        params: ParishDayParams,
        response: { 200: CancelledDay },
      },
    },
    ({ params }) => getCancelledDay(context, params.id, params.date),
  );

  api.put(
    '/v1/parishes/:id/cancelled-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Cancel everything that runs on a date',
        params: ParishDayParams,
        response: { 200: CancelledDay },
      },
    },
    (request) =>
      setDayCancelled(context, callerOf(request), request.params.id, request.params.date, true),
  );

  api.delete(
    '/v1/parishes/:id/cancelled-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Undo the cancellation of a day',
        params: ParishDayParams,
        response: { 200: CancelledDay },
      },
    },
    (request) =>
      setDayCancelled(context, callerOf(request), request.params.id, request.params.date, false),
  );
}
