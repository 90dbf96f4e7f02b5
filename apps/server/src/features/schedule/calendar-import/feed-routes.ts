import { Done, IdParams } from '@parish/contract';
import {
  CalendarImportQuery,
  CalendarReport,
  FeedCheck,
  Feeds,
  NewFeed,
  UnfollowQuery,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { hangUpSignal } from '../../../http/hang-up';
import { listDisagreements } from './disagreements';
import { followFeed, listFeeds, unfollowFeed } from './feeds';
import { refreshFeed } from './refresh-feeds';

export function feedRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/followed-calendars',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'The calendars that a parish follows',
        params: IdParams,
        response: { 200: Feeds },
      },
    },
    async ({ params }) => ({
      feeds: await listFeeds(context, params.id),
      disagreements: await listDisagreements(context, params.id),
    }),
  );

  api.post(
    '/v1/parishes/:id/followed-calendars',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Follow a calendar by its address',
        params: IdParams,
        querystring: CalendarImportQuery,
        body: NewFeed,
        response: { 200: CalendarReport },
      },
    },
    (request, reply) => {
      const { params, body, query } = request;
      const signal = hangUpSignal(reply);

      return followFeed(context, callerOf(request), params.id, body.url, query, signal);
    },
  );

  api.post(
    '/v1/followed-calendars/:id/refresh',
    {
      config: { access: 'staff', parishOf: 'calendarFeeds' },
      schema: {
        summary: 'Read a followed calendar now',
        params: IdParams,
        response: { 200: FeedCheck },
      },
    },
    ({ params }) => refreshFeed(context, params.id),
  );

  api.delete(
    '/v1/followed-calendars/:id',
    {
      config: { access: 'staff', parishOf: 'calendarFeeds' },
      schema: {
        summary: 'Stop following a calendar',
        params: IdParams,
        querystring: UnfollowQuery,
        response: { 200: Done },
      },
    },
    async (request) => {
      await unfollowFeed(context, callerOf(request), request.params.id, request.query.removeEvents);
      return {};
    },
  );
}
