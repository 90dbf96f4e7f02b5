import { Groups } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';

export const groupsKey = (parishId: string) => ['groups', parishId];

export function useGroups(parishId: string) {
  const { api, device } = useServices();

  return useQuery(
    savedQuery(device.cache, {
      queryKey: groupsKey(parishId),
      schema: Groups,
      fetch: () => api.listGroups(parishId),
    }),
  );
}
