import type { SentMessage } from '@parish/contract';
import { reportIntervalMs } from '@parish/editing';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';

export function useReport(parishId: string, messageId: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: ['messages', parishId, messageId],
    queryFn: () => api.getSentMessage(parishId, messageId),
    refetchInterval: ({ state }) => reportIntervalMs(state.data),
  });
}

export function showReport(queryClient: QueryClient, message: SentMessage): void {
  queryClient.setQueryData(['messages', message.parishId, message.id], message);
  void queryClient.invalidateQueries({ queryKey: ['messages', message.parishId] });
}
