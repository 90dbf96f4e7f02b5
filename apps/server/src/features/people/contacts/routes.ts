import { Done, IdParams } from '@parish/contract';
import {
  Contact,
  ContactEdit,
  ContactParams,
  Contacts,
  ContactsQuery,
  NewContact,
} from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getContact, listContacts } from './contacts';
import { editContact, enterContact, removeContact } from './edit-contacts';

export function contactRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/contacts',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'A parish’s contacts, by name',
        params: IdParams,
        querystring: ContactsQuery,
        response: { 200: Contacts },
      },
    },
    (request) =>
      request.inLane('reports', () => listContacts(context, request.params.id, request.query)),
  );

  api.post(
    '/v1/parishes/:id/contacts',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Add a contact',
        params: IdParams,
        body: NewContact,
        response: { 200: Contact },
      },
    },
    (request) => enterContact(context, callerOf(request), request.params.id, request.body),
  );

  api.get(
    '/v1/parishes/:id/contacts/:contactId',
    {
      config: { access: 'admin' },
      schema: { summary: 'One contact', params: ContactParams, response: { 200: Contact } },
    },
    ({ params }) => getContact(context, params.id, params.contactId),
  );

  api.put(
    '/v1/parishes/:id/contacts/:contactId',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Correct a contact',
        params: ContactParams,
        body: ContactEdit,
        response: { 200: Contact },
      },
    },
    (request) => {
      const { id, contactId } = request.params;
      return editContact(context, callerOf(request), id, contactId, request.body);
    },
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
