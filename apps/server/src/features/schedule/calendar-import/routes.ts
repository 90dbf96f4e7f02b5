import { IdParams } from '@parish/contract';
import { CalendarFileQuery, calendarLimits, CalendarReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { feedRoutes } from './feed-routes';
import { heldEventRoutes } from './held-event-routes';
import { importCalendar } from './import-calendar';

export function calendarImportRoutes(api: Api, context: Context): void {
  withFileBodies(api, { megabytes: calendarLimits.megabytes, noun: 'calendar' }, (scope) => {
    scope.post(
      '/v1/parishes/:id/events/import',
      {
        config: { access: 'staff' },
        schema: {
          summary: 'Import the iCalendar file that is the body',
          params: IdParams,
          querystring: CalendarFileQuery,
          response: { 200: CalendarReport },
        },
      },
      (request) =>
        importCalendar(
          context,
          callerOf(request),
          request.params.id,
          fileOf(request),
          request.query,
        ),
    );
  });

  feedRoutes(api, context);
  heldEventRoutes(api, context);
}
