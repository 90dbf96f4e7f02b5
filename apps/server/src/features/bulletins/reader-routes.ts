import { BulletinReply, Bulletins, IdParams, PageQuery } from '@parish/contract';
import type { Context } from '../../context';
import { optionalCallerOf } from '../../http/access';
import type { Api } from '../../http/api';
import { createBulletinCache } from './bulletin-cache';
import { listBulletins, noSuchBulletin, parishOfBulletin } from './read-bulletins';

export function bulletinReaderRoutes(api: Api, context: Context): void {
  const bulletins = createBulletinCache(context);

  api.get(
    '/v1/parishes/:id/bulletins',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "A parish's published editions, newest first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: Bulletins },
      },
    },
    ({ params, query }) => listBulletins(context, params.id, { ...query, withDrafts: false }),
  );

  api.get(
    '/v1/bulletins/:id',
    {
      config: { access: 'anyone', parishOf: parishOfBulletin },
      schema: {
        summary: "An edition. A draft is found only by its parish's staff.",
        params: IdParams,
        response: { 200: BulletinReply },
      },
    },
    async (request, reply) => {
      const bulletin = await bulletins.get(request.params.id);
      if (bulletin.status === 'published') return bulletin;

      const caller = await optionalCallerOf(context, request, reply);
      if (!caller?.role) throw noSuchBulletin();

      return bulletin;
    },
  );
}
