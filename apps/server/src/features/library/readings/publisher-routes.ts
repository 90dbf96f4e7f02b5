import { Done, limits, ReadingsRangeQuery } from '@parish/contract';
import {
  Coverage,
  ImportQuery,
  LicensedTextReport,
  PassageEdit,
  PassageQuery,
  SheetQuery,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { workbookType } from '../../../files/write-workbook';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { editPassage, removePassage } from './edit-passage';
import { getCoverage } from './get-coverage';
import { importLicensedText } from './import-licensed-text';
import { lackingTextSheet } from './lacking-text-sheet';

export function readingPublisherRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/publisher/licensed-text',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "A run of days' passages, with the licensed text of those that have it",
        querystring: ReadingsRangeQuery,
        response: { 200: Coverage },
      },
    },
    (request) => request.inLane('reports', () => getCoverage(context, request.query)),
  );

  api.put(
    '/v1/publisher/licensed-text',
    {
      config: { access: 'publisher' },
      schema: { summary: "Save one passage's text", body: PassageEdit, response: { 200: Done } },
    },
    async ({ body }) => {
      await editPassage(context, body);
      return {};
    },
  );

  api.delete(
    '/v1/publisher/licensed-text',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "Remove one passage's licensed text, so that the public-domain text shows",
        querystring: PassageQuery,
        response: { 200: Done },
      },
    },
    async ({ query }) => {
      await removePassage(context, query);
      return {};
    },
  );

  api.get(
    '/v1/publisher/licensed-text/lacking',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'An .xlsx file of the passages that lack licensed text, the soonest needed first',
        querystring: SheetQuery,
      },
    },
    async (request, reply) => {
      const workbook = await request.inLane('reports', () =>
        lackingTextSheet(context, request.query),
      );

      return reply.type(workbookType).send(workbook);
    },
  );

  withFileBodies(api, { megabytes: limits.spreadsheetMegabytes }, (scope) => {
    scope.post(
      '/v1/publisher/licensed-text/import',
      {
        config: { access: 'publisher' },
        schema: {
          summary: 'Import licensed text. The body is a CSV or .xlsx file.',
          querystring: ImportQuery,
          response: { 200: LicensedTextReport },
        },
      },
      (request) => importLicensedText(context, fileOf(request), request.query),
    );
  });
}
