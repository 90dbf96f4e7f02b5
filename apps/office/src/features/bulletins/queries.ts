import { UnreachableError } from '@parish/client';
import type { Bulletin } from '@parish/contract';
import { useInfiniteQuery, useQuery, type QueryClient } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';

export function useEditions(parishId: string) {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: ['bulletins', parishId],
    queryFn: ({ pageParam }) =>
      api.listStaffBulletins(parishId, { cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ bulletins }) => bulletins),
  });
}

export function useLastPublished(parishId: string) {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['bulletins', parishId, 'published'],
    queryFn: () => api.listBulletins(parishId),
  });

  return data?.bulletins[0];
}

export function useUploads(parishId: string) {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: ['bulletins', parishId, 'uploads'],
    queryFn: ({ pageParam }) => api.listUploads(parishId, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ uploads }) => uploads),
  });
}

export const bulletinKey = (id: string) => ['bulletin', id];

export function useBulletin(id: string) {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: bulletinKey(id),
    queryFn: () => api.getStaffBulletin(parish.id, id),
    refetchInterval({ state }) {
      // Until the server answers, the editor cannot know what became of a request whose reply was lost.
      if (state.error instanceof UnreachableError) return 5_000;

      return state.data?.schedule ? 15_000 : false;
    },
  });
}

export function useCovers() {
  const { api } = useServices();

  return useQuery({ queryKey: ['covers'], queryFn: () => api.listArt() });
}

export function useLiturgicalDay(date: string) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { data } = useQuery({
    queryKey: ['edition-day', parish.calendarRegion, date],
    queryFn: () => api.getCalendarDay(date, { region: parish.calendarRegion }),
    staleTime: Infinity,
  });

  return data;
}

export function refreshEditions(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['bulletins'] });
}

export function showAsSaved(queryClient: QueryClient, bulletin: Bulletin): void {
  queryClient.setQueryData(bulletinKey(bulletin.id), bulletin);
  refreshEditions(queryClient);
}
