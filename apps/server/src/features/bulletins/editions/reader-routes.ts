import { Bulletin, Bulletins, IdParams, PageQuery } from '@parish/contract';
import type { Context } from '../../../context';
import { parishOf } from '../../../db/parish-of';
import { optionalCallerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { loadParishVersions } from '../../parishes/details/versions';
import {
  getBulletin,
  getPublishedBulletin,
  isPublished,
  listBulletins,
  noSuchBulletin,
} from './read-bulletins';

export function bulletinReaderRoutes(api: Api, context: Context): void {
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
    async ({ params: { id }, query: { cursor } }, reply) =>
      reply.sendCached({
        key: [id, cursor, await loadParishVersions(context.db, [id])],
        load: () => listBulletins(context, id, { cursor, withDrafts: false }),
      }),
  );

  api.get(
    '/v1/bulletins/:id',
    {
      config: { access: 'anyone', parishOf: 'bulletins' },
      schema: {
        summary: "An edition. A draft is found only by its parish's staff.",
        params: IdParams,
        response: { 200: Bulletin },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { db } = context;

      if (await isPublished(db, id)) {
        return reply.sendCached({
          key: [id, await loadParishVersions(db, [parishOf(db, 'bulletins', id)])],
          load: () => getPublishedBulletin(context, id),
        });
      }

      const caller = await optionalCallerOf(context, request, reply);
      if (!caller?.role) throw noSuchBulletin();

      return getBulletin(context, id);
    },
  );
}
