import type { Client } from '@parish/client';
import { EventDate } from '@parish/contract';
import { queryOptions, useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { useParishToday } from '../../data/use-parish-today';
import { toast } from '../../ui/toast';

export function refreshEvents(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['events'] });
}

/** Makes a change, says `done` when it has worked, and brings the page up to date either way. */
export function useEventChange() {
  const { queryClient } = useServices();

  return useMutation({
    mutationFn: ({ send }: { send: () => Promise<unknown>; done: string }) => send(),
    onSuccess: (_, { done }) => toast(done),
    onSettled: () => refreshEvents(queryClient),
  });
}

export function seriesQuery(api: Client, parishId: string) {
  return queryOptions({
    queryKey: ['events', parishId, 'series'],
    queryFn: () => api.listSeries(parishId),
  });
}

export function useFeeds() {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: ['events', parish.id, 'feeds'],
    queryFn: () => api.listFeeds(parish.id),
  });
}

export function useParishWithChurches() {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: ['events', parish.id, 'parish'],
    queryFn: () => api.getParish(parish.id),
  });
}

/** The day in the page's address, or else today. */
export function useChosenDate() {
  const today = useParishToday();
  const [search] = useSearchParams();

  return EventDate.catch(today).parse(search.get('date'));
}

export function useEventsPath() {
  return `/parishes/${useGrant().parish.id}/events`;
}
