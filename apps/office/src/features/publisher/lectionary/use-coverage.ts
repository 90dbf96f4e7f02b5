import { LiturgyQuery } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';
import { useServices } from '../../../data/services';

/** The language and calendar region in the page's address. */
export function useReader() {
  const [address] = useSearchParams();

  return LiturgyQuery.safeParse(Object.fromEntries(address)).data ?? LiturgyQuery.parse({});
}

export function useCoverage(range: { from: string; to: string }) {
  const { api } = useServices();
  const query = { ...range, ...useReader() };

  return useQuery({
    queryKey: ['publisher', 'coverage', query],
    queryFn: () => api.getCoverage(query),
  });
}
