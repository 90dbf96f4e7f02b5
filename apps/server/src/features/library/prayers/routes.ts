import {
  Done,
  IdParams,
  PrayerChanges,
  Prayers,
  PrayersQuery,
  StarredPrayers,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { busyRoute, cdnHeaders } from '../../../http/reply-cache';
import { getPrayerChanges, listPrayers } from './list-prayers';
import { listStars, starPrayer, unstarPrayer } from './stars';

export function prayerRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/prayers',
    {
      ...busyRoute,
      schema: {
        summary: 'All prayers, in alphabetical order',
        querystring: PrayersQuery,
        response: { 200: Prayers },
      },
    },
    ({ query }, reply) =>
      reply.sendCached({
        key: [query],
        headers: cdnHeaders,
        load: async () => ({ prayers: await listPrayers(context, query.language) }),
      }),
  );

  api.get(
    '/v1/prayers/changes',
    {
      ...busyRoute,
      schema: {
        summary: 'How the prayers differ from those that come with the app, and their paintings',
        querystring: PrayersQuery,
        response: { 200: PrayerChanges },
      },
    },
    ({ query }, reply) =>
      reply.sendCached({
        key: [query],
        headers: cdnHeaders,
        load: () => getPrayerChanges(context, query.language),
      }),
  );

  api.get(
    '/v1/me/starred-prayers',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'My starred prayers', response: { 200: StarredPrayers } },
    },
    async (request) => ({ stars: await listStars(context, callerOf(request).userId) }),
  );

  api.put(
    '/v1/me/starred-prayers/:id',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Star a prayer', params: IdParams, response: { 200: Done } },
    },
    async (request) => {
      await starPrayer(context, callerOf(request).userId, request.params.id);
      return {};
    },
  );

  api.delete(
    '/v1/me/starred-prayers/:id',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Take the star off a prayer', params: IdParams, response: { 200: Done } },
    },
    async (request) => {
      await unstarPrayer(context, callerOf(request).userId, request.params.id);
      return {};
    },
  );
}
