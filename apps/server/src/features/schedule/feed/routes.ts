import { IdParams } from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { cdnHeaders } from '../../../http/reply-cache';
import { loadParishVersions } from '../../parishes/details/versions';
import { writeFeed } from './write-feed';

export function parishFeedRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/calendar.ics',
    {
      config: { access: 'anyone' },
      schema: { summary: "A parish's coming year, as an iCalendar feed", params: IdParams },
    },
    async ({ params: { id } }, reply) =>
      reply.sendCached({
        key: [id, await loadParishVersions(context.db, [id])],
        headers: { ...cdnHeaders, 'content-type': 'text/calendar; charset=utf-8' },
        lane: 'longTimes',
        load: () => writeFeed(context, id),
      }),
  );
}
