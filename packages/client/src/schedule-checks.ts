import {
  Done,
  endlessRule,
  ScheduleChecks,
  StaffEvent,
  type ScheduleChecksQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function scheduleCheckRequests(send: Send) {
  return {
    listScheduleChecks: (parishId: string, searchParams: ScheduleChecksQuery = {}) =>
      send(path`/v1/parishes/${parishId}/schedule-checks`, ScheduleChecks, { searchParams }),

    confirmTimes: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/confirmed-times`, Done, { method: 'put' }),

    confirmDay: (parishId: string, date: string) =>
      send(path`/v1/parishes/${parishId}/confirmed-days/${date}`, Done, { method: 'put' }),

    confirmEnding: (eventId: string, lastDate: string) =>
      send(path`/v1/events/${eventId}/confirmed-endings/${lastDate}`, Done, { method: 'put' }),

    extendSeries: (event: StaffEvent) =>
      send(path`/v1/events/${event.id}`, StaffEvent, {
        method: 'patch',
        json: { ...event, rrule: event.rrule && endlessRule(event.rrule) },
      }),
  };
}
