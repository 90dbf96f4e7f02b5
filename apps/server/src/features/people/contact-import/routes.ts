import { IdParams, limits } from '@parish/contract';
import { ContactImportQuery, ContactReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { importContacts } from './import-contacts';

export function contactImportRoutes(api: Api, context: Context): void {
  withFileBodies(api, { megabytes: limits.spreadsheetMegabytes }, (scope) => {
    scope.post(
      '/v1/parishes/:id/contacts/import',
      {
        config: { access: 'admin' },
        schema: {
          summary: 'Import contacts. The body is a CSV or .xlsx file.',
          params: IdParams,
          querystring: ContactImportQuery,
          response: { 200: ContactReport },
        },
      },
      (request) =>
        importContacts(
          context,
          callerOf(request),
          request.params.id,
          fileOf(request),
          request.query,
        ),
    );
  });
}
