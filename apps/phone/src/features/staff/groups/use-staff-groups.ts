import { StaffGroups, type StaffGroup } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../../data/saved-query';
import { useServices } from '../../../data/use-services';
import type { Services } from '../../../services';
import { groupsKey } from '../../groups/use-groups';

export function staffGroupsQuery({ api, device }: Services, parishId: string) {
  return {
    ...savedQuery(device.cache, {
      queryKey: ['me', 'staff-groups', parishId],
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

  return useQuery({
    queryKey: ['me', 'staff-groups', parishId, id, 'members'],
    queryFn: () => api.listGroupMembers(id),
    staleTime: 0,
    select: ({ members }) => [
      ...members.filter(({ status }) => status === 'requested'),
      ...members.filter(({ status }) => status === 'member'),
    ],
  });
}

export function refreshGroups({ queryClient }: Services, parishId: string) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: ['me', 'staff-groups', parishId] }),
    queryClient.invalidateQueries({ queryKey: ['me', 'memberships'] }),
    queryClient.invalidateQueries({ queryKey: groupsKey(parishId) }),
  ]);
}
