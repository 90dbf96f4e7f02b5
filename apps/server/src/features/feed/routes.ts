import { IdParams } from '@parish/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createFeedCache } from './feed-cache';

export function parishFeedRoutes(api: Api, context: Context): void {
  const feeds = createFeedCache(context);

  api.get(
    '/v1/parishes/:id/calendar.ics',
    {
      config: { access: 'anyone' },
      schema: { summary: "A parish's coming year, as an iCalendar feed", params: IdParams },
    },
    async ({ params }, reply) => {
      const { body, etag } = await feeds.get(params.id);

      void reply.headers({
        'content-type': 'text/calendar; charset=utf-8',
        'cache-control': 'public, max-age=25, stale-if-error=86400',
        etag,
      });
      return body;
    },
  );
}
