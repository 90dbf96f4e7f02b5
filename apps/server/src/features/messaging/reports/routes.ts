import { Done, IdParams, SentMessage, SentMessageParams } from '@parish/contract';
import { Missed, MissedQuery, OutgoingList, PageQuery } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { releaseHold, sendToMissed, stopSending } from './controls';
import { listMissed } from './list-missed';
import { listOutgoing, stopOutgoing } from './outgoing';

export function messageReportRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/messages/:messageId/missed',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'Whom a message missed, and why',
        params: SentMessageParams,
        querystring: MissedQuery,
        response: { 200: Missed },
      },
    },
    (request) =>
      request.inLane('reports', () =>
        listMissed(context, callerOf(request), request.params, request.query),
      ),
  );

  api.post(
    '/v1/parishes/:id/messages/:messageId/send-to-missed',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'Try the failed copies again, except to dead addresses and those who said no',
        params: SentMessageParams,
        response: { 200: SentMessage },
      },
    },
    (request) =>
      sendToMissed(context, callerOf(request), request.params.id, request.params.messageId),
  );

  api.post(
    '/v1/parishes/:id/messages/:messageId/stop',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'Send no more of a message, to any audience to which the caller may write',
        params: SentMessageParams,
        response: { 200: SentMessage },
      },
    },
    (request) =>
      stopSending(context, callerOf(request), request.params.id, request.params.messageId),
  );

  api.post(
    '/v1/parishes/:id/messages/:messageId/release',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'Send a held message to the rest',
        params: SentMessageParams,
        response: { 200: SentMessage },
      },
    },
    (request) =>
      releaseHold(context, callerOf(request), request.params.id, request.params.messageId),
  );
}

export function outgoingRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/publisher/messages',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'The messages that are going out or held, without their words',
        querystring: PageQuery,
        response: { 200: OutgoingList },
      },
    },
    (request) => request.inLane('reports', () => listOutgoing(context, request.query)),
  );

  api.post(
    '/v1/publisher/messages/:id/stop',
    {
      config: { access: 'publisher' },
      schema: {
        summary: "Send no more of a parish's message",
        params: IdParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await stopOutgoing(context, callerOf(request), request.params.id);
      return {};
    },
  );
}
