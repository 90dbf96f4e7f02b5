import { NearestMasses } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';

export function useNearestMasses(parishId: string, { enabled }: { enabled: boolean }) {
  const { api, device } = useServices();

  return useQuery({
    ...savedQuery(device.cache, {
      queryKey: ['nearest-masses', parishId],
      schema: NearestMasses,
      fetch: () => api.listNearestMasses(parishId),
    }),
    enabled,
  });
}
