import { IdParams } from '@parish/contract';
import { ContactSelection, GroupAddition, GroupRemoval } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { addSelectedContacts, removeSelectedContacts } from './selected-contacts';

export function groupContactRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/groups/:id/contacts',
    {
      config: { access: 'admin', parishOf: 'groups' },
      schema: {
        summary: 'Put contacts in a group, except those who left it themselves',
        params: IdParams,
        body: ContactSelection,
        response: { 200: GroupAddition },
      },
    },
    (request) => addSelectedContacts(context, callerOf(request), request.params.id, request.body),
  );

  api.post(
    '/v1/groups/:id/contacts/remove',
    {
      config: { access: 'admin', parishOf: 'groups' },
      schema: {
        summary: 'Take contacts out of a group',
        params: IdParams,
        body: ContactSelection,
        response: { 200: GroupRemoval },
      },
    },
    (request) =>
      removeSelectedContacts(context, callerOf(request), request.params.id, request.body),
  );
}
