import { FoundParishes, ParishSearchQuery } from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { searchParishes } from './search-parishes';

export function searchRoutes(api: Api, context: Context): void {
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
    (request) => request.inLane('search', () => searchParishes(context, request.query)),
  );
}
