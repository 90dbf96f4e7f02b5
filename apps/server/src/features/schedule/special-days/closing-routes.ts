import { CancelledDay, ParishDayParams } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getCancelledDay, setDayClosed } from './close-day';

export function closingRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/cancelled-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'How many occurrences are off because their day is closed',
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
        summary: 'Close a date: all is off but events of several days',
        params: ParishDayParams,
        response: { 200: CancelledDay },
      },
    },
    (request) =>
      setDayClosed(context, callerOf(request), request.params.id, request.params.date, true),
  );

  api.delete(
    '/v1/parishes/:id/cancelled-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Reopen a date',
        params: ParishDayParams,
        response: { 200: CancelledDay },
      },
    },
    (request) =>
      setDayClosed(context, callerOf(request), request.params.id, request.params.date, false),
  );
}
