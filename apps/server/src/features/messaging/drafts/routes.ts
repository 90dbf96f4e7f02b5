import {
  Done,
  DraftEdit,
  IdParams,
  MessageDraft,
  MessageDraftParams,
  MessageDrafts,
  SentMessage,
  SubmittedMessage,
  TestMessage,
  TestResult,
} from '@parish/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { Refusal } from '../../../refusal';
import { deleteDraft, saveDraft } from './edit-drafts';
import { getDraft, listDrafts } from './read-drafts';
import { sendTest } from './send-test';
import { submitMessage } from './submit-message';

const testsPerHour = 10;

export function draftRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/parishes/:id/messages',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'Send a message, now or at sendAt. A repeated id sends and schedules nothing new.',
        params: IdParams,
        body: SubmittedMessage,
        response: { 200: SentMessage.or(MessageDraft) },
      },
    },
    (request) => submitMessage(context, callerOf(request), request.params.id, request.body),
  );

  api.get(
    '/v1/parishes/:id/message-drafts',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: "The parish's drafts and scheduled messages. A leader gets only their groups'.",
        params: IdParams,
        response: { 200: MessageDrafts },
      },
    },
    async (request) => ({
      drafts: await listDrafts(context, callerOf(request), request.params.id),
    }),
  );

  api.get(
    '/v1/parishes/:id/message-drafts/:draftId',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'A draft or a scheduled message',
        params: MessageDraftParams,
        response: { 200: MessageDraft },
      },
    },
    (request) => getDraft(context, callerOf(request), request.params.id, request.params.draftId),
  );

  api.put(
    '/v1/parishes/:id/message-drafts/:draftId',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'Save a draft. If it was scheduled, it no longer is.',
        params: MessageDraftParams,
        body: DraftEdit,
        response: { 200: MessageDraft },
      },
    },
    (request) => {
      const { id: parishId, draftId: id } = request.params;

      return saveDraft(context, callerOf(request), { parishId, id }, request.body);
    },
  );

  api.delete(
    '/v1/parishes/:id/message-drafts/:draftId',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary: 'Delete a draft or a scheduled message',
        params: MessageDraftParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      const { id: parishId, draftId: id } = request.params;

      await deleteDraft(context, callerOf(request), { parishId, id });
      return {};
    },
  );

  api.post(
    '/v1/parishes/:id/test-messages',
    {
      config: { access: 'staff-or-any-leader' },
      preHandler: limitTests(api),
      schema: {
        summary: `Send a message to the caller alone, up to ${testsPerHour} times an hour`,
        params: IdParams,
        body: TestMessage,
        response: { 200: TestResult },
      },
    },
    (request) => sendTest(context, callerOf(request), request.params.id, request.body),
  );
}

/** By account, since colleagues share a network address. */
function limitTests(api: Api) {
  const count = api.createRateLimit({
    max: testsPerHour,
    timeWindow: '1 hour',
    keyGenerator: (request) => callerOf(request).userId,
  });

  return async (request: FastifyRequest) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;

    throw new Refusal('too_often', `You can send ${testsPerHour} tests an hour. Try again later.`, {
      retryAfterSeconds: limit.ttlInSeconds,
    });
  };
}
