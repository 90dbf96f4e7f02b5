import { AffectedDates, IdParams, limits } from '@parish/contract';
import { ImportQuery, Schedule, ScheduleEdit, ScheduleImport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { getSchedule, saveSchedule } from './edit-schedule';
import { importSchedule } from './import-schedule';
import { listDatesAffectedBySchedule } from './affected-dates';

export function regularTimeRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/schedule',
    {
      config: { access: 'staff-or-publisher' },
      schema: {
        summary: "A parish's regular times and standing notes, to edit",
        params: IdParams,
        response: { 200: Schedule },
      },
    },
    (request) => getSchedule(context, callerOf(request), request.params.id),
  );

  api.put(
    '/v1/parishes/:id/schedule',
    {
      config: { access: 'staff-or-publisher' },
      schema: {
        summary: 'Replace them. The publisher may where there are no staff.',
        params: IdParams,
        body: ScheduleEdit,
        response: { 200: Schedule },
      },
    },
    async (request) => {
      const { params, body } = request;
      const { saved } = await saveSchedule(context, callerOf(request), params.id, body);

      return saved;
    },
  );

  api.post(
    '/v1/parishes/:id/schedule/affected-dates',
    {
      config: { access: 'staff-or-publisher' },
      schema: {
        summary: `The moved dates that replacing them would drop, up to ${limits.affectedDates}. It saves nothing`,
        params: IdParams,
        body: ScheduleEdit,
        response: { 200: AffectedDates },
      },
    },
    async (request) => ({
      dates: await listDatesAffectedBySchedule(
        context,
        callerOf(request),
        request.params.id,
        request.body,
      ),
    }),
  );

  withFileBodies(api, { megabytes: 1, noun: 'schedule' }, (scope) => {
    scope.post(
      '/v1/parishes/:id/schedule/import',
      {
        config: { access: 'staff-or-publisher' },
        schema: {
          summary: 'Read a written schedule into them. The body is plain text.',
          params: IdParams,
          querystring: ImportQuery,
          response: { 200: ScheduleImport },
        },
      },
      (request) =>
        importSchedule(
          context,
          callerOf(request),
          request.params.id,
          fileOf(request),
          request.query,
        ),
    );
  });
}
