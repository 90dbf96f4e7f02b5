import { Done, IdParams } from '@parish/contract';
import { ContactParams, Contacts, PageQuery } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { listContacts, removeContact } from './contacts';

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
}
