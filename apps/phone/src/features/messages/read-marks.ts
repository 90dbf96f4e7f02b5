import type { Client } from '@parish/client';
import { Inbox, InboxMessage, UnreadCounts } from '@parish/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createPendingChanges } from '../../data/pending-changes';
import { changeSavedReplies } from '../../data/saved-query';
import type { Device } from '../../device/device';
import { inboxKey, messageKey, refreshInbox, unreadKey } from './use-inbox';

type Counts = z.infer<typeof UnreadCounts>;

/** Marks a message read on the phone at once, and in the account when it can be reached. */
export function createReadMarks(device: Device, api: Client, queryClient: QueryClient) {
  const pending = createPendingChanges(device.storage, {
    key: 'read-marks.v1',
    schema: z.string(),
    send: (messageId) => api.markRead(messageId),
    // A refusal means that the message is no longer in the inbox, so no error is shown.
    onRefused: () => undefined,
    fetch: () => refreshInbox(queryClient),
  });

  function replaceMessage(message: InboxMessage) {
    const replaceIn = (page: Inbox) => ({
      ...page,
      messages: page.messages.map((listed) => (listed.id === message.id ? message : listed)),
    });

    changeSavedReplies(device.cache, inboxKey, Inbox, replaceIn);
    queryClient.setQueriesData<InfiniteData<Inbox>>(
      { queryKey: inboxKey },
      (inbox) => inbox && { ...inbox, pages: inbox.pages.map(replaceIn) },
    );

    changeSavedReplies(device.cache, messageKey(message.id), InboxMessage, () => message);
    queryClient.setQueryData(messageKey(message.id), message);
  }

  function lowerUnreadCount({ parishId, groupId }: InboxMessage) {
    const lower = ({ counts }: Counts) => ({
      counts: counts.map((count) =>
        count.parishId === parishId && count.groupId === groupId
          ? { ...count, unread: Math.max(0, count.unread - 1) }
          : count,
      ),
    });

    changeSavedReplies(device.cache, unreadKey, UnreadCounts, lower);
    queryClient.setQueryData<Counts>(unreadKey, (reply) => reply && lower(reply));
  }

  return {
    isBehind: pending.hasUnsent,
    joinAccount: pending.resumeFor,
    leaveAccount: pending.holdFor,

    add(message: InboxMessage) {
      void pending.add(message.id);
      replaceMessage({ ...message, readAt: device.clock.now().toISOString() });
      lowerUnreadCount(message);
    },

    async sync() {
      if (pending.hasUnsent()) await pending.sync();
    },
  };
}
