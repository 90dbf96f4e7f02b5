import { CalendarDayReply, DateParams, LiturgyQuery } from '@parish/contract';
import type { Api } from '../../http/api';
import { getCalendarDay } from './get-calendar-day';

export function calendarRoutes(api: Api): void {
  api.get(
    '/v1/calendar/:date',
    {
      config: { access: 'anyone', cached: true },
      schema: {
        summary: 'A day of the liturgical calendar',
        params: DateParams,
        querystring: LiturgyQuery,
        response: { 200: CalendarDayReply },
      },
    },
    ({ params, query }) => getCalendarDay(params.date, query.region, query.language),
  );
}
