import {
  DateParams,
  Devotional,
  DevotionalEdit,
  DevotionalsQuery,
  Done,
  EditableDevotional,
  EditableDevotionals,
  LiturgyQuery,
} from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { busyRoute, cdnHeaders } from '../../../http/reply-cache';
import { getDevotional, startingPoint } from './get-devotional';
import { deleteDevotional, listDevotionals, saveDevotional } from './written-devotionals';

export function devotionalRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/devotionals/:date',
    {
      ...busyRoute,
      schema: {
        summary: 'The devotional of a day that has begun somewhere',
        params: DateParams,
        querystring: LiturgyQuery,
        response: { 200: Devotional },
      },
    },
    ({ params, query }, reply) =>
      reply.sendCached({
        key: [params, query],
        headers: cdnHeaders,
        load: () => getDevotional(context, params.date, query),
      }),
  );

  api.get(
    '/v1/publisher/devotionals',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'The written devotionals of a run of days, future ones included',
        querystring: DevotionalsQuery,
        response: { 200: EditableDevotionals },
      },
    },
    async ({ query }) => ({ devotionals: await listDevotionals(context, query) }),
  );

  api.get(
    '/v1/publisher/devotionals/:date/starting-point',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "A day's celebration, scripture line and photo, to write from",
        params: DateParams,
        querystring: LiturgyQuery,
        response: { 200: Devotional },
      },
    },
    ({ params, query }) => startingPoint(context, params.date, query),
  );

  api.put(
    '/v1/publisher/devotionals/:date',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "Save a day's devotional",
        params: DateParams,
        body: DevotionalEdit,
        response: { 200: EditableDevotional },
      },
    },
    ({ params, body }) => saveDevotional(context, params.date, body),
  );

  api.delete(
    '/v1/publisher/devotionals/:date',
    {
      config: { access: 'publisher' },
      schema: { summary: "Delete a day's devotional", params: DateParams, response: { 200: Done } },
    },
    async ({ params }) => {
      await deleteDevotional(context, params.date);
      return {};
    },
  );
}
