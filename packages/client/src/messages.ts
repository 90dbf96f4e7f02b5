import {
  type Addressing,
  audienceKey,
  Inbox,
  InboxMessage,
  OwnAudiences,
  MessagePreview,
  Reach,
  SentMessage,
  SentMessages,
  UnreadCounts,
  type InboxQuery,
  type MessageToPreview,
  type NewMessage,
  type PageQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function messageRequests(send: Send) {
  return {
    listInbox: (searchParams: InboxQuery = {}) => send('/v1/me/messages', Inbox, { searchParams }),

    getMessage: (id: string) => send(path`/v1/me/messages/${id}`, InboxMessage),

    markRead: (id: string) =>
      send(path`/v1/me/messages/${id}/read`, InboxMessage, { method: 'put' }),

    countUnread: () => send('/v1/me/unread', UnreadCounts),

    listOwnAudiences: () => send('/v1/me/audiences', OwnAudiences),

    getReach: (parishId: string, { groupId, alsoTo }: Addressing = {}) =>
      send(path`/v1/parishes/${parishId}/reach`, Reach, {
        searchParams: { groupId: groupId ?? undefined, alsoTo: alsoTo?.map(audienceKey).join() },
      }),

    previewMessage: (parishId: string, json: MessageToPreview) =>
      send(path`/v1/parishes/${parishId}/message-preview`, MessagePreview, {
        method: 'post',
        json,
      }),

    sendMessage: (parishId: string, json: NewMessage) =>
      send(path`/v1/parishes/${parishId}/messages`, SentMessage, { method: 'post', json }),

    listSentMessages: (parishId: string, searchParams: PageQuery = {}) =>
      send(path`/v1/parishes/${parishId}/messages`, SentMessages, { searchParams }),

    getSentMessage: (parishId: string, messageId: string) =>
      send(path`/v1/parishes/${parishId}/messages/${messageId}`, SentMessage),
  };
}
