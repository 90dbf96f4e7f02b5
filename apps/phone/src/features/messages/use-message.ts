import { InboxMessage, type Inbox } from '@parish/contract';
import { useQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { inboxKey, messageKey } from './use-inbox';

/** A message that the inbox lists opens at once, with or without a signal. */
export function useMessage(id: string) {
  const { api, device, queryClient } = useServices();
  const query = useQuery(
    savedQuery(device.cache, {
      queryKey: messageKey(id),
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
