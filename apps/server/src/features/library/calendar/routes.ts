import { CalendarDayReply, DateParams, LiturgyQuery } from '@parish/contract';
import { Feasts, FeastsQuery } from '@parish/contract/office';
import type { Api } from '../../../http/api';
import { busyRoute, cdnHeaders } from '../../../http/reply-cache';
import { getCalendarDay } from './get-calendar-day';
import { listFeasts } from './list-feasts';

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

  api.get(
    '/v1/calendar/:date/feasts',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "The feasts in the whole weeks of a date's month, in English",
        params: DateParams,
        querystring: FeastsQuery,
        response: { 200: Feasts },
      },
    },
    ({ params, query }) => ({ feasts: listFeasts(params.date, query.region) }),
  );
}
