import { useInfiniteQuery, useQuery, type QueryClient } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';

export function useGroups() {
  const { api } = useServices();
  const { parish } = useGrant();

  return useQuery({
    queryKey: ['groups', parish.id],
    queryFn: () => api.listStaffGroups(parish.id),
    select: ({ groups }) => groups,
  });
}

export function useGroupMembers(groupId: string) {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: ['groups', 'members', groupId],
    queryFn: ({ pageParam }) => api.listGroupMembers(groupId, { cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.members),
  });
}

/** Only staff may list them. */
export function useLeaders(groupId: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: ['groups', 'leaders', groupId],
    queryFn: () => api.listLeaders(groupId),
    select: ({ leaders }) => leaders,
    enabled: useGrant().role !== 'leader',
  });
}

export function refreshGroups(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['groups'] });
}
