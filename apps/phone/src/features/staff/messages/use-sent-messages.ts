import { SentMessage, SentMessages } from '@parish/contract';
import { reportIntervalMs } from '@parish/editing';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { savedPages, savedQuery } from '../../../data/saved-query';
import { useServices } from '../../../data/use-services';
import type { Services } from '../../../services';

const sentKey = (parishId: string) => ['me', 'sent-messages', parishId];

export function useSentMessages(parishId: string) {
  const { api, device } = useServices();

  return useInfiniteQuery({
    ...savedPages(device.cache, {
      queryKey: sentKey(parishId),
      schema: SentMessages,
      fetch: (cursor) => api.listSentMessages(parishId, { cursor }),
    }),
    staleTime: 0,
  });
}

/** Follows the message for as long as any of its deliveries is on the way. */
export function useSentMessage(parishId: string, id: string) {
  const { api, device } = useServices();

  return useQuery({
    ...savedQuery(device.cache, {
      queryKey: [...sentKey(parishId), id],
      schema: SentMessage,
      fetch: () => api.getSentMessage(parishId, id),
    }),
    staleTime: 0,
    refetchInterval: ({ state }) => reportIntervalMs(state.data),
  });
}

export function showAsSent({ queryClient }: Services, message: SentMessage) {
  const listKey = sentKey(message.parishId);

  queryClient.setQueryData([...listKey, message.id], message);
  void queryClient.invalidateQueries({ queryKey: listKey });
}
