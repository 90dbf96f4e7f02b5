import type { Client } from '@parish/client';
import type { Addressing, ParishRole, StaffGroup } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';

/**
 * `group` is undefined for the whole parish. A draft may be older than its group's archiving, or
 * than its writer's change from editor to leader.
 */
export function audienceOf(
  groups: StaffGroup[],
  groupId: string | null | undefined,
  role: ParishRole['role'],
) {
  const group = groups.find(({ id }) => id === groupId);

  return { group, isAudienceGone: groupId ? !group || group.archived : role === 'leader' };
}

export function useReach(api: Client, parishId: string, { groupId, alsoTo }: Addressing) {
  return useQuery({
    queryKey: ['me', 'reach', parishId, groupId, alsoTo],
    queryFn: () => api.getReach(parishId, { groupId, alsoTo }),
    staleTime: 0,
  });
}
