import { CalendarDayReply, DateParams, LiturgyQuery } from '@parish/contract';
import type { Api } from '../../../http/api';
import { busyRoute, cdnHeaders } from '../../../http/reply-cache';
import { getCalendarDay } from './get-calendar-day';

export function calendarRoutes(api: Api): void {
  api.get(
    '/v1/calendar/:date',
    {
      ...busyRoute,
      schema: {
        summary: 'A day of the liturgical calendar',
        params: DateParams,
        querystring: LiturgyQuery,
        response: { 200: CalendarDayReply },
      },
    },
    ({ params, query }, reply) =>
      reply.sendCached({
        key: [params, query],
        headers: cdnHeaders,
        load: () => getCalendarDay(params.date, query.region, query.language),
      }),
  );
}
