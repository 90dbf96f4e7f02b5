import { CalendarDayReply, type LiturgyQuery } from '@parish/contract';
import type { Send } from './send';

export function calendarRequests(send: Send) {
  return {
    getCalendarDay: (date: string, query: LiturgyQuery = {}) =>
      send(`/v1/calendar/${encodeURIComponent(date)}`, CalendarDayReply, { searchParams: query }),
  };
}
