import {
  IdParams,
  PageQuery,
  SentMessage,
  SentMessageParams,
  SentMessages,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { getSentMessage, listSentMessages } from './sent-messages';

export function sendingRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/messages',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary:
          "A page of what the parish has sent, newest first. A leader gets only their groups'.",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: SentMessages },
      },
    },
    (request) =>
      listSentMessages(context, callerOf(request).scope, request.params.id, request.query),
  );

  api.get(
    '/v1/parishes/:id/messages/:messageId',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'A sent message, and what became of it',
        params: SentMessageParams,
        response: { 200: SentMessage },
      },
    },
    (request) =>
      getSentMessage(context, callerOf(request).scope, request.params.id, request.params.messageId),
  );
}
