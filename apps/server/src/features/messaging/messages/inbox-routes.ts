import { IdParams, Inbox, InboxMessage, InboxQuery, UnreadCounts } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { countUnread, getInboxMessage, listInbox, markRead } from './inbox';

export function inboxRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/me/messages',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'A page of the inbox, newest first',
        querystring: InboxQuery,
        response: { 200: Inbox },
      },
    },
    (request) => listInbox(context, callerOf(request).userId, request.query),
  );

  api.get(
    '/v1/me/messages/:id',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'One message in the inbox',
        params: IdParams,
        response: { 200: InboxMessage },
      },
    },
    (request) => getInboxMessage(context, callerOf(request).userId, request.params.id),
  );

  api.put(
    '/v1/me/messages/:id/read',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Mark a message read', params: IdParams, response: { 200: InboxMessage } },
    },
    (request) => markRead(context, callerOf(request).userId, request.params.id),
  );

  api.get(
    '/v1/me/unread',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'How many messages are unread, by parish and group',
        response: { 200: UnreadCounts },
      },
    },
    async (request) => ({ counts: await countUnread(context, callerOf(request).userId) }),
  );
}
