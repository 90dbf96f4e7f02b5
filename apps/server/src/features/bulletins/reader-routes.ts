import { BulletinReply, Bulletins, IdParams, PageQuery } from '@parish/contract';
import type { Context } from '../../context';
import { optionalCallerOf } from '../../http/access';
import type { Api } from '../../http/api';
import {
  getBulletin,
  getPublishedBulletin,
  listBulletins,
  noSuchBulletin,
  parishOfBulletin,
} from './read-bulletins';
import { listVersion, publishedVersion } from './versions';
import { createWrittenReplies } from './written-replies';

export function bulletinReaderRoutes(api: Api, context: Context): void {
  const replies = createWrittenReplies(context.clock);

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
    async ({ params: { id }, query: { cursor } }, reply) => {
      const version = await listVersion(context.db, id);

      await replies.send(reply, `list ${version} ${cursor ?? 'first'} ${id}`, async () =>
        Bulletins.parse(await listBulletins(context, id, { cursor, withDrafts: false })),
      );
    },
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
      const { id } = request.params;
      const version = await publishedVersion(context.db, id);

      if (version) {
        return replies.send(reply, `edition ${version}`, async () =>
          BulletinReply.parse(await getPublishedBulletin(context, id)),
        );
      }

      const caller = await optionalCallerOf(context, request, reply);
      if (!caller?.role) throw noSuchBulletin();

      return getBulletin(context, id);
    },
  );
}
