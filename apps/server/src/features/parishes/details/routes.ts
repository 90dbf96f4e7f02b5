import {
  FoundParishes,
  IdParams,
  Parish,
  ParishDetails,
  ParishSearchQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { createParish } from './create-parish';
import { getParish } from './get-parish';
import { searchParishes } from '../search/search-parishes';
import { loadParishVersions } from './versions';

export function parishRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Parishes by name, city or ZIP, or near a position, best first',
        querystring: ParishSearchQuery,
        response: { 200: FoundParishes },
      },
    },
    ({ query }) => searchParishes(context, query),
  );

  api.get(
    '/v1/parishes/:id',
    {
      config: { access: 'anyone' },
      schema: { summary: 'One parish', params: IdParams, response: { 200: Parish } },
    },
    async ({ params: { id } }, reply) =>
      reply.sendCached({
        key: [id, await loadParishVersions(context.db, [id])],
        load: () => getParish(context, id),
      }),
  );

  api.post(
    '/v1/parishes',
    {
      config: { access: 'publisher' },
      schema: { summary: 'Create a parish', body: ParishDetails, response: { 200: Parish } },
    },
    ({ body }) => createParish(context, body),
  );
}
