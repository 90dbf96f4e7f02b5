import type { Bulletin } from '@parish/contract';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../data/api';
import { queryClient } from '../../data/query-client';
import { useGrant } from '../../data/use-grant';

export function useEditions(parishId: string) {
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
  const { data } = useQuery({
    queryKey: ['bulletins', parishId, 'published'],
    queryFn: () => api.listBulletins(parishId),
  });

  return data?.bulletins[0];
}

export function bulletinQuery(id: string) {
  return queryOptions({ queryKey: ['bulletin', id], queryFn: () => api.getBulletin(id) });
}

export function useCovers() {
  return useQuery({ queryKey: ['covers'], queryFn: () => api.listArt() });
}

export function useLiturgicalDay(date: string) {
  const { parish } = useGrant();
  const { data } = useQuery({
    queryKey: ['edition-day', parish.calendarRegion, date],
    queryFn: () => api.getCalendarDay(date, { region: parish.calendarRegion }),
    staleTime: Infinity,
  });

  return data;
}

export function refreshEditions(): void {
  void queryClient.invalidateQueries({ queryKey: ['bulletins'] });
}

export function showAsSaved(bulletin: Bulletin): void {
  queryClient.setQueryData(bulletinQuery(bulletin.id).queryKey, bulletin);
  refreshEditions();
}
