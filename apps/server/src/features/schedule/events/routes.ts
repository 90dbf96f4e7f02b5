import { Occurrences, OccurrencesQuery } from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { currentParishIds } from '../../parishes/details/former-ids';
import { loadParishVersions } from '../../parishes/details/versions';
import { dayRoutes } from './day-routes';
import { listUnderAskedIds } from './list-occurrences';
import { occurrenceRoutes } from './occurrence-routes';

export function eventRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/events',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'What starts at some parishes between two dates, in time order',
        querystring: OccurrencesQuery,
        response: { 200: Occurrences },
      },
    },
    async ({ query }, reply) => {
      const parishIds = await currentParishIds(context.db, query.parishIds);

      return reply.sendCached({
        key: [query, await loadParishVersions(context.db, parishIds)],
        load: async () => ({ occurrences: await listUnderAskedIds(context, query, parishIds) }),
      });
    },
  );

  occurrenceRoutes(api, context);
  dayRoutes(api, context);
}
