import type { DevotionalsQuery } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';

export function useDevotionals(range: DevotionalsQuery) {
  return useQuery({
    queryKey: ['publisher', 'devotionals', range],
    queryFn: async () => (await api.listDevotionals(range)).devotionals,
  });
}
