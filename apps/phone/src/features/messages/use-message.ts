import { InboxMessage, type Inbox } from '@parish/contract';
import { useMutation, useQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { isTemporary } from '../../data/failures';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import type { Services } from '../../services';
import { useUser } from '../account/use-user';
import { inboxKey, refreshInbox, unreadQuery } from './use-inbox';

/** A message that the inbox lists opens at once, with or without a signal. */
export function useMessage(id: string) {
  const { api, device, queryClient } = useServices();
  const query = useQuery(
    savedQuery(device.cache, {
      queryKey: ['me', 'message', id],
      schema: InboxMessage,
      fetch: () => api.getMessage(id),
    }),
  );

  return { query, message: findListed(queryClient, id) ?? query.data };
}

function findListed(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueriesData<InfiniteData<Inbox>>({ queryKey: inboxKey })
    .flatMap(([, inbox]) => inbox?.pages ?? [])
    .flatMap((page) => page.messages)
    .find((message) => message.id === id);
}

export function useMarkRead() {
  const services = useServices();
  const reader = useUser();
  const isStillSignedIn = () => services.session.store.getState().user?.id === reader?.id;

  const { mutate } = useMutation({
    mutationFn: (message: InboxMessage) => services.api.markRead(message.id),
    onMutate(message) {
      showAsRead(services, message);
      lowerUnreadCount(services, message);
    },
    // What is read without a signal is reported when the signal returns.
    retry: (_failures, error) => isTemporary(error) && isStillSignedIn(),
    onSettled: () => refreshInbox(services.queryClient),
  });

  return mutate;
}

function showAsRead({ queryClient, device }: Services, message: InboxMessage) {
  const read = { ...message, readAt: device.clock.now().toISOString() };
  const withRead = (page: Inbox) => ({
    ...page,
    messages: page.messages.map((listed) => (listed.id === read.id ? read : listed)),
  });

  queryClient.setQueriesData<InfiniteData<Inbox>>(
    { queryKey: inboxKey },
    (inbox) => inbox && { ...inbox, pages: inbox.pages.map(withRead) },
  );
}

function lowerUnreadCount(services: Services, { parishId, groupId }: InboxMessage) {
  services.queryClient.setQueryData(
    unreadQuery(services).queryKey,
    (reply) =>
      reply && {
        counts: reply.counts.map((count) =>
          count.parishId === parishId && count.groupId === groupId
            ? { ...count, unread: Math.max(0, count.unread - 1) }
            : count,
        ),
      },
  );
}
