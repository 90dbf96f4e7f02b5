import { Parish } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import type { Services } from '../../services';

export function parishQuery({ api, device }: Services, parishId: string) {
  return savedQuery(device.cache, {
    queryKey: ['parish', parishId],
    schema: Parish,
    fetch: () => api.getParish(parishId),
  });
}

export function useParish(parishId: string) {
  return useQuery(parishQuery(useServices(), parishId));
}
