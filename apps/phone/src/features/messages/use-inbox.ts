import { Inbox, UnreadCounts, type InboxQuery } from '@parish/contract';
import { useInfiniteQuery, useQuery, type QueryClient } from '@tanstack/react-query';
import { savedPages, savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import type { Services } from '../../services';
import { useUser } from '../account/use-user';

export type InboxFilter = Pick<InboxQuery, 'parishId' | 'groupId'>;

export const inboxKey = ['me', 'inbox'];
export const unreadKey = ['me', 'unread'];
export const messageKey = (id: string) => ['me', 'message', id];

export function useInbox(filter: InboxFilter) {
  const { api, device } = useServices();

  return useInfiniteQuery({
    ...savedPages(device.cache, {
      queryKey: [...inboxKey, filter.groupId ?? filter.parishId ?? 'all'],
      schema: Inbox,
      fetch: (cursor) => api.listInbox({ ...filter, cursor }),
    }),
    // Pushes do not reach the listener in the background, so refetch whenever the app returns.
    staleTime: 0,
  });
}

function unreadQuery({ api, device }: Services) {
  return savedQuery(device.cache, {
    queryKey: unreadKey,
    schema: UnreadCounts,
    fetch: () => api.countUnread(),
  });
}

/** Returns a function that counts one sender's unread messages. */
export function useUnreadCounter() {
  const { data } = useQuery({
    ...unreadQuery(useServices()),
    enabled: Boolean(useUser()),
    staleTime: 0,
  });

  return ({ parishId, groupId }: InboxFilter) =>
    (data?.counts ?? [])
      .filter((count) => parishId === undefined || count.parishId === parishId)
      .filter((count) => groupId === undefined || count.groupId === groupId)
      .reduce((sum, { unread }) => sum + unread, 0);
}

export function useUnreadCount() {
  const countUnread = useUnreadCounter();

  return countUnread({});
}

export function refreshInbox(queryClient: QueryClient) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: inboxKey }),
    queryClient.invalidateQueries({ queryKey: unreadKey }),
  ]);
}
