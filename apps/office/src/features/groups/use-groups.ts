import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../data/api';
import { queryClient } from '../../data/query-client';
import { useGrant } from '../../data/use-grant';

export function useGroups() {
  const { parish } = useGrant();

  return useQuery({
    queryKey: ['groups', parish.id],
    queryFn: () => api.listStaffGroups(parish.id),
    select: ({ groups }) => groups,
  });
}

export function useGroupMembers(groupId: string) {
  return useInfiniteQuery({
    queryKey: ['groups', 'members', groupId],
    queryFn: ({ pageParam }) => api.listGroupMembers(groupId, { cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.members),
  });
}

export function refreshGroups() {
  return queryClient.invalidateQueries({ queryKey: ['groups'] });
}
