import { StaffGroups, type StaffGroup } from '@parish/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../../data/saved-query';
import { useServices } from '../../../data/use-services';
import type { Services } from '../../../services';
import { groupsKey } from '../../groups/use-groups';
import { membershipsKey } from '../../account/use-memberships';

const staffGroupsKey = (parishId: string) => ['me', 'staff-groups', parishId];

export function staffGroupsQuery({ api, device }: Services, parishId: string) {
  return {
    ...savedQuery(device.cache, {
      queryKey: staffGroupsKey(parishId),
      schema: StaffGroups,
      fetch: () => api.listStaffGroups(parishId),
    }),
    staleTime: 0,
  };
}

export function useStaffGroups(parishId: string) {
  return useQuery(staffGroupsQuery(useServices(), parishId));
}

/** Requests come first. Who is in a group is never saved on the phone. */
export function useGroupMembers({ parishId, id }: Pick<StaffGroup, 'parishId' | 'id'>) {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: [...staffGroupsKey(parishId), id, 'members'],
    queryFn: ({ pageParam }) => api.listGroupMembers(id, { cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    select: ({ pages }) => pages.flatMap((page) => page.members),
  });
}

export function refreshGroups({ queryClient }: Services, parishId: string) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: staffGroupsKey(parishId) }),
    queryClient.invalidateQueries({ queryKey: membershipsKey }),
    queryClient.invalidateQueries({ queryKey: groupsKey(parishId) }),
  ]);
}
