import { Done, limits, ReadingsRangeQuery } from '@parish/contract';
import { Coverage, ImportQuery, ImportReport, PassageEdit } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { editPassage } from './edit-passage';
import { getCoverage } from './get-coverage';
import { importLicensedText } from './import-licensed-text';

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

  withFileBodies(api, { megabytes: limits.spreadsheetMegabytes }, (scope) => {
    scope.post(
      '/v1/publisher/licensed-text/import',
      {
        config: { access: 'publisher' },
        schema: {
          summary: 'Import licensed text. The body is a CSV or .xlsx file.',
          querystring: ImportQuery,
          response: { 200: ImportReport },
        },
      },
      (request) => importLicensedText(context, fileOf(request), request.query),
    );
  });
}
