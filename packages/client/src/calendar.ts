import { CalendarDayReply, type LiturgyQuery } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function calendarRequests(send: Send) {
  return {
    getCalendarDay: (date: string, query: LiturgyQuery = {}) =>
      send(path`/v1/calendar/${date}`, CalendarDayReply, { searchParams: query }),
  };
}
