import {
  DaySheet,
  DaySheetEdit,
  DaySheetQuery,
  Done,
  IdParams,
  ParishDayParams,
  SpecialDays,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { closingRoutes } from './closing-routes';
import { getSheet } from './get-sheet';
import { listSpecialDays } from './list-days';
import { confirmDay, saveSheet } from './save-sheet';

export function specialDayRoutes(api: Api, context: Context): void {
  closingRoutes(api, context);

  api.get(
    '/v1/parishes/:id/special-days',
    {
      config: { access: 'staff' },
      schema: {
        summary: "The coming year's special days, and which of them are confirmed",
        params: IdParams,
        querystring: DaySheetQuery,
        response: { 200: SpecialDays },
      },
    },
    (request) =>
      request.inLane('reports', async () => ({
        days: await listSpecialDays(context, request.params.id, request.query.language),
      })),
  );

  api.get(
    '/v1/parishes/:id/special-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: "A date's sheet: what is kept, cancelled and added",
        params: ParishDayParams,
        querystring: DaySheetQuery,
        response: { 200: DaySheet },
      },
    },
    ({ params, query }) => getSheet(context, params.id, params.date, query.language),
  );

  api.put(
    '/v1/parishes/:id/special-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: "Save a date's sheet, which confirms its times",
        params: ParishDayParams,
        querystring: DaySheetQuery,
        body: DaySheetEdit,
        response: { 200: DaySheet },
      },
    },
    async (request) => {
      const { id, date } = request.params;
      await saveSheet(context, callerOf(request), id, date, request.body);

      return getSheet(context, id, date, request.query.language);
    },
  );

  api.put(
    '/v1/parishes/:id/confirmed-days/:date',
    {
      config: { access: 'staff' },
      schema: {
        summary: "Save a date's sheet with its times as they stand",
        params: ParishDayParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await confirmDay(context, callerOf(request), request.params.id, request.params.date);
      return {};
    },
  );
}
