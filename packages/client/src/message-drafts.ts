import {
  Done,
  MessageDraft,
  MessageDrafts,
  SentMessage,
  TestResult,
  type DraftEdit,
  type SubmittedMessage,
  type TestMessage,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

const draftPath = (parishId: string, id: string) =>
  path`/v1/parishes/${parishId}/message-drafts/${id}`;

export function messageDraftRequests(send: Send) {
  return {
    listMessageDrafts: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/message-drafts`, MessageDrafts),

    getMessageDraft: (parishId: string, id: string) => send(draftPath(parishId, id), MessageDraft),

    saveMessageDraft: (parishId: string, id: string, json: DraftEdit) =>
      send(draftPath(parishId, id), MessageDraft, { method: 'put', json }),

    deleteMessageDraft: (parishId: string, id: string) =>
      send(draftPath(parishId, id), Done, { method: 'delete' }),

    /** Like `sendMessage`, for a message that may have a time or a draft. */
    submitMessage: (parishId: string, json: SubmittedMessage) =>
      send(path`/v1/parishes/${parishId}/messages`, SentMessage.or(MessageDraft), {
        method: 'post',
        json,
      }),

    sendTestMessage: (parishId: string, json: TestMessage) =>
      send(path`/v1/parishes/${parishId}/test-messages`, TestResult, { method: 'post', json }),
  };
}
