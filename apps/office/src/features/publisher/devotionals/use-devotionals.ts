import type { DevotionalsQuery } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';

export function useDevotionals(range: DevotionalsQuery) {
  const { api } = useServices();

  return useQuery({
    queryKey: ['publisher', 'devotionals', range],
    queryFn: async () => (await api.listDevotionals(range)).devotionals,
  });
}
