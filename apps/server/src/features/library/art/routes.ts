import { ArtQuery, Artworks } from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { listArt } from './library';

export function artRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/art',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "The publisher's paintings, or its photographs",
        querystring: ArtQuery,
        response: { 200: Artworks },
      },
    },
    async ({ query }) => ({ artworks: await listArt(context, query.kind) }),
  );
}
