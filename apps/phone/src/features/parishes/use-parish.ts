import { Parish } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';

export function useParish(parishId: string) {
  const { api, device } = useServices();

  return useQuery(
    savedQuery(device.cache, {
      queryKey: ['parish', parishId],
      schema: Parish,
      fetch: () => api.getParish(parishId),
    }),
  );
}
