import { Done } from '@parish/contract';
import {
  CalendarReport,
  FeedCheck,
  Feeds,
  HeldEvents,
  type Approval,
  type NewFeed,
} from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

interface Options extends ImportOptions {
  titles?: boolean;
}

interface FileOptions extends Options {
  removeMissing?: boolean;
}

/** A longer time-out, since the server fetches the calendar from another site. */
const whileFetching = { timeout: 120_000, totalTimeout: 120_000 };

export function calendarImportRequests(send: Send) {
  return {
    importCalendar: (
      parishId: string,
      file: Blob,
      { dryRun, titles, removeMissing }: FileOptions = {},
    ) =>
      send(path`/v1/parishes/${parishId}/events/import`, CalendarReport, {
        ...fileUpload(file),
        headers: { 'content-type': 'text/calendar' },
        searchParams: { dryRun, titles, removeMissing },
      }),

    listFeeds: (parishId: string) => send(path`/v1/parishes/${parishId}/followed-calendars`, Feeds),

    followFeed: (parishId: string, json: NewFeed, { dryRun, titles }: Options = {}) =>
      send(path`/v1/parishes/${parishId}/followed-calendars`, CalendarReport, {
        ...whileFetching,
        method: 'post',
        json,
        searchParams: { dryRun, titles },
      }),

    refreshFeed: (id: string) =>
      send(path`/v1/followed-calendars/${id}/refresh`, FeedCheck, {
        ...whileFetching,
        method: 'post',
      }),

    unfollowFeed: (id: string, searchParams: { removeEvents?: boolean } = {}) =>
      send(path`/v1/followed-calendars/${id}`, Done, { method: 'delete', searchParams }),

    listHeldEvents: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/held-events`, HeldEvents),

    approveEvent: (id: string, json: Approval) =>
      send(path`/v1/held-events/${id}/approve`, Done, { method: 'post', json }),

    declineEvent: (id: string) =>
      send(path`/v1/held-events/${id}/decline`, Done, { method: 'post' }),
  };
}
