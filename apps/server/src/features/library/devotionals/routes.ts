import {
  DateParams,
  Devotional,
  DevotionalEdit,
  DevotionalsQuery,
  Done,
  EditableDevotional,
  EditableDevotionals,
  limits,
  LiturgyQuery,
} from '@parish/contract';
import { DevotionalImportReport, ImportQuery, SheetQuery } from '@parish/contract/office';
import type { Context } from '../../../context';
import { workbookType } from '../../../files/write-workbook';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { busyRoute, cdnHeaders } from '../../../http/reply-cache';
import { getDevotional, startingPoint } from './get-devotional';
import { devotionalTemplate } from './import/devotional-template';
import { importDevotionals } from './import/import-devotionals';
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

  api.get(
    '/v1/publisher/devotionals/template',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'An .xlsx file of a year of devotionals, to fill in and import',
        querystring: SheetQuery,
      },
    },
    async (request, reply) => {
      const workbook = await request.inLane('reports', () =>
        devotionalTemplate(context, request.query),
      );

      return reply.type(workbookType).send(workbook);
    },
  );

  withFileBodies(api, { megabytes: limits.spreadsheetMegabytes }, (scope) => {
    scope.post(
      '/v1/publisher/devotionals/import',
      {
        config: { access: 'publisher' },
        schema: {
          summary: 'Import devotionals. The body is a CSV or .xlsx file.',
          querystring: ImportQuery,
          response: { 200: DevotionalImportReport },
        },
      },
      (request) => importDevotionals(context, fileOf(request), request.query),
    );
  });
}
