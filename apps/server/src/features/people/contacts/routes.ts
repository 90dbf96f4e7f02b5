import { Done, IdParams, limits } from '@parish/contract';
import {
  ContactParams,
  Contacts,
  ImportQuery,
  ImportReport,
  PageQuery,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { listContacts, removeContact } from './contacts';
import { importContacts } from './import-contacts';

export function contactRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/contacts',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The contacts that a parish imported, by name',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: Contacts },
      },
    },
    ({ params, query }) => listContacts(context, params.id, query),
  );

  api.delete(
    '/v1/parishes/:id/contacts/:contactId',
    {
      config: { access: 'admin' },
      schema: { summary: 'Remove a contact', params: ContactParams, response: { 200: Done } },
    },
    async (request) => {
      await removeContact(context, callerOf(request), request.params.id, request.params.contactId);
      return {};
    },
  );

  withFileBodies(api, { megabytes: limits.spreadsheetMegabytes }, (scope) => {
    scope.post(
      '/v1/parishes/:id/contacts/import',
      {
        config: { access: 'admin' },
        schema: {
          summary: 'Import contacts. The body is a CSV or .xlsx file.',
          params: IdParams,
          querystring: ImportQuery,
          response: { 200: ImportReport },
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
